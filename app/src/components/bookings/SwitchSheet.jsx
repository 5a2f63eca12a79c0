import { metresBetween } from '@paddlehatch/rules';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useBookingChange } from '../../hooks/useBookings';
import { useServices } from '../../hooks/useServices';
import { overBookings } from '../../navigation/destinations';
import { Copy } from '../Copy';
import { FactRow } from '../FactRow';
import { FailureNotice } from '../FailureNotice';
import { NotLoaded } from '../NotLoaded';
import { Sheet } from '../Sheet';

export function SwitchSheet({ booking, onClose }) {
  const { t } = useTranslation();
  const { api, shell } = useServices();
  const navigation = useNavigation();
  const query = useQuery({
    queryKey: ['bookings', booking.id, 'alternatives'],
    queryFn: () => api.bookings.alternatives(booking.id),
  });
  const move = useBookingChange(
    (bookings, lockerId) => bookings.switchLocker(booking.id, lockerId),
    ({ locker }) => {
      shell.showToast(t('switch.done', { locker: locker.name }));
      navigation.reset(overBookings('BookingDetail', { bookingId: booking.id }));
    },
  );

  const lockers = query.data?.lockers;
  return (
    <Sheet title={t('switch.title')} onClose={onClose}>
      {lockers ? (
        <Copy>{t(lockers.length > 0 ? 'switch.lead' : 'switch.none')}</Copy>
      ) : (
        <NotLoaded query={query} />
      )}
      {lockers?.map((locker) => (
        <FactRow
          key={locker.id}
          icon="locker"
          title={locker.name}
          detail={t('switch.apart', { distanceM: metresBetween(booking.locker, locker) })}
          disabled={move.isPending}
          onPress={() => move.mutate(locker.id)}
        />
      ))}
      <FailureNotice error={move.error} />
    </Sheet>
  );
}
