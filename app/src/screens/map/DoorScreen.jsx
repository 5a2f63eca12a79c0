import { hasEnded } from '@paddlehatch/rules';
import { differenceInHours } from 'date-fns/differenceInHours';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/ui/Screen';
import { StatusView } from '../../components/ui/StatusView';
import { useBookingList } from '../../queries/bookings';
import { useRental, useServices } from '../../stores/services';
import { overBookings } from '../../utils/routes';

// With a booking further ahead than this, the renter may well want the board now.
const MEANS_OWN_WITHIN_HOURS = 2;

/** Leads on from a scanned door: to the renter's own rental or booking there, or else to its offer. */
export function DoorScreen({ navigation, route }) {
  const { code } = route.params;
  const { t } = useTranslation();
  const { clock } = useServices();
  const { data: bookings = [], isFetching } = useBookingList();
  const isRenting = useRental((rental) => rental.booking?.locker.code === code);

  useEffect(() => {
    const own = bookings.find(
      (booking) =>
        booking.locker.code === code &&
        !hasEnded(booking) &&
        differenceInHours(booking.startAt, clock.now()) < MEANS_OWN_WITHIN_HOURS,
    );
    if (isRenting) navigation.reset(overBookings('ActiveRental'));
    else if (own?.state === 'reserved') {
      navigation.reset(overBookings('BookingDetail', { bookingId: own.id }));
    } else if (!own && !isFetching) navigation.replace('LockerDetail', { code });
  }, [bookings, clock, code, isFetching, isRenting, navigation]);

  return (
    <Screen title={t('locker.title')}>
      <StatusView title={t('common.loading')} />
    </Screen>
  );
}
