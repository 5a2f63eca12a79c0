import { referenceOf } from '@paddlehatch/rules';

import { loadBooking } from '../domain/booking/withBooking.js';
import { placeOrder } from '../domain/payment/ordering.js';
import { purchaseOf, settlePayment } from '../domain/payment/settling.js';
import { findPaymentWithPurchase } from '../models/payments.js';
import { Refusal } from '../utils/Refusal.js';
import { pendingPaymentView } from '../views/payment.js';

function forGateway({ id, amountCents, currency }) {
  return { paymentId: id, amountCents, currency };
}

/** A call that fails has told us nothing, so the payment is still pending. */
async function waitForOutcome({ logger }, { payment, answer }) {
  try {
    const outcome = await answer;
    const { status, code } = outcome;
    if (code) logger.warn({ paymentId: payment.id, status, code }, 'gateway refused');
    return outcome;
  } catch (err) {
    logger.warn({ paymentId: payment.id, err }, 'gateway call failed');
    return { status: 'pending' };
  }
}

/** Waits for the gateway's answer, captures what it has authorized, and settles. */
async function settleOnAnswer(context, { payment, answer, giveUpHold = false }) {
  const { db, gateway, clock } = context;
  let outcome = await waitForOutcome(context, { payment, answer });

  if (outcome.status === 'authorized') {
    const isWanted =
      !giveUpHold && (await purchaseOf(payment).isStillHeld(db, { payment, now: clock.now() }));
    const next = isWanted
      ? gateway.capture(forGateway(payment))
      : gateway.cancel(forGateway(payment));
    const { savedCardId } = outcome;
    outcome = await waitForOutcome(context, { payment, answer: next });
    outcome.savedCardId ??= savedCardId;
  }

  const { id: paymentId, bookingId } = payment;
  return db.transaction((tx) =>
    settlePayment(tx, { paymentId, bookingId, outcome, giveUpHold, now: clock.now() }),
  );
}

/**
 * Hold, charge, settle. A repeat of the order only asks what became of the first. A renter has one
 * pending payment, so an older one is cancelled first, and is returned if that does not close it.
 */
export async function payForOrder(context, { order, userId, browser, purchase }) {
  const { db, clock, gateway, publicUrl } = context;
  const place = () => db.transaction((tx) => placeOrder(tx, { order, userId, purchase, clock }));

  let placed = await place();
  while (placed.pending) {
    const older = await cancelPayment(context, placed.pending);
    if (older.status === 'pending' && !older.bookingId) throw new Refusal('payment_unsettled');
    if (older.status === 'pending' || older.status === 'paid') return older;
    placed = await place();
  }
  if (placed.repeated) return refreshPayment(context, placed.repeated);

  const { payment, renter, card } = placed;
  const answer = gateway.charge({
    ...forGateway(payment),
    description: `Paddlehatch ${referenceOf(payment.id)}`,
    returnUrl: `${publicUrl}/payments/${payment.id}/return`,
    payer: renter,
    browser,
    card: order.card,
    savedCard: order.savedCard && { id: card.gatewayId, cvc: order.savedCard.cvc },
    rememberAt: payment.cardExpiry && clock.now(),
  });
  return settleOnAnswer(context, { payment, answer });
}

export async function refreshPayment(context, payment) {
  if (payment.status !== 'pending') return payment;
  return settleOnAnswer(context, { payment, answer: context.gateway.lookUp(forGateway(payment)) });
}

/**
 * Unlike looking the payment up, this cannot miss a charge in flight. With `giveUpHold`, the slot
 * is freed even if the gateway stays silent, and money that turns up later is refunded.
 */
export async function cancelPayment(context, payment, { giveUpHold = false } = {}) {
  if (payment.status !== 'pending') return payment;
  return settleOnAnswer(context, {
    payment,
    answer: context.gateway.cancel(forGateway(payment)),
    giveUpHold,
  });
}

/** The reply's `{status, body}`: the booking, or the pending payment. Refuses if there is neither. */
export async function replyForPayment(db, payment) {
  if (payment.status === 'declined') throw new Refusal('card_declined');
  if (payment.status === 'closed') throw new Refusal('payment_failed');
  if (!payment.bookingId) throw new Refusal('payment_unconfirmed');
  if (payment.status === 'paid') {
    return { status: 200, body: await loadBooking(db, payment.bookingId) };
  }
  return { status: 202, body: pendingPaymentView(await findPaymentWithPurchase(db, payment.id)) };
}
