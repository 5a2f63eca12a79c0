import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';

import { colors } from '../../theme';

export function Icon({ name, size = 22, color = colors.primary }) {
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={color} />;
}
