import { bearingTo, metresBetween, WARNING_SHARE } from '@paddlehatch/rules';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Path, Polyline, Rect } from 'react-native-svg';

import { useRental } from '../../stores/services';
import { colors } from '../../theme';
import { Typography } from '../ui/Typography';

// The limit is a circle of 100 around the locker. Someone far beyond it is drawn just outside.
const LIMIT = 100;
const FURTHEST = 108;
const EDGE = 122;

export function RangeDial({ booking, color, isUrgent }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const fix = useRental((rental) => rental.range.fix);
  const trail = useRental((rental) => rental.trail);
  const { locker, beach } = booking;

  function plot(position) {
    const reach = Math.min(
      (LIMIT * metresBetween(locker, position)) / beach.maxDistanceM,
      FURTHEST,
    );
    const bearing = bearingTo(locker, position);
    return `${(reach * Math.sin(bearing)).toFixed(1)},${(-reach * Math.cos(bearing)).toFixed(1)}`;
  }

  const side = Math.min(280, height * 0.33);
  const margin = -side * 0.07;
  return (
    <View style={styles.dial}>
      <Typography aria-hidden variant="tab" color={colors.textOnPrimary}>
        N
      </Typography>
      <View aria-hidden style={{ marginVertical: margin }}>
        <Svg width={side} height={side} viewBox={`${-EDGE} ${-EDGE} ${2 * EDGE} ${2 * EDGE}`}>
          <Circle
            r={LIMIT}
            fill={colors.overlayOnPrimary}
            stroke={colors.textOnPrimary}
            strokeWidth={2}
          />
          <G fill="none" stroke={colors.textOnPrimary} strokeLinecap="round" opacity={0.65}>
            <Circle r={LIMIT * WARNING_SHARE} strokeDasharray="3 5" />
            {fix && (
              <Polyline
                points={[...trail, fix].map(plot).join(' ')}
                strokeWidth={2}
                strokeDasharray="1 5"
              />
            )}
          </G>
          <Circle r={14} fill={colors.textOnPrimary} />
          <G fill="none" stroke={color} strokeWidth={1.4}>
            <Rect x={-4} y={-6.5} width={8} height={13} rx={1.5} />
            <Path d="M-2-3.5h4M-2-1h4M1 2v2" />
          </G>
          {fix && (
            <G
              transform={`translate(${plot(fix)})`}
              fill={isUrgent ? colors.textOnPrimary : colors.accent}>
              <Circle r={14} opacity={0.3} />
              <Circle r={7.5} stroke={colors.textOnPrimary} strokeWidth={2.5} />
            </G>
          )}
        </Svg>
      </View>
      <Typography variant="pill" color={colors.textOnPrimary}>
        {t('water.limit', { limitM: beach.maxDistanceM })}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: 'center' },
});
