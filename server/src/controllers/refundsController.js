import { withBooking } from '../domain/booking/withBooking.js';
import { recordRefundDecision } from '../domain/refunds.js';
import { findRefund } from '../models/refunds.js';
import { orNotFound } from '../utils/Refusal.js';

export async function decideRefund(req, res) {
  const { id: refundId, approved } = req.input;
  const { payment } = orNotFound(await findRefund(req.context.db, refundId));
  await withBooking(req.context, { bookingId: payment.bookingId, actorId: req.user.id }, (scope) =>
    recordRefundDecision(scope, { refundId, approved }),
  );
  res.status(204).end();
}
