import Svg, { Circle, G, Path, Polyline, Rect, Text } from 'react-native-svg';

const WIDTH = 340;
const HEIGHT = 220;

const initialsOf = (name) =>
  name
    .split(' ')
    .slice(0, 2)
    .map((word) => word[0])
    .join('');

/** An invented coast that runs through the locker, with everything else where it belongs. */
export function StandInAreaMap({ focus, locker, radiusM, people, tracks }) {
  const narrowing = Math.cos((focus.latitude * Math.PI) / 180);
  const perDegree = Math.min(
    HEIGHT / focus.latitudeDelta,
    WIDTH / (focus.longitudeDelta * narrowing),
  );
  const xOf = ({ lon }) => WIDTH / 2 + (lon - focus.longitude) * narrowing * perDegree;
  const yOf = ({ lat }) => HEIGHT / 2 - (lat - focus.latitude) * perDegree;
  const placeOf = (position) => `${xOf(position)},${yOf(position)}`;
  const shore = `M${xOf(locker) + 12} -20q-16 130 -4 260`;

  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      preserveAspectRatio="xMidYMid meet">
      <Rect x={-WIDTH} width={3 * WIDTH} height={HEIGHT} fill="#EDF0E8" />
      <Path d={shore} fill="none" stroke="#F6E8CB" strokeWidth={44} />
      <Path d={`${shore}H${2 * WIDTH}V-20Z`} fill="#BFDDF3" />
      {tracks.map(({ positions, color }, index) => (
        <Polyline
          key={index}
          points={positions.map(placeOf).join(' ')}
          fill="none"
          stroke={color}
          strokeWidth={3}
          strokeLinejoin="round"
        />
      ))}
      <G transform={`translate(${placeOf(locker)})`} stroke="#173B6C" strokeWidth={1.5}>
        <Circle r={(radiusM / 111_195) * perDegree} fill="#173B6C14" />
        <Circle r={12} fill="white" stroke="none" />
        <Rect x={-4} y={-6} width={8} height={12} rx={1.5} fill="none" />
      </G>
      {people.map((person) => (
        <G key={person.id} transform={`translate(${placeOf(person)})`}>
          <Circle r={13} fill={person.color} stroke="white" strokeWidth={2.5} />
          <Text y={4} fill="white" fontSize={10} fontFamily="Inter_700Bold" textAnchor="middle">
            {initialsOf(person.name)}
          </Text>
        </G>
      ))}
    </Svg>
  );
}
