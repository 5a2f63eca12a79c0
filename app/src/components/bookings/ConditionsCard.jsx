import { checkInWindow, windowRefusal } from '@paddlehatch/rules';
import { useTranslation } from 'react-i18next';

import { useTimed } from '../../hooks/useTimed';
import { flagLooks } from '../../theme';
import { momentText } from '../../utils/texts';
import { Card } from '../Card';
import { ConditionRow } from './ConditionRow';
import { DistanceCondition } from './DistanceCondition';

const WINDOWS = {
  too_early: { standing: 'open', title: 'booking.windowAhead', detail: 'booking.between' },
  now: { standing: 'met', title: 'booking.windowOpen', detail: 'booking.until' },
  too_late: { standing: 'unmet', title: 'booking.windowClosed', detail: 'booking.between' },
};

/** What opening the locker depends on, each shown as met or not. */
export function ConditionsCard({ booking }) {
  const { t } = useTranslation();
  const { flag, flagUpdatedAt } = booking.beach;
  const updated = useTimed((now) => momentText(t, flagUpdatedAt, now));
  const timing = WINDOWS[useTimed((now) => windowRefusal(booking, now)?.code ?? 'now')];

  return (
    <Card>
      <ConditionRow
        standing={flag === 'green' ? 'met' : 'unmet'}
        icon={flagLooks[flag].icon}
        title={t(`flags.${flag}`)}
        detail={t('weather.updated', { moment: updated })}
      />
      <ConditionRow
        standing={timing.standing}
        icon="clock-outline"
        title={t(timing.title)}
        detail={t(timing.detail, checkInWindow(booking))}
      />
      <DistanceCondition locker={booking.locker} />
    </Card>
  );
}
