import { canFetchBelongings, refusalText, windowRefusal } from '@paddlehatch/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useClockValue } from '../../hooks/useClockValue';
import { cannotUseLocker } from '../../utils/bookingStatus';
import { ReturnButton } from '../rental/ReturnButton';
import { Button } from '../ui/Button';
import { CancelButton } from './CancelSheet';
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
  const canFetch = useClockValue((now) => canFetchBelongings(booking, now));
  return (
    <>
      {canFetch && (
        <Button
          variant="outline"
          icon="bag-personal-outline"
          label={t('booking.forgot')}
          onPress={() =>
            navigation.navigate('Unlock', { bookingId: booking.id, purpose: 'reopen' })
          }
        />
      )}
      <Button label={t('common.done')} onPress={navigation.goBack} />
    </>
  );
}
