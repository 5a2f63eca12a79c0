import { cardExpiryRefusal, cardScheme, HOUR, MINUTE, rentalPrice } from '@paddlehatch/rules';

import { insertHold } from '../models/bookings.js';
import { lockerOffer, lockLocker } from '../models/lockers.js';
import { countDeclines, insertPayment, paymentById } from '../models/payments.js';
import { lockUser } from '../models/users.js';
import { enforce, orNotFound, Refusal } from '../utils/Refusal.js';
import { slotRefusal, slotStartingNow, timetable } from '../utils/slots.js';
import { answerForPayment, askGateway, refreshPayment } from './payments.js';

const HOLD_LIFE = 2 * MINUTE;
// Keeps the checkout from being used to try out stolen cards.
const DECLINES_PER_HOUR = 10;

export async function listSlots({ db, clock }, { id, hours }, caller) {
  const now = clock.now();
  const offer = orNotFound(await lockerOffer(db, id, caller.id));
  const days = timetable(offer.beach, hours, now).map(({ date, slots }) => ({
    date,
    slots: slots.filter((slot) => !slotRefusal(slot, offer)).map((slot) => slot.times),
  }));

  const immediate = slotStartingNow(offer.beach, hours, now);
  const startNowRefusal = slotRefusal(immediate, offer);
  return { days, startNow: startNowRefusal ? null : immediate.times, startNowRefusal };
}

/** Hold, charge, settle. A repeat of the request only asks what became of the first. */
export async function bookAndPay(context, order, caller) {
  const { db, clock, gateway, publicUrl } = context;
  const { payment, renter, isRepeat } = await db.transaction(async (tx) => {
    const renter = await lockUser(tx, caller.id);
    if (!renter) throw new Refusal('signed_out');
    const earlier = await paymentById(tx, order.requestId);
    if (earlier?.userId === renter.id) return { payment: earlier, isRepeat: true };
    return { payment: await holdSlot(tx, { order, renter, now: clock.now() }), renter };
  });
  if (isRepeat) return answerForPayment(context, await refreshPayment(context, payment));

  const card = { ...order.card, holder: renter.name };
  const returnUrl = `${publicUrl}/payments/${payment.id}/return`;
  const charge = (terms) => gateway.charge({ ...terms, card, returnUrl });
  return answerForPayment(context, await askGateway(context, payment, charge));
}

async function holdSlot(tx, { order, renter, now }) {
  await enforceMayBook(tx, renter, now);
  enforce(cardExpiryRefusal(order.card, now));

  await lockLocker(tx, order.lockerId);
  const offer = orNotFound(await lockerOffer(tx, order.lockerId, renter.id));
  const slot = slotOrdered(order, offer.beach, now);
  enforce(slotRefusal(slot, offer));

  const { id: beachId, currency } = offer.beach;
  const price = rentalPrice(offer.beach, order.hours);
  if (order.priceCents !== price.amountCents || (order.currency ?? currency) !== currency) {
    throw new Refusal('price_changed', { price });
  }

  const hold = await insertHold(tx, { ...order, userId: renter.id, slot, currency });
  const { number } = order.card;
  const payment = await insertPayment(tx, {
    ...price,
    id: order.requestId,
    userId: renter.id,
    bookingId: hold.id,
    beachId,
    card: { brand: cardScheme(number).niceType, last4: number.slice(-4) },
    now,
    dueAt: new Date(+now + HOLD_LIFE),
  });
  if (!payment) throw new Refusal('request_id_used');
  return payment;
}

async function enforceMayBook(tx, renter, now) {
  if (!renter.registered) throw new Refusal('not_registered');
  if (!renter.termsCurrent) throw new Refusal('terms_outdated');
  if ((await countDeclines(tx, renter.id, new Date(now - HOUR))) >= DECLINES_PER_HOUR) {
    throw new Refusal('too_many_requests', { minutes: 60 });
  }
}

function slotOrdered({ startAt, hours }, beach, now) {
  if (startAt === null) return slotStartingNow(beach, hours, now);
  const start = Date.parse(startAt);
  for (const day of timetable(beach, hours, now)) {
    const slot = day.slots.find((offered) => offered.start === start);
    if (slot) return slot;
  }
  throw new Refusal('slot_not_offered');
}
