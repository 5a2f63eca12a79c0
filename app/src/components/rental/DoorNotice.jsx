import { canFetchBelongings } from '@paddlehatch/rules';
import { useTranslation } from 'react-i18next';

import { useClockValue } from '../../hooks/useClockValue';
import { doorActivity } from '../../utils/door';
import { Notice } from '../ui/Notice';

/** There only while the door stands open, or has just been released. */
export function DoorNotice({ booking, body }) {
  const { t } = useTranslation();
  const activity = useClockValue((now) => doorActivity(booking, now));
  if (!activity) return null;

  return (
    <Notice
      tone={activity === 'open' ? 'warning' : 'info'}
      icon={activity === 'open' ? 'door-open' : 'lock-open-variant-outline'}
      title={t(`door.${activity}.sensor`)}
      body={body ?? t(`door.${activity}.detail`)}
    />
  );
}

/** For an ended booking, whose concern the door is for a few minutes or until the next renter comes. */
export function DoorLeftBehindNotice({ booking }) {
  const isStillTheirs = useClockValue(
    (now) => canFetchBelongings(booking, now) && booking.locker.state !== 'in_use',
  );
  return isStillTheirs ? <DoorNotice booking={booking} /> : null;
}
