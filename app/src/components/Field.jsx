import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { space } from '../theme';
import { Copy } from './Copy';
import { FieldError } from './FieldError';
import { Input } from './Input';
import { Row } from './Row';

/** A form's text field. `tidy` rewrites the text as it is typed, and `note` sits by the label. */
export function Field({ control, name, label, note, hint, tidy, onTyped, ...input }) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;

  function type(text) {
    const tidied = tidy ? tidy(text) : text;
    onChange(tidied);
    onTyped?.(tidied);
  }

  return (
    <View style={styles.field}>
      <Row apart>
        <Copy aria-hidden variant="label">
          {label}
        </Copy>
        {note ? <Copy variant="small">{note}</Copy> : null}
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
      {hint && !fieldState.error && <Copy variant="small">{hint}</Copy>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
});
