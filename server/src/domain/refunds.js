// A booking's refunds never exceed its price, because they are only added under its locker's lock.
import { randomUUID } from 'node:crypto';

import { refundableCents, waitingRefundCents } from '@paddlehatch/rules';

import { insertRefund, markRefundDecided } from '../models/refunds.js';
import { Refusal } from '../utils/Refusal.js';
import { raiseAlertAbout } from './alerts/raising.js';
import { recordBookingEvent } from './events.js';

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
  if (booking.refunds.some((refund) => refund.id === requestId)) return;

  const left = { amountCents: refundableCents(booking), currency: booking.currency };
  if (amountCents > left.amountCents) throw new Refusal('refund_too_large', { left });
  await addRefund(scope, { id: requestId, amountCents, reason: 'operator' });
}

export async function recordRefundDecision(scope, { refundId, approved }) {
  const status = approved ? 'pending' : 'rejected';
  if (await markRefundDecided(scope.tx, { refundId, status })) {
    await recordBookingEvent(scope, approved ? 'refund_approved' : 'refund_rejected');
    return;
  }
  const earlier = scope.booking.refunds.find((refund) => refund.id === refundId);
  const wasApproved = earlier.status !== 'rejected';
  if (wasApproved !== approved) throw new Refusal('refund_decided');
}
