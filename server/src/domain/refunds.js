// A booking's refunds never exceed its payments, because they are only added under its locker's lock.
import { randomUUID } from 'node:crypto';

import { refundableCents, sumOfCents, waitingRefundCents } from '@paddlehatch/rules';

import { queueMail } from '../models/mails.js';
import { findPaymentWithPurchase } from '../models/payments.js';
import { findRefund, insertRefund, markRefundsDecided } from '../models/refunds.js';
import { Refusal } from '../utils/Refusal.js';
import { paymentView, refundView } from '../views/payment.js';
import { raiseAlertAbout } from './alerts/raising.js';
import { recordBookingEvent } from './events.js';

export async function loadPayment(db, paymentId) {
  return paymentView(await findPaymentWithPurchase(db, paymentId));
}

/** A refund, with the payment that it goes back to. */
export async function loadRefund(db, refundId) {
  const refund = await findRefund(db, refundId);
  const payment = await loadPayment(db, refund.paymentId);
  return { ...refundView(refund), currency: payment.currency, payment };
}

/** Spreads the amount over the booking's payments, the newest first. */
function sharesOf({ payments, refunds }, amountCents) {
  const shares = [];
  let restCents = amountCents;
  for (const payment of payments.toReversed()) {
    const itsRefunds = refunds.filter((refund) => refund.paymentId === payment.id);
    const shareCents = Math.min(
      restCents,
      refundableCents({ payments: [payment], refunds: itsRefunds }),
    );
    if (shareCents > 0) shares.push({ paymentId: payment.id, amountCents: shareCents });
    restCents -= shareCents;
  }
  return shares;
}

async function addRefund(scope, { id, amountCents, reason, needsApproval }) {
  const { tx, booking, now } = scope;
  const status = needsApproval ? 'awaiting_approval' : 'pending';
  for (const [index, share] of sharesOf(booking, amountCents).entries()) {
    const ids = { id: index === 0 ? id : randomUUID(), groupId: id };
    const added = await insertRefund(tx, { ...ids, ...share, reason, status, now });
    if (!added) throw new Refusal('request_id_used');
  }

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

export async function grantRefundOnce(scope, { requestId, amountCents }) {
  const { booking } = scope;
  const sentCents = sumOfCents(booking.refunds.filter((refund) => refund.groupId === requestId));
  if (sentCents === amountCents) return;
  if (sentCents > 0) {
    throw new Refusal('refund_already_sent', {
      amount: { amountCents: sentCents, currency: booking.currency },
    });
  }

  const left = { amountCents: refundableCents(booking), currency: booking.currency };
  if (amountCents > left.amountCents) throw new Refusal('refund_too_large', { left });
  await addRefund(scope, { id: requestId, amountCents, reason: 'operator' });
}

export async function recordRefundDecision(scope, { refundId, approved }) {
  const { tx, booking, now } = scope;
  const { groupId, status } = booking.refunds.find((refund) => refund.id === refundId);
  if (status !== 'awaiting_approval') {
    const wasApproved = status !== 'rejected';
    if (wasApproved !== approved) throw new Refusal('refund_decided');
    return;
  }

  if (approved) {
    await markRefundsDecided(tx, { groupId, status: 'pending', approvedAt: now });
    await recordBookingEvent(scope, 'refund_approved');
    return;
  }
  for (const { id } of await markRefundsDecided(tx, { groupId, status: 'rejected' })) {
    await queueMail(tx, { kind: 'refund_rejected', userId: booking.userId, aboutId: id, now });
  }
  await recordBookingEvent(scope, 'refund_rejected');
}
