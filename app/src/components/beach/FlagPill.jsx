import { useTranslation } from 'react-i18next';

import { flagLooks } from '../../theme';
import { Pill } from '../ui/Pill';

export function FlagPill({ flag }) {
  const { t } = useTranslation();
  const { icon, tone } = flagLooks[flag];
  return <Pill label={t(`flags.${flag}`)} icon={icon} tone={tone} />;
}
