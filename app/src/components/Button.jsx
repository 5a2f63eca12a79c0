import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, radius, size, space, tones } from '../theme';
import { Copy } from './Copy';
import { Icon } from './Icon';
import { Tap } from './Tap';

const VARIANTS = {
  main: { fill: colors.orange, text: colors.ink, isLarge: true },
  danger: { fill: colors.red, text: colors.white, isLarge: true },
  outline: { fill: colors.white, text: colors.navy, edge: colors.chipEdge },
  quiet: { fill: colors.clear, text: colors.navy },
};
const DISABLED = { fill: colors.edge, text: tones.grey.text };

/** With `fills`, it shares a Row with its neighbours. */
export function Button({ label, icon, variant = 'main', busy, disabled, fills, ...props }) {
  const { isLarge } = VARIANTS[variant];
  const { fill, text, edge = fill } = disabled ? DISABLED : VARIANTS[variant];
  const minHeight = isLarge ? size.mainAction : size.target;

  return (
    <Tap
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        { backgroundColor: fill, borderColor: edge, minHeight },
        fills && styles.fills,
      ]}
      {...props}>
      {busy ? <ActivityIndicator color={text} /> : icon && <Icon name={icon} color={text} />}
      <Copy variant={isLarge ? 'action' : 'strong'} color={text} centered>
        {label}
      </Copy>
    </Tap>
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
  fills: { flexGrow: 1 },
});
