import { StyleSheet, View } from 'react-native';

import { colors, space } from '../../theme';
import { Typography } from '../ui/Typography';

const HEIGHT = 120;
const LOWEST = 2;

/** A bar, `{value, label, isMarked}`, for each day of a month. */
export function DayBars({ bars }) {
  const highest = Math.max(1, ...bars.map((bar) => bar.value));
  return (
    <View>
      <View style={styles.bars}>
        {bars.map(({ value, label, isMarked }) => (
          <View
            key={label}
            accessible
            aria-label={label}
            style={[
              styles.bar,
              isMarked && styles.marked,
              { height: Math.max(LOWEST, (HEIGHT * value) / highest) },
            ]}
          />
        ))}
      </View>
      <View aria-hidden style={styles.axis}>
        {[1, 8, 15, 22].map((day) => (
          <Typography key={day} variant="small" style={{ flex: day < 22 ? 7 : bars.length - 21 }}>
            {day}
          </Typography>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 3, height: HEIGHT },
  bar: { flex: 1, borderRadius: 3, backgroundColor: colors.primary },
  marked: { backgroundColor: colors.accent },
  axis: { flexDirection: 'row', marginTop: space.xs },
});
