import { canFetchBelongings, refusalText, windowRefusal } from '@paddlehatch/rules';
import { useNavigation } from '@react-navigation/native';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useTranslation } from 'react-i18next';

import { useClockValue } from '../../hooks/useClockValue';
import { cannotUseLocker } from '../../utils/bookingStatus';
import { ReturnButton } from '../rental/ReturnButton';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';
import { CancelButton } from './CancelSheet';
import { CallOperatorButton } from './ContactButtons';
import { WayOutButton } from './WaysOut';

/** The main action of Booking Detail. */
export function BookingAction({ booking }) {
  if (booking.state === 'reserved') return <ReservationAction booking={booking} />;
  if (booking.state === 'active') return <RentalAction booking={booking} />;
  return <EndedAction booking={booking} />;
}

function ReservationAction({ booking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLockerUnusable = useClockValue((now) => cannotUseLocker(booking, now));
  const isDue = useClockValue((now) => !windowRefusal(booking, now));
  // Distance does not disable the button: a tap checks that afresh.
  const disabledReason = useClockValue((now) => {
    const refusal = windowRefusal(booking, now);
    return refusal && refusalText(t, refusal);
  });

  if (isDue && booking.beach.flag !== 'green') return <CancelButton booking={booking} />;
  if (isLockerUnusable) return <WayOutButton booking={booking} />;
  return (
    <Button
      icon="lock-open-variant-outline"
      label={t('booking.open')}
      disabledReason={disabledReason}
      onPress={() => navigation.navigate('Unlock', { bookingId: booking.id, purpose: 'check_in' })}
    />
  );
}

function RentalAction({ booking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goToRental = () => navigation.navigate('ActiveRental');

  if (booking.phase !== 'out') return <Button label={t('common.continue')} onPress={goToRental} />;
  return (
    <>
      <Button variant="outline" icon="waves" label={t('water.title.calm')} onPress={goToRental} />
      <ReturnButton booking={booking} />
    </>
  );
}

function EndedAction({ booking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { locker, adults, children } = booking;
  const again = { code: locker.code, hours: bookedHours(booking), party: { adults, children } };

  return (
    <>
      <Row noWrap>
        <ForgotButton booking={booking} />
        <Button
          grow
          variant="outline"
          label={t('trip.bookAgain')}
          onPress={() => navigation.navigate('LockerDetail', again)}
        />
      </Row>
      <Button label={t('common.done')} onPress={navigation.goBack} />
    </>
  );
}

/** Opens the door for a few minutes after the end, and for a day after that calls the operator. */
function ForgotButton({ booking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canFetch = useClockValue((now) => canFetchBelongings(booking, now));
  const isRecent = useClockValue((now) => differenceInHours(now, booking.closedAt) < 24);

  if (!booking.doorOpenedAt || !isRecent) return null;
  if (!canFetch) {
    return <CallOperatorButton grow beach={booking.beach} label={t('booking.forgotCall')} />;
  }
  return (
    <Button
      grow
      variant="outline"
      label={t('booking.forgot')}
      onPress={() => navigation.navigate('Unlock', { bookingId: booking.id, purpose: 'reopen' })}
    />
  );
}

/** Without added time. A switch of locker can have shortened the slot, so it is rounded up. */
function bookedHours({ startAt, endAt, payments }) {
  const addedMinutes = payments.reduce((sum, payment) => sum + (payment.addedMinutes ?? 0), 0);
  return Math.max(1, Math.ceil((differenceInMinutes(endAt, startAt) - addedMinutes) / 60));
}
