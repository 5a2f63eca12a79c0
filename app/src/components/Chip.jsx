import { StyleSheet, View } from 'react-native';

import { colors, radius, size, space } from '../theme';
import { Copy } from './Copy';
import { Icon } from './Icon';
import { Tap } from './Tap';

/** One of a set of choices. `caption` is a small line above the label. */
export function Chip({ label, caption, icon, color, selected, style, ...props }) {
  const fill = color ?? colors.navy;
  const text = selected ? colors.white : (color ?? colors.ink);

  return (
    <Tap
      role="radio"
      aria-checked={selected}
      style={[styles.chip, selected && { backgroundColor: fill, borderColor: fill }, style]}
      {...props}>
      {caption && (
        <Copy variant="small" color={text}>
          {caption}
        </Copy>
      )}
      <View style={styles.label}>
        {icon && <Icon name={icon} size={18} color={text} />}
        <Copy variant={caption ? 'action' : 'label'} color={text} centered>
          {label}
        </Copy>
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 60,
    maxWidth: '100%',
    minHeight: size.target,
    paddingHorizontal: space.sm,
    paddingVertical: space.sm,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.chipEdge,
    backgroundColor: colors.white,
  },
  label: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
