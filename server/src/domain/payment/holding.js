import { cardExpiryRefusal, cardScheme, rentalPrice } from '@paddlehatch/rules';
import { addMinutes } from 'date-fns/addMinutes';
import { subHours } from 'date-fns/subHours';

import { lockLocker } from '../../models/lockerLocks.js';
import { countDeclines, insertPayment } from '../../models/payments.js';
import { Refusal, throwIfRefused } from '../../utils/Refusal.js';
import { createHold } from '../booking/lifecycle.js';
import { loadOffer, slotRefusal } from '../slots.js';
import { slotStartingNow, timetable } from '../timetable.js';

const HOLD_DURATION_MINUTES = 2;
// Keeps the checkout from being used to try out stolen cards.
const DECLINES_PER_HOUR = 10;

/** Holds the ordered slot, and returns its pending payment. The renter's row is locked. */
export async function holdSlot(tx, { order, renter, now }) {
  await requireMayBook(tx, { renter, now });
  throwIfRefused(cardExpiryRefusal(order.card, now));

  await lockLocker(tx, order.lockerId);
  const offer = await loadOffer(tx, { lockerId: order.lockerId, userId: renter.id });
  const { beach } = offer;
  const slot = findOrderedSlot({ order, beach, now });
  throwIfRefused(slotRefusal(slot, offer));

  const price = rentalPrice(beach, order.hours);
  const isSamePrice =
    order.priceCents === price.amountCents && (order.currency ?? price.currency) === price.currency;
  if (!isSamePrice) throw new Refusal('price_changed', { price });

  const bookingId = await createHold(tx, {
    ...order,
    userId: renter.id,
    slot,
    currency: price.currency,
  });
  const { number } = order.card;
  const payment = await insertPayment(tx, {
    ...price,
    id: order.requestId,
    userId: renter.id,
    bookingId,
    beachId: beach.id,
    card: { brand: cardScheme(number).niceType, last4: number.slice(-4) },
    now,
    dueAt: addMinutes(now, HOLD_DURATION_MINUTES),
  });
  if (!payment) throw new Refusal('request_id_used');
  return payment;
}

async function requireMayBook(tx, { renter, now }) {
  if (!renter.registered) throw new Refusal('not_registered');
  if (!renter.termsCurrent) throw new Refusal('terms_outdated');
  const declines = await countDeclines(tx, { userId: renter.id, since: subHours(now, 1) });
  if (declines >= DECLINES_PER_HOUR) throw new Refusal('too_many_requests', { minutes: 60 });
}

function findOrderedSlot({ order, beach, now }) {
  const { startAt, hours } = order;
  if (startAt === null) return slotStartingNow({ beach, hours, now });

  const start = Date.parse(startAt);
  for (const day of timetable({ beach, hours, now })) {
    const slot = day.slots.find((offered) => offered.start === start);
    if (slot) return slot;
  }
  throw new Refusal('slot_not_offered');
}
