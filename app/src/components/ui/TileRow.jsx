import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '../../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export function TileRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

/** A button with its icon above its label. */
export function Tile({ icon, label, onPress }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.tile}>
      <Icon name={icon} size={26} />
      <Typography variant="pill" color={colors.primary} centered>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    maxWidth: '100%',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
