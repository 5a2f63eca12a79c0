import { refundableCents } from '@paddlehatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequestId } from '../../hooks/useRequestId';
import { useDecideRefund, useRetryRefund } from '../../queries/rentals';
import { useServices } from '../../stores/services';
import { PaymentCard } from '../payments/PaymentCard';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/ErrorNotice';
import { Row } from '../ui/Row';
import { RefundSheet } from './RefundSheet';

/** A booking's payments and refunds, with all that an operator can do about them. */
export function RentalMoneyCard({ rental }) {
  const { t } = useTranslation();
  const [isRefunding, setIsRefunding] = useState(false);
  // It outlives the sheet, so that closing that after a lost reply cannot lead to a second refund.
  const [requestId, renewRequestId] = useRequestId();
  const toApprove = rental.refunds.find((refund) => refund.status === 'awaiting_approval');
  const toRetry = rental.refunds.find((refund) => refund.needsRetry);

  return (
    <PaymentCard payments={rental.payments} refunds={rental.refunds}>
      {toApprove && <RefundDecision refundId={toApprove.id} />}
      {toRetry && <RetryRefundButton refundId={toRetry.id} />}
      {refundableCents(rental) > 0 && (
        <Button
          variant="outline"
          icon="cash-refund"
          label={t('rentals.refund')}
          onPress={() => setIsRefunding(true)}
        />
      )}
      {isRefunding && (
        <RefundSheet
          rental={rental}
          requestId={requestId}
          onAnswered={renewRequestId}
          onClose={() => setIsRefunding(false)}
        />
      )}
    </PaymentCard>
  );
}

function RefundDecision({ refundId }) {
  const { t } = useTranslation();
  const decide = useDecideRefund(refundId);
  const button = { grow: true, variant: 'outline', disabled: decide.isPending };
  return (
    <>
      <ErrorNotice error={decide.error} />
      <Row>
        <Button
          {...button}
          icon="check"
          label={t('rentals.approve')}
          onPress={() => decide.mutate(true)}
        />
        <Button
          {...button}
          icon="close"
          label={t('rentals.turnDown')}
          onPress={() => decide.mutate(false)}
        />
      </Row>
    </>
  );
}

export function RetryRefundButton({ refundId }) {
  const { t } = useTranslation();
  const { uiStore } = useServices();
  const retry = useRetryRefund(refundId, {
    onSuccess: () => uiStore.showToast(t('rentals.retrying')),
  });
  return (
    <>
      <ErrorNotice error={retry.error} />
      <Button
        variant="outline"
        icon="refresh"
        label={t('rentals.retryRefund')}
        busy={retry.isPending}
        onPress={retry.mutate}
      />
    </>
  );
}
