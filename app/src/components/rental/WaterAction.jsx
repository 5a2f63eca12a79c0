import { useTranslation } from 'react-i18next';

import { useRental, useServices } from '../../stores/services';
import { hasUnansweredEmergency } from '../../tracking/emergency';
import { Button } from '../ui/Button';
import { CallButton } from '../ui/CallButton';
import { Row } from '../ui/Row';
import { ReturnButton } from './ReturnButton';

export function WaterAction({ booking, emergency }) {
  const { t } = useTranslation();
  const { tracker } = useServices();
  const needsAnswer = useRental(hasUnansweredEmergency);

  return (
    <Row>
      {emergency && <CallButton grow variant="danger" number={booking.beach.emergencyPhone} />}
      {needsAnswer ? (
        <Button grow label={t('water.headingBack')} onPress={tracker.headBack} />
      ) : (
        <ReturnButton grow booking={booking} />
      )}
    </Row>
  );
}
