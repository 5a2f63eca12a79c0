import { placeText } from '@paddlehatch/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useClockValue } from '../../hooks/useClockValue';
import { joinWithDots, slotText } from '../../utils/texts';
import { BookingStatePill } from '../bookings/BookingStatePill';
import { Card } from '../ui/Card';
import { ListItem } from '../ui/ListItem';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Row';
import { CallRenterButton } from './CallRenterButton';
import { renterName, troubleOf, whereaboutsText } from './rentalTexts';

const RECALL_LOOKS = {
  not_reached: { tone: 'danger', icon: 'cellphone-off' },
  delivered: { tone: 'warning', icon: 'check' },
  acknowledged: { tone: 'success', icon: 'check-all' },
};

export function RentalCard({ rental }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { renter, adults, children } = rental;
  const detail = useClockValue((now) => {
    const where = joinWithDots(placeText(rental), slotText(t, rental, now));
    return rental.state === 'active' ? `${whereaboutsText(t, rental, now)}\n${where}` : where;
  });

  return (
    <Card>
      <ListItem
        title={joinWithDots(
          renterName(t, renter),
          t('rentals.people', { count: adults + children }),
        )}
        detail={detail}
        onPress={() => navigation.navigate('Rental', { id: rental.id })}
        action={<CallRenterButton renter={renter} isUrgent={Boolean(troubleOf(rental))} />}
      />
      <RentalPills rental={rental} />
    </Card>
  );
}

export function RentalPills({ rental }) {
  const { t } = useTranslation();
  const { recall, state, watch } = rental;
  const trouble = troubleOf(rental);
  return (
    <Row>
      {trouble ? (
        <Pill tone="danger" icon="alert" label={t(`alerts.${trouble}.title`)} />
      ) : (
        <BookingStatePill booking={rental} />
      )}
      {rental.renter.blocked && (
        <Pill tone="danger" icon="account-cancel-outline" label={t('rentals.blocked')} />
      )}
      {recall && <Pill {...RECALL_LOOKS[recall]} label={t(`rentals.recall.${recall}`)} />}
      {state === 'active' && watch?.distanceControl === false && (
        <Pill tone="warning" icon="map-marker-off-outline" label={t('water.controlOff')} />
      )}
    </Row>
  );
}
