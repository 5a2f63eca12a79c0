import { priceOf } from '@paddlehatch/rules';
import { useTranslation } from 'react-i18next';

import { BookingAction } from '../../components/bookings/BookingAction';
import { BookingSceneCard } from '../../components/bookings/BookingSceneCard';
import { ConditionsCard } from '../../components/bookings/ConditionsCard';
import { ObstacleNotice } from '../../components/bookings/ObstacleNotice';
import { ReportButton } from '../../components/bookings/ReportButton';
import { CallButton } from '../../components/CallButton';
import { FailureNotice } from '../../components/FailureNotice';
import { Notice } from '../../components/Notice';
import { NotLoadedScreen } from '../../components/NotLoadedScreen';
import { PaymentCard } from '../../components/PaymentCard';
import { KitCheckButton } from '../../components/rental/KitCheckButton';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { WeatherWarnings } from '../../components/WeatherWarnings';
import { useBooking } from '../../hooks/useBookings';

const ENDED_WELL = { tone: 'green', icon: 'check-circle' };
const ENDED_OTHERWISE = { tone: 'navy', icon: 'information-outline' };

export function BookingDetailScreen({ route }) {
  const { t } = useTranslation();
  const query = useBooking(route.params.bookingId);

  const booking = query.data;
  if (!booking) return <NotLoadedScreen title={t('booking.title')} query={query} />;

  const { endReason } = booking;
  return (
    <Screen
      title={t('booking.title')}
      onRefresh={query.refetch}
      footer={<BookingAction booking={booking} />}>
      <BookingSceneCard booking={booking} />
      <FailureNotice error={query.error} />
      {endReason && (
        <Notice
          {...(endReason === 'returned' ? ENDED_WELL : ENDED_OTHERWISE)}
          body={t(`booking.endings.${endReason}`)}
        />
      )}
      <KitCheckButton booking={booking} />
      <ObstacleNotice booking={booking} />
      {booking.state === 'reserved' && (
        <>
          <WeatherWarnings beach={booking.beach} />
          <ConditionsCard booking={booking} />
        </>
      )}
      <Row>
        <ReportButton booking={booking} fills />
        <CallButton
          variant="quiet"
          number={booking.beach.operatorPhone}
          label={t('help.callUs')}
          fills
        />
      </Row>
      <PaymentCard amount={priceOf(booking)} card={booking.card} refunds={booking.refunds} />
    </Screen>
  );
}
