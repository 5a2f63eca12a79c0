import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useServices } from '../../stores/services';
import { colors, radius } from '../../theme';
import { regionAroundCircle } from '../../utils/mapPins';
import { RangeDial } from '../drawings/RangeDial';

const MAX_HEIGHT = 220;

/** A locker and its circle, with `people` and one `track`. A build with no map shows the dial. */
export function AreaMap({
  label,
  locker,
  radiusM,
  people = [],
  track = [],
  trackColor = colors.accent,
}) {
  const { AreaMapCanvas } = useServices().device;
  const height = Math.min(MAX_HEIGHT, 0.27 * useWindowDimensions().height);

  return (
    <View accessible role="img" aria-label={label} style={[styles.map, { height }]}>
      {AreaMapCanvas ? (
        <AreaMapCanvas
          focus={regionAroundCircle({ centre: locker, radiusM, others: [...people, ...track] })}
          locker={locker}
          radiusM={radiusM}
          people={people}
          tracks={track.length > 1 ? [{ positions: track, color: trackColor }] : []}
        />
      ) : (
        <RangeDial side={height} locker={locker} limitM={radiusM} trail={track} dots={people} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: {
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.primary,
    pointerEvents: 'none',
  },
});
