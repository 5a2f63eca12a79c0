import { StyleSheet } from 'react-native';

import { colors, radius, shadow, space } from '../../theme';
import { Copy } from '../Copy';
import { Icon } from '../Icon';
import { Tap } from '../Tap';

export function Tile({ icon, label, color = colors.navy, onPress }) {
  return (
    <Tap onPress={onPress} style={styles.tile}>
      <Icon name={icon} size={26} color={color} />
      <Copy variant="strong" color={color}>
        {label}
      </Copy>
    </Tap>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...shadow,
    flexGrow: 1,
    gap: space.xs,
    paddingHorizontal: 14,
    paddingVertical: space.lg,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.white,
  },
});
