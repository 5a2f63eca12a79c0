import { freeCancelDeadline, inOffsetOf, lockerText, moneyText } from '@paddlehatch/rules';
import { addHours } from 'date-fns/addHours';
import { isBefore } from 'date-fns/isBefore';
import { useTranslation } from 'react-i18next';

import { useClockValue } from '../../hooks/useClockValue';
import { usePermissions } from '../../queries/device';
import { momentText, slotText } from '../../utils/texts';
import { SettingsButton } from '../permissions/SettingsButton';
import { Card } from '../ui/Card';
import { ListItem } from '../ui/ListItem';
import { Typography } from '../ui/Typography';

export function OrderCard({ locker, slot, hours, price }) {
  const { t, i18n } = useTranslation();
  const access = usePermissions()?.location;
  const isLocationBlocked = ['denied', 'approximate', 'switchedOff'].includes(access);
  const when = useClockValue((now) =>
    slot.isNow
      ? t('time.nowUntil', { endAt: inOffsetOf(slot.endAt, addHours(now, hours)) })
      : slotText(t, slot, now),
  );
  const freeUntil = useClockValue((now) => {
    const deadline = freeCancelDeadline(slot);
    return isBefore(now, deadline) && momentText(t, deadline, now);
  });

  return (
    <Card title={lockerText(locker)}>
      <ListItem
        icon="clock-outline"
        title={when}
        detail={t('locker.hours', { count: hours })}
        end={<Typography variant="action">{moneyText(price, i18n.language)}</Typography>}
      />
      <ListItem
        icon="cash-refund"
        title={
          freeUntil ? t('confirm.freeUntil', { moment: freeUntil }) : t('confirm.noCancelling')
        }
        detail={t('confirm.flagRefund')}
      />
      <ListItem
        icon="map-marker-outline"
        tone={isLocationBlocked ? 'danger' : 'info'}
        title={t('confirm.needsLocation')}
        detail={t(
          isLocationBlocked ? `permissions.${access}.detail` : 'permissions.why.location.detail',
        )}
      />
      {isLocationBlocked && <SettingsButton />}
    </Card>
  );
}
