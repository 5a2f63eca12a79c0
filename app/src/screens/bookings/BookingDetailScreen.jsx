import { useTranslation } from 'react-i18next';

import { BookingAction } from '../../components/bookings/BookingAction';
import { BookingSceneCard } from '../../components/bookings/BookingSceneCard';
import { ContactButtons } from '../../components/bookings/ContactButtons';
import { ReservationDetails } from '../../components/bookings/ReservationDetails';
import { PaymentCard } from '../../components/payments/PaymentCard';
import { DoorLeftBehindNotice } from '../../components/rental/DoorNotice';
import { Notice } from '../../components/ui/Notice';
import { OutdatedNotice } from '../../components/ui/OutdatedNotice';
import { QueryStatusScreen } from '../../components/ui/QueryStatusScreen';
import { Screen } from '../../components/ui/Screen';
import { useBooking } from '../../queries/bookings';
import { isKitLost, isRefundTurnedDown } from '../../utils/bookingStatus';
import { TripView } from './TripView';

export function BookingDetailScreen({ route }) {
  const { t } = useTranslation();
  const query = useBooking(route.params.bookingId);

  const booking = query.data;
  if (!booking) return <QueryStatusScreen title={t('booking.title')} query={query} />;

  if (booking.state === 'returned' && !isKitLost(booking)) {
    return <TripView booking={booking} onRefresh={query.refetch} />;
  }

  const { endReason } = booking;
  return (
    <Screen
      title={t('booking.title')}
      onRefresh={query.refetch}
      footer={<BookingAction booking={booking} />}>
      <BookingSceneCard booking={booking} />
      <OutdatedNotice query={query} />
      {endReason && (
        <Notice
          tone="info"
          icon="information-outline"
          title={booking.endNote}
          body={t(`booking.endings.${endReason}`)}
        />
      )}
      {isRefundTurnedDown(booking) && (
        <Notice tone="danger" icon="cash-remove" body={t('booking.refundTurnedDown')} />
      )}
      <DoorLeftBehindNotice booking={booking} />
      {booking.state === 'reserved' ? (
        <ReservationDetails booking={booking} />
      ) : (
        <ContactButtons booking={booking} />
      )}
      <PaymentCard payments={booking.payments} refunds={booking.refunds} />
    </Screen>
  );
}
