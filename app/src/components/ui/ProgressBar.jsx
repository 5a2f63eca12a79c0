import { StyleSheet, View } from 'react-native';

import { colors, radius, tones } from '../../theme';

/** `share` runs from 0 to 1. */
export function ProgressBar({ share }) {
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.done, { width: `${Math.round(100 * Math.max(0, share))}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden', borderRadius: radius.round, backgroundColor: tones.info.tint },
  done: { height: 8, backgroundColor: colors.primary },
});
