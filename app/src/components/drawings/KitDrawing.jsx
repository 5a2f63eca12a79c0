import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { artColors } from '../../theme';
import { IconTile } from '../ui/IconTile';

const { navy, orange, white } = artColors;
const ink = { stroke: navy, strokeWidth: 2, strokeLinecap: 'round', strokeLinejoin: 'round' };

const DRAWINGS = {
  board: (
    <G transform="rotate(38 28 28)">
      <Path
        d="M28 1C36 10 37 24 36 36 35.5 45 34 51 32.5 54H23.5C22 51 20.5 45 20 36 19 24 20 10 28 1Z"
        fill={white}
        {...ink}
      />
      <Rect x={23} y={25} width={10} height={22} rx={3} fill={orange} />
      <Path d="M28 7v13" {...ink} />
    </G>
  ),
  paddle: (
    <G transform="rotate(38 28 28)">
      <Path d="M28 4v32M24 3h8" {...ink} strokeWidth={3} />
      <Path d="M28 32c5 5 7 12 6 20-3 3-9 3-12 0-1-8 1-15 6-20Z" fill={orange} {...ink} />
    </G>
  ),
  lifeJacket: (
    <G>
      <Path
        d="M17 9h6c0 7 10 7 10 0h6c0 8 1 12 5 15v20a3 3 0 0 1-3 3H15a3 3 0 0 1-3-3V24c4-3 5-7 5-15Z"
        fill={orange}
        {...ink}
      />
      <Path d="M28 15v32M12 31h32M12 39h32" {...ink} />
      <Rect x={24} y={28.5} width={8} height={5} rx={1.5} fill={white} {...ink} strokeWidth={1.5} />
    </G>
  ),
  dryBag: (
    <G>
      <Path d="M19 18c-4-13 22-13 18 0" fill="none" {...ink} />
      <Path d="M18 18h20l3 8v18a4 4 0 0 1-4 4H19a4 4 0 0 1-4-4V26Z" fill={white} {...ink} />
      <Rect x={16} y={16} width={24} height={6} rx={3} fill={navy} />
      <Path d="M28 28c5 6 5 12 0 12s-5-6 0-12Z" fill={orange} />
    </G>
  ),
  leash: (
    <G>
      <Path
        d="M23 22c10 0 14 10 8 11s-4-11 5-8 8 13 2 13-2-11 6-6 3 10 2 14"
        fill="none"
        {...ink}
      />
      <Ellipse cx={17} cy={18} rx={8} ry={6} fill="none" stroke={orange} strokeWidth={5} />
      <Circle cx={46} cy={47} r={2.5} fill={navy} />
    </G>
  ),
};

export function KitDrawing({ item, size = 56 }) {
  return (
    <IconTile size={size}>
      <Svg width={size - 6} height={size - 6} viewBox="0 0 56 56">
        {DRAWINGS[item]}
      </Svg>
    </IconTile>
  );
}
