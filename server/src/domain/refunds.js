// A booking's refunds never exceed its price, because they are only added under its locker's lock.
import { randomUUID } from 'node:crypto';

import { refundableCents, waitingRefundCents } from '@paddlehatch/rules';

import { queueMail } from '../models/mails.js';
import { findPaymentWithPurchase } from '../models/payments.js';
import { findRefund, insertRefund, markRefundDecided } from '../models/refunds.js';
import { Refusal } from '../utils/Refusal.js';
import { paymentView, refundView } from '../views/payment.js';
import { raiseAlertAbout } from './alerts/raising.js';
import { recordBookingEvent } from './events.js';

/** A refund, with the payment that it goes back to. */
export async function loadRefund(db, refundId) {
  const refund = await findRefund(db, refundId);
  const payment = paymentView(await findPaymentWithPurchase(db, refund.paymentId));
  return { ...refundView(refund), currency: payment.currency, payment };
}

async function addRefund(scope, { id, amountCents, reason, needsApproval }) {
  const { tx, booking, now } = scope;
  const status = needsApproval ? 'awaiting_approval' : 'pending';
  const added = await insertRefund(tx, {
    id,
    paymentId: booking.paymentId,
    amountCents,
    reason,
    status,
    now,
  });
  if (!added) throw new Refusal('request_id_used');

  const amount = { amountCents, currency: booking.currency };
  await recordBookingEvent(scope, needsApproval ? 'refund_asked' : 'refund_issued', { amount });
  if (needsApproval) {
    await raiseAlertAbout(scope, {
      kind: 'refund_to_approve',
      dedupeKey: id,
      refundId: id,
      details: { amount, refundId: id },
    });
  }
}

export async function refundTheRest(scope, { reason, needsApproval }) {
  const amountCents = refundableCents(scope.booking);
  if (amountCents === 0) return;
  await addRefund(scope, { id: randomUUID(), amountCents, reason, needsApproval });
}

export async function refundTimeWaited(scope) {
  const amountCents = Math.min(waitingRefundCents(scope.booking), refundableCents(scope.booking));
  if (amountCents > 0) {
    await addRefund(scope, { id: randomUUID(), amountCents, reason: 'board_late' });
  }
}

export async function refundByOperator(scope, { requestId, amountCents }) {
  const { booking } = scope;
  const earlier = booking.refunds.find((refund) => refund.id === requestId);
  if (earlier?.amountCents === amountCents) return;
  if (earlier) {
    throw new Refusal('refund_already_sent', {
      amount: { amountCents: earlier.amountCents, currency: booking.currency },
    });
  }

  const left = { amountCents: refundableCents(booking), currency: booking.currency };
  if (amountCents > left.amountCents) throw new Refusal('refund_too_large', { left });
  await addRefund(scope, { id: requestId, amountCents, reason: 'operator' });
}

export async function recordRefundDecision(scope, { refundId, approved }) {
  const { tx, booking, now } = scope;
  const decision = approved ? { status: 'pending', approvedAt: now } : { status: 'rejected' };
  if (await markRefundDecided(tx, { refundId, ...decision })) {
    await recordBookingEvent(scope, approved ? 'refund_approved' : 'refund_rejected');
    if (!approved) {
      await queueMail(tx, {
        kind: 'refund_rejected',
        userId: booking.userId,
        aboutId: refundId,
        now,
      });
    }
    return;
  }
  const earlier = booking.refunds.find((refund) => refund.id === refundId);
  const wasApproved = earlier.status !== 'rejected';
  if (wasApproved !== approved) throw new Refusal('refund_decided');
}
