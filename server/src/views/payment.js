import { beachTime } from '../utils/beachTime.js';

export function cardView(payment) {
  return { brand: payment.cardBrand, last4: payment.cardLast4 };
}

export function refundView({ id, amountCents, reason, status }) {
  return { id, amountCents, reason, status };
}

export function paymentView(row) {
  return {
    id: row.id,
    bookingId: row.bookingId,
    amountCents: row.amountCents,
    currency: row.currency,
    createdAt: beachTime(row.createdAt, row.timeZone),
    beachName: row.beachName,
    card: cardView(row),
    refunds: row.refunds.map(refundView),
  };
}

export function pendingPaymentView(row) {
  return { status: 'pending', paymentId: row.id, actionUrl: row.actionUrl };
}
