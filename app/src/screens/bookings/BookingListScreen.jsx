import { hasEnded, lockerProblem, partyText, placeText } from '@paddlehatch/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { FlagPill } from '../../components/beach/FlagPill';
import { BookingStatePill } from '../../components/bookings/BookingStatePill';
import { PaymentNotice } from '../../components/payments/PaymentNotice';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { CardList } from '../../components/ui/CardList';
import { Column } from '../../components/ui/Column';
import { Hero } from '../../components/ui/Hero';
import { Icon } from '../../components/ui/Icon';
import { ListItem } from '../../components/ui/ListItem';
import { Pill } from '../../components/ui/Pill';
import { Row } from '../../components/ui/Row';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import { StatusView } from '../../components/ui/StatusView';
import { Touchable } from '../../components/ui/Touchable';
import { Typography } from '../../components/ui/Typography';
import { useClockValue } from '../../hooks/useClockValue';
import { useBookingList } from '../../queries/bookings';
import { usePayment } from '../../stores/services';
import { colors } from '../../theme';
import { joinWithDots, slotText } from '../../utils/texts';

const groupOf = (booking) =>
  booking && ({ active: 'active', reserved: 'upcoming' }[booking.state] ?? 'past');

export function BookingListScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useBookingList();
  const payment = usePayment();

  const empty = (
    <StatusView
      icon="ticket-confirmation-outline"
      title={t('bookings.empty')}
      body={t('bookings.emptyDetail')}>
      <Button
        icon="map-outline"
        label={t('bookings.find')}
        onPress={() => navigation.navigate('Map')}
      />
    </StatusView>
  );
  const renderCard = (booking, index) => (
    <>
      {groupOf(booking) !== groupOf(query.data[index - 1]) && (
        <Typography variant="heading">{t(`bookings.${groupOf(booking)}`)}</Typography>
      )}
      <BookingListCard booking={booking} />
    </>
  );

  return (
    <ScreenLayout heroColor={colors.primary}>
      <CardList
        query={query}
        hero={<Hero eyebrow="Paddlehatch" title={t('bookings.title')} />}
        header={
          payment && (
            <Column>
              <PaymentNotice />
            </Column>
          )
        }
        empty={!payment && empty}
        cardShape={{ pills: 2 }}
        renderCard={renderCard}
      />
    </ScreenLayout>
  );
}

function BookingListCard({ booking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const problem = useClockValue((now) => lockerProblem(booking, now)?.code);
  const slot = useClockValue((now) => slotText(t, booking, now));

  return (
    <Touchable onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}>
      <Card>
        <ListItem
          title={placeText(booking)}
          detail={joinWithDots(slot, partyText(t, booking))}
          end={<Icon name="chevron-right" />}
        />
        <Row>
          <BookingStatePill booking={booking} />
          {problem && (
            <Pill
              tone="danger"
              icon="lock-alert-outline"
              label={t(`booking.problems.${problem}`)}
            />
          )}
          {!hasEnded(booking) && <FlagPill flag={booking.beach.flag} />}
        </Row>
      </Card>
    </Touchable>
  );
}
