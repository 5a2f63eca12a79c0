import { distanceText, placeText } from '@paddlehatch/rules';
import { useTranslation } from 'react-i18next';

import { BookingAction } from '../../components/bookings/BookingAction';
import { ContactButtons } from '../../components/bookings/ContactButtons';
import { AreaMap } from '../../components/map/AreaMap';
import { PaymentCard } from '../../components/payments/PaymentCard';
import { DoorLeftBehindNotice } from '../../components/rental/DoorNotice';
import { Card } from '../../components/ui/Card';
import { FigureRow } from '../../components/ui/FigureRow';
import { ListItem } from '../../components/ui/ListItem';
import { PageTitle } from '../../components/ui/PageTitle';
import { Screen } from '../../components/ui/Screen';
import { useClockValue } from '../../hooks/useClockValue';
import { useTrip } from '../../queries/bookings';
import { momentText, shortSpanText } from '../../utils/texts';

/** A returned booking. With no track to show, it is a plain finished screen. */
export function TripView({ booking, onRefresh }) {
  const { t } = useTranslation();
  const trip = useTrip(booking.id);
  const closedAt = useClockValue((now) => momentText(t, booking.closedAt, now));
  const endedWell = booking.endReason === 'returned';

  return (
    <Screen
      title={t('trip.title')}
      onRefresh={() => Promise.all([onRefresh(), trip.refetch()])}
      footer={<BookingAction booking={booking} />}>
      <PageTitle eyebrow={placeText(booking)} title={t('booking.headline.returned')} />
      <DoorLeftBehindNotice booking={booking} />
      {trip.data?.track.length > 1 && <TripFigures booking={booking} trip={trip.data} />}
      <Card>
        <ListItem
          icon={endedWell ? 'check' : 'information-outline'}
          tone={endedWell ? 'success' : 'info'}
          title={t('trip.endedAt', { moment: closedAt })}
          detail={t(`booking.endings.${booking.endReason}`)}
        />
      </Card>
      <PaymentCard payments={booking.payments} refunds={booking.refunds} />
      <ContactButtons booking={booking} />
    </Screen>
  );
}

function TripFigures({ booking, trip }) {
  const { t, i18n } = useTranslation();
  const figures = [
    { figure: shortSpanText(t, trip.minutesOut), caption: t('trip.out') },
    { figure: distanceText(trip.travelledM, i18n.language), caption: t('trip.travelled') },
    { figure: distanceText(trip.farthestM, i18n.language), caption: t('trip.farthest') },
  ];
  return (
    <>
      <AreaMap
        label={t('trip.map')}
        locker={booking.locker}
        radiusM={booking.maxDistanceM}
        track={trip.track}
      />
      <Card>
        <FigureRow figures={figures} />
      </Card>
    </>
  );
}
