import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, radius, size, space, tones } from '../../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const VARIANTS = {
  main: { fill: colors.accent, text: colors.text, isLarge: true },
  danger: { fill: colors.danger, text: colors.textOnPrimary, isLarge: true },
  dangerSoft: {
    fill: tones.danger.tint,
    text: tones.danger.text,
    edge: tones.danger.edge,
    isLarge: true,
  },
  outline: { fill: colors.surface, text: colors.primary, edge: colors.borderStrong },
  quiet: { fill: colors.transparent, text: colors.primary },
};
const DISABLED = { fill: colors.border, text: tones.neutral.text };

/** With `grow`, it shares a Row with its neighbours. A `disabledReason` turns it off and is shown. */
export function Button({
  label,
  icon,
  variant = 'main',
  busy,
  disabled,
  disabledReason,
  grow,
  ...props
}) {
  const { isLarge } = VARIANTS[variant];
  const isOff = disabled || Boolean(disabledReason);
  const { fill, text, edge = fill } = isOff ? DISABLED : VARIANTS[variant];
  const look = {
    backgroundColor: fill,
    borderColor: edge,
    minHeight: isLarge ? size.mainAction : size.target,
  };

  return (
    <>
      {disabledReason ? (
        <Typography variant="small" centered>
          {disabledReason}
        </Typography>
      ) : null}
      <Touchable
        aria-label={label}
        aria-busy={busy}
        disabled={isOff || busy}
        style={[styles.button, look, grow && styles.grow]}
        {...props}>
        {busy ? <ActivityIndicator color={text} /> : icon && <Icon name={icon} color={text} />}
        <Typography variant={isLarge ? 'action' : 'strong'} color={text} centered>
          {label}
        </Typography>
      </Touchable>
    </>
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
  grow: { flexGrow: 1, flexShrink: 1 },
});
