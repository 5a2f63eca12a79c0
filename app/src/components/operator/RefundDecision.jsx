import { useTranslation } from 'react-i18next';

import { useOperatorAction } from '../../hooks/useOperator';
import { Button } from '../Button';
import { FailureNotice } from '../FailureNotice';
import { Row } from '../Row';

export function RefundDecision({ refund }) {
  const { t } = useTranslation();
  const decide = useOperatorAction((operator, approved) =>
    operator.decideRefund(refund.id, approved),
  );
  return (
    <>
      <FailureNotice error={decide.error} />
      <Row>
        <Button
          fills
          variant="outline"
          icon="check"
          label={t('rentals.approve')}
          disabled={decide.isPending}
          onPress={() => decide.mutate(true)}
        />
        <Button
          fills
          variant="outline"
          icon="close"
          label={t('rentals.turnDown')}
          disabled={decide.isPending}
          onPress={() => decide.mutate(false)}
        />
      </Row>
    </>
  );
}
