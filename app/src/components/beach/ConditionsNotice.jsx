import { useTranslation } from 'react-i18next';

import { useClockValue } from '../../hooks/useClockValue';
import { flagLooks } from '../../theme';
import { conditionsText, joinWithDots, windWords } from '../../utils/texts';
import { Notice } from '../ui/Notice';

export function ConditionsNotice({ beach }) {
  const { t } = useTranslation();
  const conditions = useClockValue((now) => conditionsText(t, beach, now));
  const { tone, icon } = flagLooks[beach.flag];
  return (
    <Notice
      tone={tone}
      icon={icon}
      title={joinWithDots(t(`flags.${beach.flag}`), windWords(t, beach))}
      body={conditions}
    />
  );
}
