import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, radius, size, space, tones } from '../../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const VARIANTS = {
  main: { fill: colors.accent, text: colors.text, isLarge: true },
  danger: { fill: colors.danger, text: colors.textOnPrimary, isLarge: true },
  outline: { fill: colors.surface, text: colors.primary, edge: colors.borderStrong },
  quiet: { fill: colors.transparent, text: colors.primary },
};
const DISABLED = { fill: colors.border, text: tones.neutral.text };

/** With `grow`, it shares a Row with its neighbours. */
export function Button({ label, icon, variant = 'main', busy, disabled, grow, ...props }) {
  const { isLarge } = VARIANTS[variant];
  const { fill, text, edge = fill } = disabled ? DISABLED : VARIANTS[variant];
  const minHeight = isLarge ? size.mainAction : size.target;

  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        { backgroundColor: fill, borderColor: edge, minHeight },
        grow && styles.grow,
      ]}
      {...props}>
      {busy ? <ActivityIndicator color={text} /> : icon && <Icon name={icon} color={text} />}
      <Typography variant={isLarge ? 'action' : 'strong'} color={text} centered>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  grow: { flexGrow: 1 },
});
