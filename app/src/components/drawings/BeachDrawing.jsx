import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { artColors } from '../../theme';

const line = (width) => ({
  stroke: artColors.white,
  strokeWidth: width,
  strokeLinecap: 'round',
  fill: 'none',
});
const wave = (y) => `M0 ${y}q33-12 65 0t65 0 65 0 65 0 65 0 65 0V200H0Z`;

const DOORS = {
  open: (
    <G>
      <Rect x={57} y={42} width={52} height={120} rx={5} fill={artColors.navyDeep} />
      <Path d="M80 48c14 18 15 60 8 110H72c-7-50-6-92 8-110Z" fill={artColors.orange} />
      <Path d="M80 60v92" {...line(3)} />
      <Path d="M101 62v70" {...line(2)} />
      <Path d="M101 128c5 8 5 20 4 28h-8c-1-8-1-20 4-28Z" fill={artColors.white} />
      <Path d="M116 38l30-10v150l-30-12Z" fill={artColors.mist} />
      <Circle cx={139} cy={104} r={3} fill={artColors.navy} />
    </G>
  ),
  shut: (
    <G>
      <Rect x={57} y={42} width={52} height={120} rx={5} fill={artColors.mist} />
      <Path d="M70 56h26M70 64h26M70 72h26" {...line(3)} />
      <Circle cx={100} cy={104} r={3} fill={artColors.navy} />
    </G>
  ),
};

/** Drawn to stand on navy. */
export function BeachDrawing({ door = 'open' }) {
  return (
    <View aria-hidden style={styles.drawing}>
      <Svg width="100%" height="100%" viewBox="0 20 390 180" preserveAspectRatio="xMidYMax slice">
        <Circle cx={296} cy={104} r={44} fill={artColors.orange} />
        <Path d={wave(122)} fill={artColors.sea} />
        <G transform="translate(296 134)">
          <Path d="M-34 0q34 7 70-2-30-4-70 2Z" fill={artColors.white} />
          <Circle cx={1} cy={-45} r={5} fill={artColors.white} />
          <Path d="M0-38-2-20l-5 19M-2-20 5-1M0-35l12-4M0-33l15 8" {...line(4)} />
          <Path d="M11-44 23 6" {...line(2)} />
        </G>
        <Path d={wave(150)} fill={artColors.shallows} />
        <Path d="M0 148c90-10 170 10 250 52H0Z" fill={artColors.sand} />
        <Rect x={50} y={34} width={66} height={136} rx={9} fill={artColors.white} />
        {DOORS[door]}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { width: '100%', aspectRatio: 390 / 180 },
});
