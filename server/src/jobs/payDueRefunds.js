import { recordAndPublish } from '../domain/events.js';
import { queueMail } from '../models/mails.js';
import {
  claimDueRefunds,
  markRefundDelayed,
  markRefundPaid,
  markRefundTryFailed,
} from '../models/refunds.js';
import { forAllRows } from './forEachRow.js';

// The gateway refuses a payment's refunds for good after ten, failed ones included.
const AUTOMATIC_TRIES = 3;

export async function payDueRefunds(context) {
  const refunds = await claimDueRefunds(context.db, context.clock.now());
  await forAllRows(context, refunds, (refund) => payRefund(context, refund));
}

async function payRefund({ db, gateway, clock, logger }, refund) {
  const { id: refundId, gatewayId, paymentId, amountCents, userId, bookingId } = refund;
  const { status, code } = await gateway
    .refund({ refundId: gatewayId, paymentId, amountCents })
    .catch((error) => ({ status: 'unknown', code: error.code }));

  if (status === 'succeeded') {
    await db.transaction(async (tx) => {
      const now = clock.now();
      if (!(await markRefundPaid(tx, { refundId, now }))) return;
      await queueMail(tx, { userId, kind: 'refund', aboutId: refundId, now });
      await recordAndPublish(tx, { kind: 'refund_paid', userId, bookingId, now });
    });
    return;
  }

  logger.warn({ refundId, status, code }, 'refund not paid yet');
  if (status === 'failed') {
    const dueAt = refund.failures + 1 < AUTOMATIC_TRIES ? refund.dueAt : null;
    await markRefundTryFailed(db, { refundId, gatewayId, code, dueAt });
  } else {
    await markRefundDelayed(db, {
      refundId,
      problem: status === 'pending' ? 'waiting' : 'unreachable',
      code,
    });
  }
}
