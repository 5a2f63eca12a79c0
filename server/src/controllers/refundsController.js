import { withBooking } from '../domain/booking/withBooking.js';
import { recordRefundDecision } from '../domain/refunds.js';
import { publishMessage } from '../models/messages.js';
import { findRefund, markRefundDue } from '../models/refunds.js';
import { orNotFound } from '../utils/Refusal.js';

export async function decideRefund(req, res) {
  const { id: refundId, approved } = req.input;
  const { payment } = orNotFound(await findRefund(req.context.db, refundId));
  await withBooking(req.context, { bookingId: payment.bookingId, actorId: req.user.id }, (scope) =>
    recordRefundDecision(scope, { refundId, approved }),
  );
  res.status(204).end();
}

export async function retryRefund(req, res) {
  const { db, clock } = req.context;
  const { id: refundId } = orNotFound(await findRefund(db, req.input.id));
  await markRefundDue(db, { refundId, now: clock.now() });
  await publishMessage(db, 'changed');
  res.status(204).end();
}
