import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { artColors } from '../../theme';

const { white, mist, navy, navyDeep, orange, sea, shallows, sand, cloud } = artColors;

const line = (width, stroke = white) => ({
  stroke,
  strokeWidth: width,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
  fill: 'none',
});
const swell = (y) => `M0 ${y}q33-12 65 0t65 0 65 0 65 0 65 0 65 0V200H0Z`;
const chop = (x, y) => `M${x} ${y}${'q26 0 44-26 4 24 34 26'.repeat(6)}V200H${x}Z`;
const CLOUD = 'M0 30a15 15 0 0 1 4-29 24 24 0 0 1 45-6 18 18 0 0 1 25 12 12 12 0 0 1-2 23Z';

/** Drawn to stand on navy. The sea follows the `flag`. */
export function BeachDrawing({ flag, isDoorOpen, hasPaddler, hasParasol }) {
  return (
    <View aria-hidden style={styles.drawing}>
      <Svg width="100%" height="100%" viewBox="0 20 390 180" preserveAspectRatio="xMidYMax slice">
        {flag === 'red' ? <RoughSea /> : <CalmSea hasPaddler={hasPaddler} isNoon={hasParasol} />}
        {flag && flag !== 'green' && <Clouds />}
        <Path d="M0 148c90-10 170 10 250 52H0Z" fill={sand} />
        {hasParasol ? <Parasol /> : flag && <FlagPole color={artColors.flags[flag]} />}
        <Rect x={50} y={34} width={66} height={136} rx={9} fill={white} />
        {isDoorOpen ? <OpenDoor /> : <ShutDoor />}
      </Svg>
    </View>
  );
}

function CalmSea({ hasPaddler, isNoon }) {
  return (
    <G>
      {isNoon ? (
        <Circle cx={326} cy={72} r={28} fill={orange} />
      ) : (
        <Circle cx={302} cy={104} r={44} fill={orange} />
      )}
      <Path d={swell(122)} fill={sea} />
      {hasPaddler && (
        <G transform="translate(302 134)">
          <Path d="M-34 0q34 7 70-2-30-4-70 2Z" fill={white} />
          <Circle cx={1} cy={-45} r={5} fill={white} />
          <Path d="M0-38-2-20l-5 19M-2-20 5-1M0-35l12-4M0-33l15 8" {...line(4)} />
          <Path d="M11-44 23 6" {...line(2)} />
        </G>
      )}
      <Path d={swell(150)} fill={shallows} />
    </G>
  );
}

function RoughSea() {
  return (
    <G>
      <Path d={chop(0, 132)} fill={sea} />
      <Path d={chop(-30, 166)} fill={shallows} />
      <Path d="M236 154l12-14q2 10 8 15M314 154l12-14q2 10 8 15" {...line(3)} />
    </G>
  );
}

function Clouds() {
  return (
    <G>
      <Path transform="translate(226 50) scale(1.1)" d={CLOUD} fill={cloud} />
      <Path transform="translate(292 62)" d={CLOUD} fill={shallows} />
    </G>
  );
}

function Parasol() {
  return (
    <G>
      <Path d="M0 148c130-12 270 6 390 44v8H0Z" fill={sand} />
      <Path d="M196 180 212 84" {...line(4, navyDeep)} />
      <G transform="rotate(9 212 96)">
        <Path d="M152 104a60 44 0 0 1 120 0Z" fill={white} />
        <Path d="M190 104c0-24 8-44 22-44s22 20 22 44Z" fill={orange} />
      </G>
      <Path d="M214 178h74l16 10h-80Z" fill={orange} />
    </G>
  );
}

function FlagPole({ color }) {
  return (
    <G transform="translate(10 0)">
      <Path d="M150 182V62" {...line(4)} />
      <Path d="M152 64c16-8 28 8 48 0v32c-20 8-32-8-48 0Z" {...line(2)} fill={color} />
    </G>
  );
}

function OpenDoor() {
  return (
    <G>
      <Rect x={57} y={42} width={52} height={120} rx={5} fill={navyDeep} />
      <Path d="M80 48c14 18 15 60 8 110H72c-7-50-6-92 8-110Z" fill={orange} />
      <Path d="M80 60v92" {...line(3)} />
      <Path d="M101 62v70" {...line(2)} />
      <Path d="M101 128c5 8 5 20 4 28h-8c-1-8-1-20 4-28Z" fill={white} />
      <Path d="M116 38l30-10v150l-30-12Z" fill={mist} />
      <Circle cx={139} cy={104} r={3} fill={navy} />
    </G>
  );
}

function ShutDoor() {
  return (
    <G>
      <Rect x={57} y={42} width={52} height={120} rx={5} fill={mist} />
      <Rect x={72} y={52} width={22} height={64} rx={11} fill={navyDeep} />
      <Path d="M83 57c8 10 9 30 7 50a7 7 0 0 1-14 0c-2-20-1-40 7-50Z" fill={orange} />
      <Path d="M83 68v38" {...line(2)} />
      <Circle cx={101} cy={126} r={3} fill={navy} />
    </G>
  );
}

const styles = StyleSheet.create({
  drawing: { width: '100%', aspectRatio: 390 / 180 },
});
