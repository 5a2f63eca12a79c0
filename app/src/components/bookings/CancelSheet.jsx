import {
  cancelGround,
  refundableCents,
  refundOnEnding,
  refusalText,
  tooLateToCancel,
} from '@paddlehatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useClockValue } from '../../hooks/useClockValue';
import { useCancelForRefund } from '../../queries/bookings';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ListItem } from '../ui/ListItem';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';

/** Shows the amount and the rule first. */
export function CancelSheet({ booking, onClose }) {
  const { t } = useTranslation();
  const reason = useClockValue((now) => cancelGround(booking, now));
  const needsApproval = useClockValue(
    (now) => refundOnEnding({ booking, reason, now }) === 'if_approved',
  );
  const cancel = useCancelForRefund(booking.id, { onSuccess: onClose });
  const amount = { amountCents: refundableCents(booking), currency: booking.currency };

  if (!reason) {
    return (
      <Sheet title={t('cancel.title')} onClose={onClose}>
        <Notice icon="clock-alert-outline" body={refusalText(t, tooLateToCancel(booking))} />
      </Sheet>
    );
  }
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
  const canCancel = useClockValue((now) => cancelGround(booking, now) !== null);
  return (
    <>
      <Button
        icon="cash-refund"
        label={t('cancel.offer')}
        disabledReason={!canCancel && refusalText(t, tooLateToCancel(booking))}
        onPress={() => setIsAsking(true)}
        {...button}
      />
      {isAsking && <CancelSheet booking={booking} onClose={() => setIsAsking(false)} />}
    </>
  );
}
