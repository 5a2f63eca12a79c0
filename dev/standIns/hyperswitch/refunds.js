import { z } from 'zod';

import { orMissing, PeerRefusal, readBody } from './refusal.js';

const MAX_REFUNDS = 10;

const refundSchema = z.strictObject({
  refund_id: z.string().max(64),
  payment_id: z.string(),
  amount: z.int().positive(),
});

export const REFUND_ROUTES = {
  'post /refunds'(peer, { body }) {
    const request = readBody(refundSchema, body);
    const payment = orMissing(peer.payments.get(request.payment_id));
    const earlier = [...peer.refunds.values()].filter(
      (refund) => refund.payment_id === request.payment_id,
    );
    const refunded = earlier
      .filter((refund) => refund.status !== 'failed')
      .reduce((sum, refund) => sum + refund.amount, 0);

    if (payment.status !== 'succeeded') throw new PeerRefusal(400, 'IR_14');
    if (refunded + request.amount > payment.amount) throw new PeerRefusal(400, 'IR_13');
    if (earlier.length > MAX_REFUNDS) throw new PeerRefusal(400, 'IR_12');
    if (!payment.payment_method_type) throw new PeerRefusal(400, 'IR_04');
    if (peer.refunds.has(request.refund_id)) throw new PeerRefusal(400, 'HE_01');

    peer.refunds.set(request.refund_id, { ...request, status: peer.refundStatus });
    return peer.refunds.get(request.refund_id);
  },

  'get /refunds/:id': (peer, { id }) => orMissing(peer.refunds.get(id)),
};
