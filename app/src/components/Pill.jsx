import { StyleSheet, View } from 'react-native';

import { radius, space, tones } from '../theme';
import { Copy } from './Copy';
import { Icon } from './Icon';

export function Pill({ label, icon, tone = 'navy' }) {
  const { tint, text } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: tint }]}>
      {icon && <Icon name={icon} size={16} color={text} />}
      <Copy variant="pill" color={text}>
        {label}
      </Copy>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.control,
  },
});
