import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { space } from '../../theme';
import { FieldError } from './FieldError';
import { Input } from './Input';
import { Row } from './Row';
import { Typography } from './Typography';

/**
 * A form's text field, with a `note` by its label. `format` and `onAppended` act only on text that
 * is added at the end, so that they never get in the way of a correction.
 */
export function Field({ control, name, label, note, hint, format, onAppended, onTyped, ...input }) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;

  function type(typed) {
    const isAppended = typed.startsWith(value);
    const text = format && isAppended ? format(typed) : typed;
    onChange(text);
    if (isAppended) onAppended?.(text);
    onTyped?.(text, { before: value });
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
