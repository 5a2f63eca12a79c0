import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useRental, useServices } from '../../hooks/useServices';
import { Button } from '../Button';
import { CallButton } from '../CallButton';
import { Row } from '../Row';

export function WaterAction({ booking, emergency }) {
  const { t } = useTranslation();
  const { tracker } = useServices();
  const navigation = useNavigation();
  const hasAnswered = useRental((rental) =>
    emergency === 'recalled' ? rental.recall === 'acknowledged' : rental.isHeadingBack,
  );

  return (
    <Row>
      {emergency && <CallButton fills variant="danger" number={booking.beach.emergencyPhone} />}
      {emergency && !hasAnswered ? (
        <Button fills label={t('water.headingBack')} onPress={tracker.headBack} />
      ) : (
        <Button
          fills
          icon="keyboard-return"
          label={t('return.title')}
          onPress={() => navigation.navigate('Return', { bookingId: booking.id })}
        />
      )}
    </Row>
  );
}
