import { randomUUID } from 'node:crypto';

import { addMinutes } from 'date-fns/addMinutes';

import { queueMail } from '../../models/mails.js';
import {
  lockPayment,
  markBankCheckStarted,
  markPaymentPaid,
  markPaymentUnpaid,
} from '../../models/payments.js';
import { insertRefund } from '../../models/refunds.js';
import { saveCard } from '../../models/savedCards.js';
import { cardView } from '../../views/payment.js';
import { canReserveHold, releaseHold, reserveHold } from '../booking/lifecycle.js';
import { lockHold } from '../booking/withBooking.js';
import { recordAndPublish } from '../events.js';

const BANK_CHECK_MINUTES = 10;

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

/** Whether the payment would still buy what it was for. Only then is its money taken. */
export async function doesHoldStand(db, { payment, now }) {
  return canReserveHold(db, { bookingId: payment.bookingId, now });
}

function leaveAsItIs({ payment }) {
  return payment;
}

function waitForBankCheck({ tx, payment, outcome, now }) {
  const dueAt = addMinutes(now, BANK_CHECK_MINUTES);
  return markBankCheckStarted(tx, { paymentId: payment.id, actionUrl: outcome.actionUrl, dueAt });
}

async function settleAsUnpaid({ tx, payment, locker, outcome }) {
  const { id: paymentId, bookingId } = payment;
  if (bookingId) await releaseHold(tx, { bookingId, lockerId: locker.id });
  return markPaymentUnpaid(tx, { paymentId, status: isOver(outcome) ? outcome.status : 'pending' });
}

/** Money that was taken buys the held slot, or goes straight back. */
async function settleAsPaid({ tx, payment, locker, outcome, now }) {
  const { id: paymentId, bookingId } = payment;
  const { amountCents } = outcome;

  const isRightAmount = amountCents === payment.amountCents;
  const isBooked = isRightAmount && (await reserveHold(tx, { bookingId, now }));
  if (isBooked) {
    await announceBooking(tx, { payment, locker, now });
  } else {
    if (bookingId) await releaseHold(tx, { bookingId, lockerId: locker.id });
    await insertRefund(tx, {
      id: randomUUID(),
      paymentId,
      amountCents,
      reason: 'not_booked',
      status: 'pending',
      now,
    });
  }
  return markPaymentPaid(tx, { paymentId, amountCents });
}

async function announceBooking(tx, { payment, locker, now }) {
  const { bookingId, userId, amountCents, currency } = payment;
  const details = { amount: { amountCents, currency } };
  await recordAndPublish(tx, {
    kind: 'booked',
    details,
    bookingId,
    lockerId: locker.id,
    userId,
    actorId: userId,
    now,
  });

  await queueMail(tx, { kind: 'receipt', userId, aboutId: bookingId, now });
  if (!locker.inService) {
    await queueMail(tx, { kind: 'locker_closed', userId, aboutId: bookingId, now });
  }
}
