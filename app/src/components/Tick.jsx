import { colors } from '../theme';
import { Icon } from './Icon';

export function Tick({ checked }) {
  return checked ? (
    <Icon name="checkbox-marked" size={30} color={colors.green} />
  ) : (
    <Icon name="checkbox-blank-outline" size={30} color={colors.inputEdge} />
  );
}
