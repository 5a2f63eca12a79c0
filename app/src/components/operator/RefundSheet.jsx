import {
  centsInput,
  proratedRefund,
  readAmount,
  refundableCents,
  writeAmount,
} from '@paddlehatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useGrantRefund } from '../../queries/rentals';
import { useServices } from '../../stores/services';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Field } from '../ui/Field';

function suggestedRefund(rental, now) {
  if (!rental.checkedInAt) return refundableCents(rental);
  const stoppedAt = rental.closedAt ? Date.parse(rental.closedAt) : now;
  return Math.min(proratedRefund(rental, stoppedAt), refundableCents(rental));
}

export function RefundSheet({ rental, requestId, onAnswered, onClose }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { currency } = rental;
  const [suggested] = useState(() => suggestedRefund(rental, clock.now()));

  const schema = z.object({
    amountCents: z
      .string()
      .transform((text) => readAmount(text, currency))
      .pipe(centsInput),
  });
  const form = useSchemaForm(schema, { amountCents: writeAmount(suggested, currency) });
  const refund = useGrantRefund(rental.id, {
    onSuccess() {
      onAnswered();
      onClose();
    },
    onError(error) {
      if (error.isRefusal) onAnswered();
    },
  });

  const amounts = {
    suggested: { amountCents: suggested, currency },
    left: { amountCents: refundableCents(rental), currency },
  };
  return (
    <ConfirmSheet
      title={t('rentals.refund')}
      body={t(
        rental.state === 'reserved' ? 'rentals.refundCancels' : 'rentals.refundDetail',
        amounts,
      )}
      label={t('rentals.sendRefund')}
      action={refund}
      onConfirm={form.handleSubmit((values) => refund.mutate({ ...values, requestId }))}
      onClose={onClose}>
      <Field
        control={form.control}
        name="amountCents"
        label={t('rentals.amount', { currency })}
        inputMode="decimal"
      />
    </ConfirmSheet>
  );
}
