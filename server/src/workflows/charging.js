import { lockRenter } from '../domain/accounts.js';
import { loadBooking } from '../domain/booking/withBooking.js';
import { holdSlot } from '../domain/payment/holding.js';
import { settlePayment } from '../domain/payment/settling.js';
import { findPayment } from '../models/payments.js';
import { Refusal } from '../utils/Refusal.js';
import { pendingPaymentView } from '../views/payment.js';

/** Waits for the gateway's answer about the payment, and settles on it. */
async function settleOnAnswer({ db, clock, logger }, { payment, answer, giveUpHold = false }) {
  const { id: paymentId, bookingId } = payment;
  let outcome;
  try {
    outcome = await answer;
  } catch (cause) {
    outcome = { status: 'pending', cause };
  }
  if (outcome.cause) logger.warn({ err: outcome.cause, paymentId }, 'gateway call failed');

  return db.transaction((tx) =>
    settlePayment(tx, { paymentId, bookingId, outcome, giveUpHold, now: clock.now() }),
  );
}

function forGateway({ id, amountCents, currency }) {
  return { paymentId: id, amountCents, currency };
}

/** Hold, charge, settle. A repeat of the order only asks what became of the first. */
export async function payForOrder(context, { order, userId }) {
  const { db, clock, gateway, publicUrl } = context;
  const { renter, payment, isRepeat } = await db.transaction(async (tx) => {
    const renter = await lockRenter(tx, userId);
    const earlier = await findPayment(tx, order.requestId);
    if (earlier?.userId === userId) return { payment: earlier, isRepeat: true };
    return { renter, payment: await holdSlot(tx, { order, renter, now: clock.now() }) };
  });
  if (isRepeat) return refreshPayment(context, payment);

  const answer = gateway.charge({
    ...forGateway(payment),
    card: { ...order.card, holder: renter.name },
    returnUrl: `${publicUrl}/payments/${payment.id}/return`,
  });
  return settleOnAnswer(context, { payment, answer });
}

export async function refreshPayment(context, payment) {
  if (payment.status !== 'pending') return payment;
  return settleOnAnswer(context, { payment, answer: context.gateway.lookUp(forGateway(payment)) });
}

/**
 * Looking the payment up would miss a charge in flight, so it is cancelled. The slot is freed
 * even if the gateway stays silent, and a charge that turns up later is refunded.
 */
export async function giveUpPayment(context, payment) {
  if (payment.status !== 'pending') return payment;
  const answer = context.gateway.cancel(forGateway(payment));
  return settleOnAnswer(context, { payment, answer, giveUpHold: true });
}

/** The reply's `{status, body}`: the booking, or the pending payment. Refuses if there is neither. */
export async function replyForPayment(db, payment) {
  if (payment.status === 'declined') throw new Refusal('card_declined');
  if (payment.status === 'closed') throw new Refusal('payment_failed');
  if (!payment.bookingId) throw new Refusal('payment_unconfirmed');
  if (payment.status === 'pending') return { status: 202, body: pendingPaymentView(payment) };
  return { status: 200, body: await loadBooking(db, payment.bookingId) };
}
