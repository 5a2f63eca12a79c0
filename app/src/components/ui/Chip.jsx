import { StyleSheet, View } from 'react-native';

import { colors, radius, size, space, tones } from '../../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

/** One of a set of choices. `caption` is a small line above the label. */
export function Chip({ label, caption, icon, color, selected, compact, style, ...props }) {
  const fill = color ?? colors.primary;
  const restingText = props.disabled ? colors.textMuted : (color ?? colors.text);
  const text = selected ? colors.textOnPrimary : restingText;

  const labelVariant = compact ? 'pill' : 'label';

  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      style={[
        styles.chip,
        selected && { backgroundColor: fill, borderColor: fill },
        compact && styles.compact,
        props.disabled && styles.disabled,
        style,
      ]}
      {...props}>
      {caption && (
        <Typography variant="small" color={text}>
          {caption}
        </Typography>
      )}
      <View style={styles.label}>
        {icon && <Icon name={icon} size={18} color={text} />}
        <Typography variant={caption ? 'action' : labelVariant} color={text} centered>
          {label}
        </Typography>
      </View>
    </Touchable>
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
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  compact: { minWidth: size.target, paddingHorizontal: space.xs },
  disabled: { borderColor: tones.neutral.tint, backgroundColor: tones.neutral.tint },
  label: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
