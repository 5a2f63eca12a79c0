import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '../../theme';
import { Headline } from './Headline';

/** The dark head of a screen. Give the ScreenLayout the same `heroColor`. */
export function Hero({ eyebrow, title, end, color = colors.primary, children }) {
  return (
    <View style={[styles.hero, { backgroundColor: color }]}>
      {title && (
        <View style={styles.top}>
          <View style={styles.titles}>
            <Headline eyebrow={eyebrow} title={title} />
          </View>
          {end}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: space.md,
    paddingHorizontal: space.side,
    paddingTop: space.sm,
    paddingBottom: space.xl,
    borderBottomLeftRadius: radius.hero,
    borderBottomRightRadius: radius.hero,
  },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  titles: { flex: 1, gap: space.xs },
});
