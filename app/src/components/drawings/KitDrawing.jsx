import { kitItemSvg } from '@paddlehatch/rules';
import { SvgXml } from 'react-native-svg';

import { IconTile } from '../ui/IconTile';

export function KitDrawing({ item, size = 56 }) {
  return (
    <IconTile size={size}>
      <SvgXml xml={kitItemSvg(item)} width={size - 6} height={size - 6} />
    </IconTile>
  );
}
