import { useTranslation } from 'react-i18next';

import { BookingListCard } from '../../components/bookings/BookingListCard';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { Copy } from '../../components/Copy';
import { Frame } from '../../components/Frame';
import { Hero } from '../../components/Hero';
import { Spotlight } from '../../components/Spotlight';
import { useBookingList } from '../../hooks/useBookings';
import { colors } from '../../theme';

const groupOf = (booking) =>
  booking && ({ active: 'active', reserved: 'upcoming' }[booking.state] ?? 'past');

export function BookingListScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useBookingList();

  const empty = (
    <Spotlight
      icon="ticket-confirmation-outline"
      title={t('bookings.empty')}
      body={t('bookings.emptyDetail')}>
      <Button
        icon="map-outline"
        label={t('bookings.find')}
        onPress={() => navigation.navigate('Map')}
      />
    </Spotlight>
  );
  const renderCard = (booking, index) => (
    <>
      {groupOf(booking) !== groupOf(query.data[index - 1]) && (
        <Copy variant="heading">{t(`bookings.${groupOf(booking)}`)}</Copy>
      )}
      <BookingListCard booking={booking} />
    </>
  );

  return (
    <Frame heroColor={colors.navy}>
      <CardList
        query={query}
        header={<Hero eyebrow="Paddlehatch" title={t('bookings.title')} />}
        empty={empty}
        renderCard={renderCard}
      />
    </Frame>
  );
}
