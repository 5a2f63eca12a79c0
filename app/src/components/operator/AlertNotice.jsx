import { alertText } from '@paddlehatch/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useOperatorAction } from '../../hooks/useOperator';
import { alertDestination } from '../../navigation/destinations';
import { dotted } from '../../utils/texts';
import { Button } from '../Button';
import { FailureNotice } from '../FailureNotice';
import { Notice } from '../Notice';
import { Row } from '../Row';
import { CallRenterButton } from './CallRenterButton';

export function AlertNotice({ alert }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, place, advice, lastPosition } = alertText(t, alert);
  const { screen, params } = alertDestination(alert);

  // A refund that is waiting cannot be dismissed: it stays until someone decides on it.
  const { refundId } = alert.details;
  const settle = useOperatorAction((operator) =>
    refundId ? operator.decideRefund(refundId, true) : operator.dismissAlert(alert.id),
  );

  return (
    <Notice
      tone={alert.urgent ? 'red' : 'gold'}
      title={title}
      body={`${dotted(place, alert.renter?.name)}\n${lastPosition ?? advice}`}
      end={<CallRenterButton renter={alert.renter} isUrgent={alert.urgent} />}>
      <FailureNotice error={settle.error} />
      <Row>
        <Button
          fills
          variant="outline"
          label={t('operator.view')}
          onPress={() => navigation.navigate(screen, params)}
        />
        <Button
          fills
          variant="outline"
          label={t(refundId ? 'rentals.approve' : 'operator.dismiss')}
          busy={settle.isPending}
          onPress={settle.mutate}
        />
      </Row>
    </Notice>
  );
}
