import { rentalPrice } from '@paddlehatch/rules';

import { lockLocker } from '../../models/lockerLocks.js';
import { Refusal, throwIfRefused } from '../../utils/Refusal.js';
import { createHold } from '../booking/lifecycle.js';
import { loadOffer, slotRefusal } from '../slots.js';
import { slotStartingNow, timetable } from '../timetable.js';

/** Holds the ordered slot. Returns its `price`, and what its payment is for. */
export async function holdSlot(tx, { order, renter, now }) {
  if (!renter.termsCurrent) throw new Refusal('terms_outdated');

  await lockLocker(tx, order.lockerId);
  const offer = await loadOffer(tx, { lockerId: order.lockerId, userId: renter.id });
  const { beach } = offer;
  const slot = findOrderedSlot({ order, beach, now });
  throwIfRefused(slotRefusal(slot, offer));

  const price = rentalPrice(beach, order.hours);
  const bookingId = await createHold(tx, {
    ...order,
    userId: renter.id,
    slot,
    priceCents: price.amountCents,
    currency: price.currency,
  });
  return { price, bookingId, beachId: beach.id };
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
