import { once } from 'node:events';

import express from 'express';

import { TEST_CARDS } from './paymentGateway.js';

const STATUS_BY_CARD = {
  [TEST_CARDS.declined]: 'failed',
  [TEST_CARDS.bankCheck]: 'requires_customer_action',
};
const CONFIRM_FIELDS = ['payment_method', 'payment_method_data'];

/** Answers over HTTP as Hyperswitch's v1 API is documented to. It is no Hyperswitch. */
export async function startHyperswitchPeer() {
  const peer = {
    apiKey: 'key-for-tests',
    payments: new Map(),
    refunds: new Map(),
    requests: [],
    refundStatus: 'succeeded',
    /** Requests whose path matches take effect, and are never answered. */
    silentOn: null,
    /** Replace it with something that waits, to hold a request up before it takes effect. */
    beforeRequest() {},
  };
  const { payments, refunds } = peer;
  const refusal = (status, code) => ({
    refusedWith: status,
    error: { type: 'invalid_request', code },
  });
  const missing = refusal(404, 'HE_02');
  const api = express().use(express.json());

  function route(method, path, handle) {
    api[method](path, async (request, response) => {
      await peer.beforeRequest(request);
      const { params, body, query } = request;
      peer.requests.push({ method, path, body, query });
      const isKnown = request.get('api-key') === peer.apiKey;
      const { refusedWith, ...answer } = isKnown ? handle(params.id, body) : refusal(401, 'IR_01');
      if (!peer.silentOn?.test(request.path)) response.status(refusedWith ?? 200).json(answer);
    });
  }

  route('post', '/payments', (_id, body) => {
    if (payments.has(body.payment_id)) return refusal(400, 'HE_01');
    payments.set(body.payment_id, { ...body, status: 'requires_payment_method' });
    return payments.get(body.payment_id);
  });
  route('get', '/payments/:id', (id) => payments.get(id) ?? missing);
  route('post', '/payments/:id/confirm', (id, body) => {
    const payment = payments.get(id);
    if (!payment) return missing;
    if (Object.keys(body).some((key) => !CONFIRM_FIELDS.includes(key))) {
      return refusal(400, 'IR_06');
    }
    if (payment.status !== 'requires_payment_method') return refusal(400, 'IR_16');
    payment.status = STATUS_BY_CARD[body.payment_method_data.card.card_number] ?? 'succeeded';
    payment.next_action = {
      type: 'redirect_to_url',
      redirect_to_url: `https://bank.example/${id}`,
    };
    return payment;
  });
  route('post', '/payments/:id/cancel', (id) => {
    const payment = payments.get(id);
    if (!payment) return missing;
    if (!payment.status.startsWith('requires_')) return refusal(400, 'IR_16');
    return Object.assign(payment, { status: 'cancelled' });
  });
  route('post', '/refunds', (_id, body) => {
    const refunded = [...refunds.values()]
      .filter((refund) => refund.payment_id === body.payment_id && refund.status !== 'failed')
      .reduce((sum, refund) => sum + refund.amount, 0);
    if (refunded + body.amount > payments.get(body.payment_id).amount) return refusal(400, 'IR_13');
    if (refunds.has(body.refund_id)) return refusal(400, 'HE_01');
    refunds.set(body.refund_id, { ...body, status: peer.refundStatus });
    return refunds.get(body.refund_id);
  });
  route('get', '/refunds/:id', (id) => refunds.get(id) ?? missing);

  const server = api.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return Object.assign(peer, {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  });
}
