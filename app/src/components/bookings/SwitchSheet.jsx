import { metresBetween } from '@paddlehatch/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAlternatives, useSwitchLocker } from '../../queries/bookings';
import { useServices } from '../../stores/services';
import { overBookings } from '../../utils/routes';
import { ErrorNotice } from '../ui/ErrorNotice';
import { ListItem } from '../ui/ListItem';
import { QueryStatus } from '../ui/QueryStatus';
import { Sheet } from '../ui/Sheet';
import { Typography } from '../ui/Typography';

export function SwitchSheet({ booking, onClose }) {
  const { t } = useTranslation();
  const { uiStore } = useServices();
  const navigation = useNavigation();
  const query = useAlternatives(booking.id);
  const move = useSwitchLocker(booking.id, {
    onSuccess({ locker }) {
      uiStore.showToast(t('switch.done', { locker: locker.name }));
      navigation.reset(overBookings('BookingDetail', { bookingId: booking.id }));
    },
  });

  const lockers = query.data?.lockers;
  return (
    <Sheet title={t('switch.title')} onClose={onClose}>
      {lockers ? (
        <Typography>{t(lockers.length > 0 ? 'switch.lead' : 'switch.none')}</Typography>
      ) : (
        <QueryStatus query={query} />
      )}
      {lockers?.map((locker) => (
        <ListItem
          key={locker.id}
          icon="locker"
          title={locker.name}
          detail={t('switch.apart', { distanceM: metresBetween(booking.locker, locker) })}
          disabled={move.isPending}
          onPress={() => move.mutate(locker.id)}
        />
      ))}
      <ErrorNotice error={move.error} />
    </Sheet>
  );
}
