import { placeText } from '@paddlehatch/rules';
import { useTranslation } from 'react-i18next';

import { useTimed } from '../../hooks/useTimed';
import { slotText } from '../../utils/texts';
import { BookingStatePill } from '../bookings/BookingStatePill';
import { Card } from '../Card';
import { FactRow } from '../FactRow';
import { Pill } from '../Pill';
import { Row } from '../Row';
import { CallRenterButton } from './CallRenterButton';
import { lastHeardText, renterName } from './rentalTexts';

const RECALL_LOOKS = {
  not_reached: { tone: 'red', icon: 'cellphone-off' },
  delivered: { tone: 'gold', icon: 'check' },
  acknowledged: { tone: 'green', icon: 'check-all' },
};

export function RentalCard({ rental, onPress, children }) {
  const { t } = useTranslation();
  const { recall, renter, state } = rental;
  const detail = useTimed((now) =>
    [slotText(t, rental, now), state === 'active' && lastHeardText(t, rental, now)]
      .filter(Boolean)
      .join('\n'),
  );

  return (
    <Card title={placeText(rental)}>
      <FactRow title={renterName(t, renter)} detail={detail} onPress={onPress} />
      <Row apart>
        {recall ? (
          <Pill {...RECALL_LOOKS[recall]} label={t(`rentals.recall.${recall}`)} />
        ) : (
          <BookingStatePill state={state} />
        )}
        <CallRenterButton renter={renter} isUrgent={Boolean(recall) && recall !== 'acknowledged'} />
      </Row>
      {children}
    </Card>
  );
}
