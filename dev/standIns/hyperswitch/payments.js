import { z } from 'zod';

import { TEST_CARDS } from '../paymentGateway.js';
import { redeemCardToken, vaultCard } from './customers.js';
import { orMissing, PeerRefusal, readBody } from './refusal.js';

const createSchema = z.strictObject({
  payment_id: z.string().regex(/^[\w-]{1,64}$/),
  amount: z.int().positive(),
  currency: z.string().regex(/^[A-Z]{3}$/),
  confirm: z.literal(false),
  capture_method: z.enum(['automatic', 'manual']),
  authentication_type: z.enum(['three_ds', 'no_three_ds']),
  description: z.string().max(255).optional(),
  email: z.string().includes('@').optional(),
  return_url: z.url().optional(),
  customer_id: z.string().max(64).optional(),
  setup_future_usage: z.literal('on_session').optional(),
});

const ipAddress = z.union([z.ipv4(), z.ipv6()]);
const cardFields = { card_holder_name: z.string(), card_cvc: z.string().regex(/^\d{3,4}$/) };

const confirmSchema = z.strictObject({
  payment_method: z.literal('card'),
  payment_method_type: z.enum(['credit', 'debit']).optional(),
  payment_token: z.string().optional(),
  payment_method_data: z.union([
    z.strictObject({ card_token: z.object(cardFields) }),
    z.strictObject({
      card: z.object({
        ...cardFields,
        card_number: z.string(),
        card_exp_month: z.string(),
        card_exp_year: z.string(),
      }),
    }),
  ]),
  customer_acceptance: z
    .strictObject({
      acceptance_type: z.literal('online'),
      accepted_at: z.iso.datetime(),
      online: z.strictObject({ ip_address: ipAddress, user_agent: z.string() }),
    })
    .optional(),
  // As Adyen and Worldpay need it.
  browser_info: z.object({
    accept_header: z.string(),
    language: z.string(),
    user_agent: z.string(),
    ip_address: ipAddress,
    screen_height: z.int(),
    screen_width: z.int(),
    color_depth: z.int(),
    time_zone: z.int(),
    java_enabled: z.boolean(),
    java_script_enabled: z.boolean(),
  }),
});

function findPeerPayment(peer, { id, statuses }) {
  const payment = orMissing(peer.payments.get(id));
  if (!statuses.includes(payment.status)) throw new PeerRefusal(400, 'IR_16');
  return payment;
}

function authorize(peer, payment) {
  const isAutomatic = payment.capture_method === 'automatic';
  if (isAutomatic) peer.takenIds.add(payment.payment_id);
  // A cancel during 3-D Secure never reached the processor, yet the payment goes on reading so.
  if (payment.status === 'cancelled') return;

  payment.status = isAutomatic ? 'succeeded' : 'requires_capture';
  const number = peer.cardsToSave.get(payment.payment_id);
  if (number && peer.hasVault) {
    payment.payment_method_id = vaultCard(peer, { customerId: payment.customer_id, number });
  }
}

function decline(payment) {
  Object.assign(payment, { status: 'failed', error_code: 'DC_08' });
}

export function finishBankCheck(peer, { paymentId, isApproved }) {
  const payment = peer.payments.get(paymentId);
  if (isApproved) authorize(peer, payment);
  else if (payment.status !== 'cancelled') decline(payment);
}

function confirmPayment(peer, { id, body }) {
  const request = readBody(confirmSchema, body);
  const payment = findPeerPayment(peer, { id, statuses: ['requires_payment_method'] });
  // As Mollie and Cybersource need them.
  if (!payment.description || !payment.email) throw new PeerRefusal(400, 'IR_04');

  const number =
    request.payment_method_data.card?.card_number ??
    redeemCardToken(peer, { token: request.payment_token, customerId: payment.customer_id });
  payment.payment_method_type = request.payment_method_type;
  if (payment.setup_future_usage && request.customer_acceptance) peer.cardsToSave.set(id, number);

  if (number === TEST_CARDS.declined) {
    decline(payment);
  } else if (number === TEST_CARDS.bankCheck) {
    payment.status = 'requires_customer_action';
    payment.next_action = peer.nextAction ?? {
      type: 'redirect_to_url',
      redirect_to_url: `https://bank.example/${id}`,
    };
  } else {
    authorize(peer, payment);
  }
  return payment;
}

export const PAYMENT_ROUTES = {
  'post /payments'(peer, { body }) {
    const request = readBody(createSchema, body);
    if (peer.payments.has(request.payment_id)) throw new PeerRefusal(400, 'HE_01');
    if (request.setup_future_usage && !request.customer_id) throw new PeerRefusal(400, 'IR_04');
    peer.payments.set(request.payment_id, { ...request, status: 'requires_payment_method' });
    return peer.payments.get(request.payment_id);
  },

  'get /payments/:id': (peer, { id }) => orMissing(peer.payments.get(id)),
  'post /payments/:id/confirm': confirmPayment,

  'post /payments/:id/capture'(peer, { id }) {
    const payment = findPeerPayment(peer, { id, statuses: ['requires_capture'] });
    peer.takenIds.add(id);
    return Object.assign(payment, { status: 'succeeded', amount_received: payment.amount });
  },

  'post /payments/:id/cancel'(peer, { id }) {
    const statuses = ['requires_payment_method', 'requires_customer_action', 'requires_capture'];
    return Object.assign(findPeerPayment(peer, { id, statuses }), { status: 'cancelled' });
  },
};
