import { cancelGround, refundableCents } from '@paddlehatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBookingChange } from '../../hooks/useBookings';
import { useTimed } from '../../hooks/useTimed';
import { Button } from '../Button';
import { ConfirmSheet } from '../ConfirmSheet';
import { FactRow } from '../FactRow';

/** There only while the booking can be cancelled. It shows the amount and the rule first. */
export function CancelButton({ booking }) {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  const ground = useTimed((now) => cancelGround(booking, now));
  const cancel = useBookingChange((bookings) => bookings.cancel(booking.id));
  if (!ground) return null;

  const amount = { amountCents: refundableCents(booking), currency: booking.currency };
  return (
    <>
      <Button
        variant="outline"
        icon="cash-refund"
        label={t('cancel.offer')}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title={t('cancel.title')}
          body={t(`cancel.grounds.${ground}`)}
          label={t('cancel.confirm')}
          variant="danger"
          action={cancel}
          onClose={() => setIsAsking(false)}>
          <FactRow
            icon="cash-refund"
            tone="green"
            title={t('cancel.amount', { amount })}
            detail={t(
              booking.mayHaveReachedKit ? 'cancel.afterApproval' : 'cancel.toCard',
              booking.card,
            )}
          />
        </ConfirmSheet>
      )}
    </>
  );
}
