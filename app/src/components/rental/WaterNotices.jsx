import { isDoorOpenFor } from '@paddlehatch/rules';
import { isAfter } from 'date-fns/isAfter';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useClockValue } from '../../hooks/useClockValue';
import { useRental } from '../../stores/services';
import { flagLooks } from '../../theme';
import { zoneOf } from '../../tracking/emergency';
import { isForStowing } from '../../utils/door';
import { WeatherWarnings } from '../beach/WeatherWarnings';
import { CallOperatorButton } from '../bookings/ContactButtons';
import { PaymentNotice } from '../payments/PaymentNotice';
import { Notice } from '../ui/Notice';
import { DoorNotice } from './DoorNotice';
import { KeepPaddlingButton } from './KeepPaddlingButton';
import { TrackingNotices } from './TrackingNotices';

/** The break or return was called off, or never began, because the door would not open. */
function isLockedOut({ phase, unlock }) {
  return phase === 'out' && isForStowing(unlock) && !unlock.openedAt;
}

export function WaterNotices({ booking }) {
  const { t } = useTranslation();
  const isNear = useRental((rental) => zoneOf(rental) === 'near');
  // A poor fix can lie past the limit without being far enough to sound the alarm.
  const mayBePast = useRental(({ range }) => range.fix?.distanceM > booking.maxDistanceM);
  const isOverdue = useClockValue((now) => isAfter(now, booking.endAt));
  const isYellow = booking.beach.flag === 'yellow';
  useAnnouncement(isNear && t('water.near'));
  useAnnouncement(isYellow && t('water.comeIn.yellow'));

  return (
    <>
      {isYellow && (
        <Notice
          icon={flagLooks.yellow.icon}
          title={t('flags.yellow')}
          body={t('water.comeIn.yellow')}
        />
      )}
      {isNear && (
        <Notice
          icon="radar"
          title={t(mayBePast ? 'water.mayBePast' : 'water.near')}
          body={t('water.nearDetail')}
        />
      )}
      {isOverdue && (
        <Notice
          icon="clock-alert-outline"
          title={t('water.timeUp')}
          body={t('water.timeUpDetail')}
        />
      )}
      {booking.returning && (
        <Notice icon="door-open" title={t('water.returning')} body={t('water.returningDetail')}>
          <KeepPaddlingButton booking={booking} />
        </Notice>
      )}
      {booking.unlock.purpose === 'break' && isDoorOpenFor(booking) && (
        <Notice icon="beach" title={t('break.notBegun')} body={t('break.notBegunDetail')} />
      )}
      {booking.phase === 'break' && (
        <Notice icon="wifi-off" title={t('break.unknown')} body={t('break.unknownDetail')} />
      )}
      <PaymentNotice />
      {isLockedOut(booking) && (
        <Notice
          tone="danger"
          icon="door-closed-lock"
          title={t('water.lockedOut')}
          body={t('unlock.operatorAlerted')}>
          <CallOperatorButton beach={booking.beach} />
        </Notice>
      )}
      {!booking.returning && <DoorNotice booking={booking} />}
      <TrackingNotices />
      <WeatherWarnings beach={booking.beach} />
    </>
  );
}
