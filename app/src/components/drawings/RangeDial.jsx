import { bearingTo, metresBetween, WARNING_SHARE } from '@paddlehatch/rules';
import Svg, { Circle, G, Path, Polyline, Rect } from 'react-native-svg';

import { colors } from '../../theme';

// The limit is a circle of 100 around the locker. Someone far beyond it is drawn just outside.
const LIMIT = 100;
const FARTHEST = 108;
const EDGE = 122;

export const DIAL_VIEW_BOX = `${-EDGE} ${-EDGE} ${2 * EDGE} ${2 * EDGE}`;

/** The locker, its limit, a `trail` and `dots`, with north up. Drawn to stand on a dark colour. */
export function RangeDial({ side, locker, limitM, trail, dots }) {
  function plot(position) {
    const reach = Math.min((LIMIT * metresBetween(locker, position)) / limitM, FARTHEST);
    const bearing = bearingTo(locker, position);
    return `${(reach * Math.sin(bearing)).toFixed(1)},${(-reach * Math.cos(bearing)).toFixed(1)}`;
  }

  return (
    <Svg aria-hidden width={side} height={side} viewBox={DIAL_VIEW_BOX}>
      <DialFace />
      <G fill="none" stroke={colors.textOnPrimary} strokeLinecap="round" strokeLinejoin="round">
        <Path d="M-3-106v-9l6 9v-9" strokeWidth={1.4} />
        <Circle r={LIMIT * WARNING_SHARE} strokeDasharray="3 5" opacity={0.65} />
        {trail.length > 1 && (
          <Polyline points={trail.map(plot).join(' ')} strokeWidth={2} opacity={0.75} />
        )}
      </G>
      <Circle r={14} fill={colors.surface} />
      <G fill="none" stroke={colors.primary} strokeWidth={1.4}>
        <Rect x={-4} y={-6.5} width={8} height={13} rx={1.5} />
        <Path d="M-2-3.5h4M-2-1h4M1 2v2" />
      </G>
      {dots.map((dot, index) => (
        <G key={index} transform={`translate(${plot(dot)})`} fill={dot.color}>
          <Circle r={14} opacity={0.3} />
          <Circle r={7.5} stroke={colors.textOnPrimary} strokeWidth={2.5} />
        </G>
      ))}
    </Svg>
  );
}

export function DialFace() {
  return (
    <Circle
      r={LIMIT}
      fill={colors.overlayOnPrimary}
      stroke={colors.textOnPrimary}
      strokeWidth={2}
    />
  );
}
