import { cardExpiryRefusal, cardScheme, isCurrencySupported } from '@paddlehatch/rules';
import { addMinutes } from 'date-fns/addMinutes';
import { subHours } from 'date-fns/subHours';

import { insertAbandonedRequest } from '../../models/abandonedRequests.js';
import { findPayment, findPaymentStanding, insertPayment } from '../../models/payments.js';
import { findSavedCard } from '../../models/savedCards.js';
import { orNotFound, Refusal, throwIfRefused } from '../../utils/Refusal.js';
import { lockRenter } from '../accounts.js';

const HOLD_DURATION_MINUTES = 2;
// Keeps the checkout from being used to try out stolen cards.
const DECLINES_PER_HOUR = 10;

/**
 * Holds what is ordered, and adds its pending payment. Returns `{payment, renter, card}`, or else
 * the `repeated` or `pending` payment that stands in its place.
 */
export async function placeOrder(tx, { order, userId, purchase, clock }) {
  const renter = await lockRenter(tx, userId);
  const now = clock.now();
  const { requestId } = order;
  const { repeated, pending, declines, isAbandoned } = await findPaymentStanding(tx, {
    userId,
    requestId,
    declinesSince: subHours(now, 1),
  });
  if (repeated) return { repeated };
  if (isAbandoned) throw new Refusal('payment_failed');
  if (pending) return { pending };

  if (!renter.registered) throw new Refusal('not_registered');
  if (renter.blocked) throw new Refusal('renter_blocked');
  if (declines >= DECLINES_PER_HOUR) throw new Refusal('too_many_requests', { minutes: 60 });
  const card = await cardOfOrder(tx, { order, userId });
  throwIfRefused(cardExpiryRefusal(card, now));

  const { price, ...held } = await purchase.hold(tx, { order, renter, now });
  requirePriceAsShown({ order, price });

  const isToRemember = order.rememberCard && !order.savedCard;
  const payment = await insertPayment(tx, {
    ...price,
    ...held,
    id: requestId,
    userId,
    card,
    cardExpiry: isToRemember ? { expMonth: card.expMonth, expYear: card.expYear } : null,
    now,
    dueAt: addMinutes(now, HOLD_DURATION_MINUTES),
  });
  if (!payment) throw new Refusal('request_id_used');
  return { payment, renter, card };
}

async function cardOfOrder(tx, { order, userId }) {
  if (order.savedCard) {
    return orNotFound(await findSavedCard(tx, { cardId: order.savedCard.id, userId }));
  }
  const { number, expMonth, expYear } = order.card;
  return {
    brand: cardScheme(number)?.niceType ?? 'Card',
    last4: number.slice(-4),
    expMonth,
    expYear,
  };
}

function requirePriceAsShown({ order, price }) {
  if (!isCurrencySupported(price.currency)) throw new Refusal('currency_unsupported');
  const isSameCurrency = (order.currency ?? price.currency) === price.currency;
  if (order.priceCents !== price.amountCents || !isSameCurrency) {
    throw new Refusal('price_changed', { price });
  }
}

/** Returns the renter's payment of this id. If there is none, no order can use the id any more. */
export async function findOrAbandonRequest(tx, { requestId, userId, now }) {
  await lockRenter(tx, userId);
  const payment = await findPayment(tx, requestId);
  if (payment?.userId === userId) return payment;
  await insertAbandonedRequest(tx, { userId, requestId, now });
  return null;
}
