import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useRental, useServices } from '../../stores/services';
import { Button } from '../ui/Button';
import { CallButton } from '../ui/CallButton';
import { Row } from '../ui/Row';

export function WaterAction({ booking, emergency }) {
  const { t } = useTranslation();
  const { tracker } = useServices();
  const navigation = useNavigation();
  const hasAnswered = useRental((rental) =>
    emergency === 'recalled' ? rental.recall === 'acknowledged' : rental.isHeadingBack,
  );

  return (
    <Row>
      {emergency && <CallButton grow variant="danger" number={booking.beach.emergencyPhone} />}
      {emergency && !hasAnswered ? (
        <Button grow label={t('water.headingBack')} onPress={tracker.headBack} />
      ) : (
        <Button
          grow
          icon="keyboard-return"
          label={t('return.title')}
          onPress={() => navigation.navigate('Return', { bookingId: booking.id })}
        />
      )}
    </Row>
  );
}
