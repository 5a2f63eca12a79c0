import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { colors, maxTextScale, radius, size, space, type } from '../../theme';

export function Input({ label, invalid, ...props }) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      aria-label={label}
      autoCorrect={Boolean(props.multiline)}
      maxFontSizeMultiplier={maxTextScale('input')}
      placeholderTextColor={colors.textMuted}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[
        styles.input,
        props.multiline && styles.tall,
        isFocused && styles.focused,
        invalid && styles.invalid,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...type.input,
    minHeight: size.mainAction,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
    color: colors.text,
  },
  tall: { minHeight: 120, textAlignVertical: 'top' },
  focused: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
});
