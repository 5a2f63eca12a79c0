import { Text } from 'react-native';

import { colors, maxTextScale, type } from '../../theme';

const HEADINGS = ['title', 'heading'];

/** All text in the app. Small text is muted unless it is given a colour. */
export function Typography({ variant = 'body', color, centered, style, ...props }) {
  const look = {
    color: color ?? (variant === 'small' ? colors.textMuted : colors.text),
    textAlign: centered ? 'center' : undefined,
    flexShrink: 1,
  };
  return (
    <Text
      role={HEADINGS.includes(variant) ? 'heading' : undefined}
      maxFontSizeMultiplier={maxTextScale(variant)}
      style={[type[variant], look, style]}
      {...props}
    />
  );
}
