import { StyleSheet, View } from 'react-native';

import { radius, space, tones } from '../../theme';
import { Icon } from './Icon';
import { Typography } from './Typography';

export function Pill({ label, icon, tone = 'info' }) {
  const { tint, text } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: tint }]}>
      {icon && <Icon name={icon} size={16} color={text} />}
      <Typography variant="pill" color={text}>
        {label}
      </Typography>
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
