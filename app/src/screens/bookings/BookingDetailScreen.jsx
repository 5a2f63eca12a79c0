import { priceOf } from '@paddlehatch/rules';
import { useTranslation } from 'react-i18next';

import { WeatherWarnings } from '../../components/beach/WeatherWarnings';
import { BookingAction } from '../../components/bookings/BookingAction';
import { BookingSceneCard } from '../../components/bookings/BookingSceneCard';
import { ConditionsCard } from '../../components/bookings/ConditionsCard';
import { ObstacleNotice } from '../../components/bookings/ObstacleNotice';
import { ReportButton } from '../../components/bookings/ReportButton';
import { PaymentCard } from '../../components/payments/PaymentCard';
import { KitCheckButton } from '../../components/rental/KitCheckButton';
import { CallButton } from '../../components/ui/CallButton';
import { ErrorNotice } from '../../components/ui/ErrorNotice';
import { Notice } from '../../components/ui/Notice';
import { QueryStatusScreen } from '../../components/ui/QueryStatusScreen';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { useBooking } from '../../queries/bookings';

const ENDED_WELL = { tone: 'success', icon: 'check-circle' };
const ENDED_OTHERWISE = { tone: 'info', icon: 'information-outline' };

export function BookingDetailScreen({ route }) {
  const { t } = useTranslation();
  const query = useBooking(route.params.bookingId);

  const booking = query.data;
  if (!booking) return <QueryStatusScreen title={t('booking.title')} query={query} />;

  const { endReason } = booking;
  return (
    <Screen
      title={t('booking.title')}
      onRefresh={query.refetch}
      footer={<BookingAction booking={booking} />}>
      <BookingSceneCard booking={booking} />
      <ErrorNotice error={query.error} />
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
        <ReportButton booking={booking} grow />
        <CallButton
          variant="quiet"
          number={booking.beach.operatorPhone}
          label={t('help.callUs')}
          grow
        />
      </Row>
      <PaymentCard amount={priceOf(booking)} card={booking.card} refunds={booking.refunds} />
    </Screen>
  );
}
