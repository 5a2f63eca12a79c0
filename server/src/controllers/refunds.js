import { randomUUID } from 'node:crypto';

import { refundableCents } from '@paddlehatch/rules';

import { queueMail } from '../models/mails.js';
import { publish } from '../models/notices.js';
import {
  claimDueRefunds,
  insertRefund,
  moveRefund,
  refundById,
  renewGatewayId,
} from '../models/refunds.js';
import { orNotFound, Refusal } from '../utils/Refusal.js';
import { raiseBookingAlert } from './alerts.js';
import { logStep, withBooking } from './bookings.js';

// The sum of a booking's refunds is safe because they are only added under its locker's lock.
async function addRefund(step, { id, amountCents, reason, needsApproval }) {
  const { tx, booking, now } = step;
  const status = needsApproval ? 'awaiting_approval' : 'pending';
  const refund = { id, paymentId: booking.paymentId, amountCents, reason, status, now };
  if (!(await insertRefund(tx, refund))) throw new Refusal('request_id_used');

  const details = { amount: { amountCents, currency: booking.currency } };
  await logStep(step, needsApproval ? 'refund_asked' : 'refund_issued', details);
  if (needsApproval) {
    const toApprove = { ...details, refundId: id };
    await raiseBookingAlert(step, { kind: 'refund_to_approve', occasion: id, details: toApprove });
  }
}

export async function refundTheRest(step, { reason, needsApproval }) {
  const amountCents = refundableCents(step.booking);
  if (amountCents === 0) return;
  await addRefund(step, { id: randomUUID(), amountCents, reason, needsApproval });
}

export async function grantRefund(context, { id, requestId, amountCents }, caller) {
  await withBooking(context, { id, actorId: caller.id }, async (step) => {
    const { booking } = step;
    if (booking.refunds.some((refund) => refund.id === requestId)) return;

    const left = { amountCents: refundableCents(booking), currency: booking.currency };
    if (amountCents > left.amountCents) throw new Refusal('refund_too_large', { left });
    await addRefund(step, { id: requestId, amountCents, reason: 'operator' });
  });
  return { refundId: requestId };
}

export async function decideRefund(context, { id, approved }, caller) {
  const refund = orNotFound(await refundById(context.db, id));
  await withBooking(context, { id: refund.bookingId, actorId: caller.id }, async (step) => {
    const to = approved ? 'pending' : 'rejected';
    if (await moveRefund(step.tx, id, { from: 'awaiting_approval', to })) {
      await logStep(step, approved ? 'refund_approved' : 'refund_rejected');
      return;
    }
    const wasApproved = (await refundById(step.tx, id)).status !== 'rejected';
    if (wasApproved !== approved) throw new Refusal('refund_decided');
  });
}

export async function payDueRefunds(context) {
  const refunds = await claimDueRefunds(context.db, context.clock.now());
  const logFailure = (err) => context.logger.warn({ err }, 'refund not paid yet');
  await Promise.all(refunds.map((refund) => payRefund(context, refund).catch(logFailure)));
}

async function payRefund({ db, gateway, clock }, refund) {
  const { id, gatewayId, paymentId, amountCents, userId, bookingId } = refund;
  const outcome = await gateway.refund({ refundId: gatewayId, paymentId, amountCents });

  await db.transaction(async (tx) => {
    const now = clock.now();
    if (outcome === 'failed') await renewGatewayId(tx, refund);
    if (outcome === 'succeeded' && (await moveRefund(tx, id, { from: 'pending', to: outcome }))) {
      await queueMail(tx, { userId, kind: 'refund', aboutId: id, now });
      await publish(tx, 'changed', { userId, bookingId });
    }
  });
}
