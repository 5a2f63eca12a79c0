import { useTranslation } from 'react-i18next';

import { tones } from '../../theme';
import { FactRow } from '../FactRow';
import { Icon } from '../Icon';

const STANDINGS = {
  met: { tone: 'green', mark: 'check-circle' },
  open: { tone: 'grey', mark: 'circle-outline' },
  unmet: { tone: 'red', mark: 'close-circle' },
};

export function ConditionRow({ standing, icon, title, detail }) {
  const { t } = useTranslation();
  const { tone, mark } = STANDINGS[standing];
  return (
    <FactRow
      aria-label={`${title}. ${detail}. ${t(`booking.standing.${standing}`)}`}
      icon={icon}
      tone={tone}
      title={title}
      detail={detail}
      end={<Icon name={mark} size={24} color={tones[tone].text} />}
    />
  );
}
