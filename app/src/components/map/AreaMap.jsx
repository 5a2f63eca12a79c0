import { StyleSheet, View } from 'react-native';

import { useServices } from '../../stores/services';
import { colors, radius } from '../../theme';
import { regionAroundCircle } from '../../utils/mapPins';
import { RangeDial } from '../drawings/RangeDial';

const HEIGHT = 220;

/** A locker and its circle, with `people` and one `track`. Where there is no map, the dial serves. */
export function AreaMap({
  label,
  locker,
  radiusM,
  people = [],
  track = [],
  trackColor = colors.accent,
}) {
  const { AreaMapCanvas } = useServices().device;

  return (
    <View accessible role="img" aria-label={label} style={styles.map}>
      {AreaMapCanvas ? (
        <AreaMapCanvas
          focus={regionAroundCircle({ centre: locker, radiusM, others: [...people, ...track] })}
          locker={locker}
          radiusM={radiusM}
          people={people}
          tracks={track.length > 1 ? [{ positions: track, color: trackColor }] : []}
        />
      ) : (
        <RangeDial side={HEIGHT} locker={locker} limitM={radiusM} trail={track} dots={people} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: {
    height: HEIGHT,
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.primary,
    pointerEvents: 'none',
  },
});
