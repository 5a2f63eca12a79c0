import { randomUUID } from 'node:crypto';

import { MINUTE } from '@paddlehatch/rules';

import { deleteHold, reserveHold } from '../models/bookings.js';
import { bookingById } from '../models/bookingViews.js';
import { logEvent } from '../models/events.js';
import { lockLockerOfBooking } from '../models/lockers.js';
import { queueMail } from '../models/mails.js';
import { publish } from '../models/notices.js';
import {
  claimOverduePayments,
  lockPayment,
  paymentById,
  savePaymentAction,
  savePaymentOutcome,
} from '../models/payments.js';
import { insertRefund } from '../models/refunds.js';
import { orNotFound, Refusal } from '../utils/Refusal.js';

const TIME_FOR_BANK_CHECK = 10 * MINUTE;
// Later than this after the start, too little of the check-in window is left to be fair.
const CONFIRM_WITHIN = 15 * MINUTE;
const RECOVER_AGAIN_AFTER = MINUTE;

/** Puts one question about the payment to the gateway, and settles on the answer. */
export async function askGateway({ db, clock, logger }, payment, ask, { giveUpHold } = {}) {
  const { id: paymentId, amountCents, currency } = payment;
  const outcome = await ask({ paymentId, amountCents, currency }).catch((cause) => ({
    status: 'pending',
    cause,
  }));
  if (outcome.cause) logger.warn({ err: outcome.cause, paymentId }, 'gateway call failed');
  return db.transaction((tx) => settle(tx, payment, { ...outcome, giveUpHold }, clock.now()));
}

/** The one place where a payment changes: for the request, 3-D Secure and recovery alike. */
async function settle(tx, { id, bookingId }, outcome, now) {
  const [locker] = await lockLockerOfBooking(tx, bookingId);
  const payment = await lockPayment(tx, id);
  const step = { tx, payment, locker, now };

  if (payment.status === 'paid') return payment;
  if (outcome.status === 'paid') return settleAsPaid(step, outcome);
  if (payment.status !== 'pending') return payment;

  if (outcome.status !== 'pending' || outcome.giveUpHold) {
    await releaseHold(step);
    return savePaymentOutcome(tx, id, { ...payment, status: outcome.status });
  }
  if (!outcome.actionUrl || payment.actionUrl) return payment;
  const dueAt = new Date(+now + TIME_FOR_BANK_CHECK);
  return savePaymentAction(tx, id, { actionUrl: outcome.actionUrl, dueAt });
}

/** Money that was taken buys the held slot, or goes straight back. */
async function settleAsPaid(step, { amountCents }) {
  const { tx, payment, locker, now } = step;
  const { id: paymentId, bookingId, userId, currency } = payment;

  const isRightAmount = amountCents === payment.amountCents;
  if (isRightAmount && (await reserveHold(tx, bookingId, new Date(now - CONFIRM_WITHIN)))) {
    const booking = { id: bookingId, userId, lockerId: locker.id };
    const mail = { userId, aboutId: bookingId, now };
    const details = { amount: { amountCents, currency } };
    await logEvent(tx, { kind: 'booked', booking, actorId: userId, details, now });
    await queueMail(tx, { ...mail, kind: 'receipt' });
    if (!locker.inService) await queueMail(tx, { ...mail, kind: 'locker_closed' });
  } else {
    await releaseHold(step);
    const refund = { id: randomUUID(), paymentId, amountCents, reason: 'not_booked' };
    await insertRefund(tx, { ...refund, status: 'pending', now });
  }
  return savePaymentOutcome(tx, paymentId, { status: 'paid', amountCents });
}

async function releaseHold({ tx, payment, locker }) {
  if (!payment.bookingId) return;
  await deleteHold(tx, payment.bookingId);
  await publish(tx, 'changed', { lockerId: locker.id });
}

export function refreshPayment(context, payment) {
  if (payment.status !== 'pending') return payment;
  return askGateway(context, payment, (terms) => context.gateway.lookUp(terms));
}

/** The booking, or word that the payment is still pending, or why there is no booking. */
export function answerForPayment({ db }, { id, status, bookingId, actionUrl }) {
  if (status === 'declined') throw new Refusal('card_declined');
  if (status === 'closed') throw new Refusal('payment_failed');
  if (!bookingId) throw new Refusal('payment_unconfirmed');
  return status === 'paid' ? bookingById(db, bookingId) : { status, paymentId: id, actionUrl };
}

async function ownPayment({ db }, id, caller) {
  const payment = await paymentById(db, id);
  return orNotFound(payment?.userId === caller.id && payment);
}

export async function showPayment(context, { id }, caller) {
  const payment = await ownPayment(context, id, caller);
  return answerForPayment(context, await refreshPayment(context, payment));
}

/** The bank's redirect is only a hint to look: nothing in its query is read. */
export async function returnFromBank(context, { id }) {
  await refreshPayment(context, orNotFound(await paymentById(context.db, id)));
}

// Looking the payment up would miss a charge in flight. The slot is freed even if the gateway
// stays silent, and a charge that turns up later is refunded.
function recoverPayment(context, payment) {
  if (payment.status !== 'pending') return payment;
  const cancel = (terms) => context.gateway.cancel(terms);
  return askGateway(context, payment, cancel, { giveUpHold: true });
}

export async function abandonPayment(context, { id }, caller) {
  const payment = await ownPayment(context, id, caller);
  return answerForPayment(context, await recoverPayment(context, payment));
}

export async function recoverOverduePayments(context) {
  const now = context.clock.now();
  const overdue = await claimOverduePayments(context.db, now, new Date(+now + RECOVER_AGAIN_AFTER));
  await Promise.all(overdue.map((payment) => recoverPayment(context, payment)));
}
