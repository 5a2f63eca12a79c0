import { colors } from '../../theme';
import { Icon } from './Icon';

export function Checkbox({ checked }) {
  return checked ? (
    <Icon name="checkbox-marked" size={30} color={colors.success} />
  ) : (
    <Icon name="checkbox-blank-outline" size={30} color={colors.inputBorder} />
  );
}
