import { StyleSheet } from 'react-native';

import { colors, radius, size } from '../../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  light: { fill: colors.surface, edge: colors.border, color: colors.primary },
  onDark: { fill: colors.overlayOnPrimary, edge: colors.transparent, color: colors.textOnPrimary },
  danger: { fill: colors.danger, edge: colors.danger, color: colors.textOnPrimary },
};

export function RoundButton({ icon, label, variant = 'light', ...touchable }) {
  const { fill, edge, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      hitSlop={(size.target - size.roundButton) / 2}
      {...touchable}
      style={[styles.button, { backgroundColor: fill, borderColor: edge }]}>
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.roundButton,
    height: size.roundButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
  },
});
