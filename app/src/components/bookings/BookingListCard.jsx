import { hasEnded, placeText } from '@paddlehatch/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useTimed } from '../../hooks/useTimed';
import { dotted, partyText, slotText } from '../../utils/texts';
import { Card } from '../Card';
import { FactRow } from '../FactRow';
import { FlagPill } from '../FlagPill';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Tap } from '../Tap';
import { BookingStatePill } from './BookingStatePill';

export function BookingListCard({ booking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const slot = useTimed((now) => slotText(t, booking, now));

  return (
    <Tap onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}>
      <Card>
        <FactRow
          title={placeText(booking)}
          detail={dotted(slot, partyText(t, booking))}
          end={<Icon name="chevron-right" />}
        />
        <Row>
          <BookingStatePill state={booking.state} />
          {!hasEnded(booking) && <FlagPill flag={booking.beach.flag} />}
        </Row>
      </Card>
    </Tap>
  );
}
