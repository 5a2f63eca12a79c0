import { StyleSheet } from 'react-native';

import { colors, radius, size } from '../theme';
import { Icon } from './Icon';
import { Tap } from './Tap';

const VARIANTS = {
  light: { fill: colors.white, edge: colors.edge, color: colors.navy },
  onDark: { fill: colors.veil, edge: colors.clear, color: colors.white },
  danger: { fill: colors.red, edge: colors.red, color: colors.white },
};

export function RoundButton({ icon, label, variant = 'light', onPress }) {
  const { fill, edge, color } = VARIANTS[variant];
  return (
    <Tap
      aria-label={label}
      hitSlop={(size.target - size.roundButton) / 2}
      onPress={onPress}
      style={[styles.button, { backgroundColor: fill, borderColor: edge }]}>
      <Icon name={icon} size={24} color={color} />
    </Tap>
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
