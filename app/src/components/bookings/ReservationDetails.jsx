import {
  checkInWindow,
  isHeldByFlag,
  lockerProblem,
  refundableCents,
  waitingRefundCents,
  windowRefusal,
} from '@paddlehatch/rules';
import { useTranslation } from 'react-i18next';

import { useClockValue } from '../../hooks/useClockValue';
import { useProfile } from '../../queries/profile';
import { flagLooks } from '../../theme';
import { cannotUseLocker } from '../../utils/bookingStatus';
import { WeatherWarnings } from '../beach/WeatherWarnings';
import { LockerFinderCard } from '../map/LockerFinder';
import { LowBatteryNotice } from '../rental/LaunchChecks';
import { LessonItem } from '../rental/LessonItem';
import { Card } from '../ui/Card';
import { ListItem } from '../ui/ListItem';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { CancelButton } from './CancelSheet';
import { ConditionsCard } from './ConditionsCard';
import { ContactButtons, ReportButton } from './ContactButtons';
import { WaysOutCard } from './WaysOut';

/** What stands between a reservation and its board, with the ways on. */
export function ReservationDetails({ booking }) {
  const { t } = useTranslation();
  const problem = useClockValue((now) => lockerProblem(booking, now)?.code);
  const isLockerUnusable = useClockValue((now) => cannotUseLocker(booking, now));
  const isDue = useClockValue((now) => !windowRefusal(booking, now));
  const isHeld = useClockValue((now) => isHeldByFlag(booking, now));
  const hasSeenLesson = Boolean(useProfile().data?.lessonSeenAt);
  const isGreen = booking.beach.flag === 'green';
  const waited = { amountCents: waitingRefundCents(booking), currency: booking.currency };

  return (
    <>
      {isHeld && <FlagWaitCard booking={booking} />}
      {!isGreen && !isHeld && (
        <Notice title={t('refusals.flag_not_green')} body={t('booking.neverPay')} />
      )}
      {problem && (
        <>
          <Notice
            title={t(`refusals.${problem}`)}
            body={t(problem === 'board_still_out' ? 'booking.boardLate' : 'booking.neverPay')}
          />
          <WaysOutCard
            booking={booking}
            withoutMainWay={isLockerUnusable}
            withoutCancel={isDue && !isGreen}
          />
        </>
      )}
      {!problem && waited.amountCents > 0 && (
        <Notice
          tone="success"
          icon="cash-refund"
          title={t('booking.boardBack')}
          body={t('booking.boardBackDetail', { amount: waited })}
        />
      )}
      {isDue && <LowBatteryNotice />}
      <WeatherWarnings beach={booking.beach} />
      {!isLockerUnusable && !isHeld && <ConditionsCard booking={booking} />}
      {!isLockerUnusable && <LockerFinderCard locker={booking.locker} />}
      {(booking.firstRental || !hasSeenLesson) && (
        <Card>
          <LessonItem bookingId={booking.id} />
        </Card>
      )}
      {!problem && (isGreen || !isDue) && <CancelButton variant="outline" booking={booking} />}
      {problem ? (
        <Row>
          <ReportButton booking={booking} category="locker_fault" />
        </Row>
      ) : (
        <ContactButtons booking={booking} />
      )}
    </>
  );
}

function FlagWaitCard({ booking }) {
  const { t } = useTranslation();
  const { icon, tone } = flagLooks[booking.beach.flag];
  const amount = { amountCents: refundableCents(booking), currency: booking.currency };
  return (
    <Card>
      <ListItem
        icon={icon}
        tone={tone}
        title={t('break.stayIn')}
        detail={t('booking.tellIfGreen')}
      />
      <ListItem
        icon="cash-refund"
        tone="success"
        title={t('booking.wontPay')}
        detail={t('booking.backByItself', { ...checkInWindow(booking), amount })}
      />
    </Card>
  );
}
