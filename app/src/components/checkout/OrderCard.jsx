import { freeCancelDeadline, HOUR, inOffsetOf, moneyText, lockerText } from '@paddlehatch/rules';
import { useTranslation } from 'react-i18next';

import { useTimed } from '../../hooks/useTimed';
import { momentText, slotText } from '../../utils/texts';
import { Card } from '../Card';
import { Copy } from '../Copy';
import { FactRow } from '../FactRow';

export function OrderCard({ locker, slot, hours, price }) {
  const { t, i18n } = useTranslation();
  const when = useTimed((now) =>
    slot.isNow
      ? t('time.nowUntil', { endAt: inOffsetOf(slot.endAt, now + hours * HOUR) })
      : slotText(t, slot, now),
  );
  const freeUntil = useTimed((now) => {
    const deadline = freeCancelDeadline(slot);
    return now < Date.parse(deadline) && momentText(t, deadline, now);
  });

  return (
    <Card title={lockerText(locker)}>
      <FactRow
        icon="clock-outline"
        title={when}
        detail={t('locker.hours', { count: hours })}
        end={<Copy variant="action">{moneyText(price, i18n.language)}</Copy>}
      />
      <FactRow
        icon="cash-refund"
        title={
          freeUntil ? t('confirm.freeUntil', { moment: freeUntil }) : t('confirm.noCancelling')
        }
        detail={t('confirm.flagRefund')}
      />
    </Card>
  );
}
