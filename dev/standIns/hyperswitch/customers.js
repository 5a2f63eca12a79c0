import { randomUUID } from 'node:crypto';

import { MINUTE } from '@paddlehatch/rules';
import { z } from 'zod';

import { orMissing, PeerRefusal, readBody } from './refusal.js';

const TOKEN_LIFE_MS = 15 * MINUTE;

const cardsOf = (peer, customerId) =>
  [...peer.cards.values()].filter((card) => card.customerId === customerId);

/** Returns the card's id. The same card keeps the same one. */
export function vaultCard(peer, { customerId, number }) {
  const id =
    cardsOf(peer, customerId).find((card) => card.number === number)?.id ?? `pm_${randomUUID()}`;
  peer.cards.set(id, { id, customerId, number });
  return id;
}

/** Returns the card's number. */
export function redeemCardToken(peer, { token, customerId }) {
  const issued = peer.cardTokens.get(token);
  if (issued?.card.customerId !== customerId || Date.now() > issued.expiresAt) {
    throw new PeerRefusal(422, 'IR_29');
  }
  return issued.card.number;
}

function issueToken(peer, card) {
  const token = `token_${randomUUID()}`;
  peer.cardTokens.set(token, { card, expiresAt: Date.now() + TOKEN_LIFE_MS });
  return token;
}

export const CUSTOMER_ROUTES = {
  'post /customers'(peer, { body }) {
    const customer = readBody(z.object({ customer_id: z.string().max(64) }), body);
    if (peer.customers.has(customer.customer_id)) throw new PeerRefusal(400, 'IR_12');
    peer.customers.set(customer.customer_id, customer);
    return customer;
  },

  'delete /customers/:id'(peer, { id }) {
    const customer = orMissing(peer.customers.get(id));
    if (customer.isDeleted) throw new PeerRefusal(400, 'IR_11');
    customer.isDeleted = true;
    for (const card of cardsOf(peer, id)) peer.cards.delete(card.id);
    return { customer_id: id, customer_deleted: true, payment_methods_deleted: true };
  },

  'get /customers/:id/payment_methods'(peer, { id }) {
    orMissing(peer.customers.get(id));
    const cards = cardsOf(peer, id).map((card) => ({
      payment_method_id: card.id,
      payment_token: issueToken(peer, card),
    }));
    return { customer_payment_methods: cards };
  },

  'delete /payment_methods/:id'(peer, { id }) {
    orMissing(peer.cards.get(id));
    peer.cards.delete(id);
    return { payment_method_id: id, deleted: true };
  },
};
