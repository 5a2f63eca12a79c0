import { MAX_LOAD_KG } from '@paddlehatch/rules';
import { useTranslation } from 'react-i18next';

import { joinLines, joinWithDots } from '../../utils/texts';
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
  note: (_t, note) => note,
  reason: (t, reason) => t(`history.reasons.${reason}`),
  termsVersion: (t, version) => version && t('history.terms', { version }),
  weightConfirmed: (t) => t('history.weight', { kg: MAX_LOAD_KG }),
  jacketsConfirmed: (t, isConfirmed) => isConfirmed && t('history.jackets'),
};

function detailsText(t, { details, door }) {
  return joinWithDots(
    ...Object.entries(details).map(([name, value]) => DETAILS[name]?.(t, value)),
    door?.openedAt && t('history.doorOpened', door),
    door?.shutAt && t('history.doorShut', door),
  );
}

export function HistoryCard({ events }) {
  const { t } = useTranslation();
  return (
    <Card title={t('history.title')}>
      {events.map((event) => {
        const when = joinWithDots(t('time.dayAndClock', { at: event.at }), event.actorName);
        return (
          <ListItem
            key={event.id}
            title={t(`history.kinds.${event.kind}`)}
            detail={joinLines(detailsText(t, event), when)}
          />
        );
      })}
    </Card>
  );
}
