import { queueMail } from '../models/mails.js';
import { publishMessage } from '../models/messages.js';
import { claimDueRefunds, markRefundPaid, markRefundTryFailed } from '../models/refunds.js';

export async function payDueRefunds(context) {
  const refunds = await claimDueRefunds(context.db, context.clock.now());
  const logFailure = (err) => context.logger.warn({ err }, 'refund not paid yet');
  await Promise.all(refunds.map((refund) => payRefund(context, refund).catch(logFailure)));
}

async function payRefund({ db, gateway, clock }, refund) {
  const { id: refundId, gatewayId, paymentId, amountCents, userId, bookingId } = refund;
  const outcome = await gateway.refund({ refundId: gatewayId, paymentId, amountCents });

  if (outcome === 'failed') await markRefundTryFailed(db, { refundId, gatewayId });
  if (outcome !== 'succeeded') return;

  await db.transaction(async (tx) => {
    if (!(await markRefundPaid(tx, refundId))) return;
    await queueMail(tx, { userId, kind: 'refund', aboutId: refundId, now: clock.now() });
    await publishMessage(tx, 'changed', { userId, bookingId });
  });
}
