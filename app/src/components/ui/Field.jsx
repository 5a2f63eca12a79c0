import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { space } from '../../theme';
import { FieldError } from './FieldError';
import { Input } from './Input';
import { Row } from './Row';
import { Typography } from './Typography';

/** A form's text field. `format` rewrites the text as it is typed, and `note` sits by the label. */
export function Field({ control, name, label, note, hint, format, onTyped, ...input }) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;

  function type(text) {
    const formatted = format ? format(text) : text;
    onChange(formatted);
    onTyped?.(formatted);
  }

  return (
    <View style={styles.field}>
      <Row apart>
        <Typography aria-hidden variant="label">
          {label}
        </Typography>
        {note ? <Typography variant="small">{note}</Typography> : null}
      </Row>
      <Input
        ref={ref}
        label={label}
        value={value}
        onChangeText={type}
        invalid={fieldState.invalid}
        {...input}
      />
      <FieldError error={fieldState.error} />
      {hint && !fieldState.error && <Typography variant="small">{hint}</Typography>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
});
