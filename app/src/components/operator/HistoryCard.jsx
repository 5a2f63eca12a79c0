import { useTranslation } from 'react-i18next';

import { joinWithDots } from '../../utils/texts';
import { Card } from '../ui/Card';
import { ListItem } from '../ui/ListItem';

// How each of an event's details is put into words.
const DETAILS = {
  alert: (t, kind) => t(`alerts.${kind}.title`),
  amount: (t, amount) => t('history.amount', { amount }),
  by: (t, proof) => proof === 'code' && t('history.byCode'),
  category: (t, category) => t(`report.categories.${category}`),
  cause: (t, code) => t(`refusals.${code}`),
  flag: (t, flag) => t(`flags.${flag}`),
  locker: (_t, name) => name,
  minutes: (t, minutes) => t('time.minutes', { minutes }),
  reason: (t, reason) => t(`history.reasons.${reason}`),
};

export function HistoryCard({ events }) {
  const { t } = useTranslation();
  const describe = ({ kind, details }) =>
    joinWithDots(
      t(`history.kinds.${kind}`),
      ...Object.entries(details).map(([name, value]) => DETAILS[name]?.(t, value)),
    );

  return (
    <Card title={t('history.title')}>
      {events.map((event) => (
        <ListItem
          key={event.id}
          title={describe(event)}
          detail={joinWithDots(t('time.dayAndClock', { at: event.at }), event.actorName)}
        />
      ))}
    </Card>
  );
}
