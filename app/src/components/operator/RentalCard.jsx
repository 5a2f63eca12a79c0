import { placeText } from '@paddlehatch/rules';
import { useTranslation } from 'react-i18next';

import { useClockValue } from '../../hooks/useClockValue';
import { slotText } from '../../utils/texts';
import { BookingStatePill } from '../bookings/BookingStatePill';
import { Card } from '../ui/Card';
import { ListItem } from '../ui/ListItem';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Row';
import { CallRenterButton } from './CallRenterButton';
import { lastHeardText, renterName } from './rentalTexts';

const RECALL_LOOKS = {
  not_reached: { tone: 'danger', icon: 'cellphone-off' },
  delivered: { tone: 'warning', icon: 'check' },
  acknowledged: { tone: 'success', icon: 'check-all' },
};

export function RentalCard({ rental, onPress, children }) {
  const { t } = useTranslation();
  const { recall, renter, state } = rental;
  const detail = useClockValue((now) =>
    [slotText(t, rental, now), state === 'active' && lastHeardText(t, rental, now)]
      .filter(Boolean)
      .join('\n'),
  );

  return (
    <Card title={placeText(rental)}>
      <ListItem title={renterName(t, renter)} detail={detail} onPress={onPress} />
      <Row apart>
        {recall ? (
          <Pill {...RECALL_LOOKS[recall]} label={t(`rentals.recall.${recall}`)} />
        ) : (
          <BookingStatePill booking={rental} />
        )}
        <CallRenterButton renter={renter} isUrgent={Boolean(recall) && recall !== 'acknowledged'} />
      </Row>
      {children}
    </Card>
  );
}
