import { cancelGround, refundableCents } from '@paddlehatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useClockValue } from '../../hooks/useClockValue';
import { useCancelForRefund } from '../../queries/bookings';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ListItem } from '../ui/ListItem';

/** There only while the booking can be cancelled. It shows the amount and the rule first. */
export function CancelButton({ booking }) {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  const ground = useClockValue((now) => cancelGround(booking, now));
  const cancel = useCancelForRefund(booking.id);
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
          <ListItem
            icon="cash-refund"
            tone="success"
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
