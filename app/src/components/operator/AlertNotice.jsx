import { alertText } from '@paddlehatch/rules';
import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDismissAlert } from '../../queries/alerts';
import { useDecideRefund } from '../../queries/rentals';
import { alertPath } from '../../utils/routes';
import { joinLines, joinWithDots } from '../../utils/texts';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/ErrorNotice';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { CallRenterButton } from './CallRenterButton';
import { RetryRefundButton } from './RentalMoneyCard';

export function AlertNotice({ alert }) {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  const { title, place, advice, lastPosition } = alertText(t, alert);

  // A refund that is waiting cannot be dismissed: it stays until someone decides on it.
  const isToApprove = alert.kind === 'refund_to_approve';
  const approve = useDecideRefund(alert.refundId);
  const dismiss = useDismissAlert(alert.id);

  return (
    <Notice
      tone={alert.urgent ? 'danger' : 'warning'}
      title={title}
      body={joinLines(joinWithDots(place, alert.renter?.name), advice, lastPosition)}
      end={<CallRenterButton renter={alert.renter} isUrgent={alert.urgent} />}>
      <ErrorNotice error={approve.error ?? dismiss.error} />
      {alert.kind === 'refund_failing' && <RetryRefundButton refundId={alert.refundId} />}
      <Row>
        <Button
          grow
          variant="outline"
          label={t('operator.view')}
          onPress={() => linkTo(`/${alertPath(alert)}`)}
        />
        <Button
          grow
          variant="outline"
          label={t(isToApprove ? 'rentals.approve' : 'operator.dismiss')}
          busy={approve.isPending || dismiss.isPending}
          onPress={() => (isToApprove ? approve.mutate(true) : dismiss.mutate())}
        />
      </Row>
    </Notice>
  );
}
