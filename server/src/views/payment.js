import { beachTime } from '../utils/beachTime.js';

export function cardView(payment) {
  return { brand: payment.cardBrand, last4: payment.cardLast4 };
}

export function savedCardView({ id, brand, last4, expMonth, expYear }) {
  return { id, brand, last4, expMonth, expYear };
}

export function refundView({ id, groupId, paymentId, amountCents, reason, status, dueAt }) {
  const needsRetry = status === 'pending' && dueAt === null;
  return { id, groupId, paymentId, amountCents, reason, status, needsRetry };
}

export function paidView(row) {
  const { id, amountCents, currency, addedMinutes } = row;
  return { id, amountCents, currency, addedMinutes, card: cardView(row) };
}

export function paymentView(row) {
  return {
    ...paidView(row),
    bookingId: row.bookingId,
    createdAt: beachTime(row.createdAt, row.timeZone),
    beachName: row.beachName,
    lockerName: row.lockerName,
    startAt: beachTime(row.startAt, row.timeZone),
    endAt: beachTime(row.endAt, row.timeZone),
    refunds: row.refunds.map(refundView),
  };
}

export function pendingPaymentView(row) {
  const { amountCents, currency, addedMinutes, beachName, lockerName, startAt, endAt } =
    paymentView(row);
  return {
    status: 'pending',
    paymentId: row.id,
    actionUrl: row.actionUrl,
    purchase: { amountCents, currency, addedMinutes, beachName, lockerName, startAt, endAt },
  };
}
