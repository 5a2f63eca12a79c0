import { cancelGround, refundableCents, refundOnEnding } from '@paddlehatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useClockValue } from '../../hooks/useClockValue';
import { useCancelForRefund } from '../../queries/bookings';
import { useServices } from '../../stores/services';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ListItem } from '../ui/ListItem';

/** Shows the amount and the rule first. */
export function CancelSheet({ booking, onClose }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  // Kept from when the sheet opened. If it has passed by the time of the tap, the server says so.
  const [reason] = useState(() => cancelGround(booking, clock.now()) ?? 'early');
  const needsApproval = useClockValue(
    (now) => refundOnEnding({ booking, reason, now }) === 'if_approved',
  );
  const cancel = useCancelForRefund(booking.id, { onSuccess: onClose });
  const amount = { amountCents: refundableCents(booking), currency: booking.currency };

  return (
    <ConfirmSheet
      title={t('cancel.title')}
      body={t(`cancel.grounds.${reason}`)}
      label={t('cancel.confirm')}
      variant="danger"
      action={cancel}
      onClose={onClose}>
      <ListItem
        icon="cash-refund"
        tone="success"
        title={t('cancel.amount', { amount })}
        detail={t(needsApproval ? 'cancel.afterApproval' : 'cancel.toCard', booking.card)}
      />
    </ConfirmSheet>
  );
}

export function CancelButton({ booking, ...button }) {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button
        icon="cash-refund"
        label={t('cancel.offer')}
        onPress={() => setIsAsking(true)}
        {...button}
      />
      {isAsking && <CancelSheet booking={booking} onClose={() => setIsAsking(false)} />}
    </>
  );
}
