import { randomUUID } from 'node:crypto';

import { addMinutes } from 'date-fns/addMinutes';

import {
  lockPayment,
  markBankCheckStarted,
  markPaymentPaid,
  markPaymentUnpaid,
} from '../../models/payments.js';
import { insertRefund } from '../../models/refunds.js';
import { saveCard } from '../../models/savedCards.js';
import { cardView } from '../../views/payment.js';
import { lockHold } from '../booking/withBooking.js';
import { slotPurchase } from './slotPurchase.js';
import { timePurchase } from './timePurchase.js';

const BANK_CHECK_MINUTES = 10;

/**
 * What a payment buys: a slot, or added time.
 *
 * @typedef {object} Purchase
 * @property {Function} hold Keeps what is ordered. Returns its `price`, and its payment's columns.
 * @property {Function} isStillHeld Only while it is, is the money taken.
 * @property {Function} confirm Hands it over. Returns false if it is no longer held.
 * @property {Function} release
 */

export function purchaseOf(payment) {
  return payment.addedMinutes ? timePurchase : slotPurchase;
}

const isOver = (outcome) => ['declined', 'closed'].includes(outcome.status);

/** What to do with a payment, given what the gateway now says of it. */
function chooseSettlement({ payment, outcome, giveUpHold }) {
  // Money that turns up is never ignored, even on a payment that we had given up.
  if (outcome.status === 'paid' && payment.status !== 'paid') return settleAsPaid;
  if (payment.status !== 'pending') return leaveAsItIs;
  if (isOver(outcome) || giveUpHold) return settleAsUnpaid;
  return outcome.actionUrl && !payment.actionUrl ? waitForBankCheck : leaveAsItIs;
}

/**
 * The one place where a payment changes: for the request, 3-D Secure and recovery alike.
 * Returns the payment as it then stands.
 */
export async function settlePayment(tx, { paymentId, bookingId, outcome, giveUpHold, now }) {
  const locker = await lockHold(tx, bookingId);
  const payment = await lockPayment(tx, paymentId);
  if (outcome.savedCardId && payment.status === 'pending') {
    await rememberCard(tx, { payment, outcome, now });
  }
  const settle = chooseSettlement({ payment, outcome, giveUpHold });
  return settle({ tx, payment, locker, outcome, now });
}

async function rememberCard(tx, { payment, outcome, now }) {
  if (!payment.cardExpiry) return;
  await saveCard(tx, {
    ...cardView(payment),
    ...payment.cardExpiry,
    userId: payment.userId,
    gatewayId: outcome.savedCardId,
    now,
  });
}

function leaveAsItIs({ payment }) {
  return payment;
}

function waitForBankCheck({ tx, payment, outcome, now }) {
  const dueAt = addMinutes(now, BANK_CHECK_MINUTES);
  return markBankCheckStarted(tx, { paymentId: payment.id, actionUrl: outcome.actionUrl, dueAt });
}

async function settleAsUnpaid({ tx, payment, locker, outcome }) {
  if (payment.bookingId) await purchaseOf(payment).release(tx, { payment, locker });
  return markPaymentUnpaid(tx, {
    paymentId: payment.id,
    status: isOver(outcome) ? outcome.status : 'pending',
  });
}

/** Money that was taken buys what is held, or goes straight back. */
async function settleAsPaid({ tx, payment, locker, outcome, now }) {
  const { id: paymentId } = payment;
  const { amountCents } = outcome;
  const purchase = purchaseOf(payment);

  const isRightAmount = amountCents === payment.amountCents;
  const isBought = isRightAmount && (await purchase.confirm(tx, { payment, locker, now }));
  if (!isBought) {
    if (payment.bookingId) await purchase.release(tx, { payment, locker });
    await insertRefund(tx, {
      id: randomUUID(),
      paymentId,
      amountCents,
      reason: 'not_booked',
      status: 'pending',
      now,
    });
  }
  return markPaymentPaid(tx, { paymentId, amountCents, now });
}
