// The only writer of a booking's state, whether a tap, the door, a job or an operator asks.

import assert from 'node:assert';

import { subMinutes } from 'date-fns/subMinutes';

import {
  deleteHold,
  deleteHoldsOfUser,
  insertHold,
  markCheckedIn,
  markEnded,
  markReserved,
} from '../../models/bookingStates.js';
import { publishMessage } from '../../models/messages.js';
import { recordBookingEvent } from '../events.js';
import { lockerFreeAt } from '../slots.js';

/** Each way for a paid booking to move on: the states that it may leave, and the one it enters. */
export const TRANSITIONS = {
  checked_in: { from: ['reserved'], to: 'active' },
};

/** Each way for it to end, by the reason that is stored with it. */
export const ENDINGS = {
  early: { from: ['reserved'], to: 'cancelled' },
  deletion: { from: ['reserved'], to: 'cancelled' },
  flag: { from: ['reserved'], to: 'refunded_cancel' },
  locker: { from: ['reserved'], to: 'refunded_cancel' },
  could_not_start: { from: ['reserved'], to: 'refunded_cancel' },
  no_show: { from: ['reserved'], to: 'no_show' },
  door_stuck: { from: ['active'], to: 'refunded_cancel' },
  kit: { from: ['active'], to: 'refunded_cancel' },
  returned: { from: ['active'], to: 'returned' },
  door_not_closed: { from: ['active'], to: 'returned' },
  operator: { from: ['active'], to: 'returned' },
};

// Later than this after the start, too little of the check-in window is left to be fair.
const CONFIRM_WITHIN_MINUTES = 15;

/** Keeps the slot while the card is charged. A hold is never shown. Returns its id. */
export async function createHold(tx, { slot, ...details }) {
  const { startAt, endAt } = slot.times;
  const hold = await insertHold(tx, { ...details, startAt, endAt, freeAt: lockerFreeAt(endAt) });
  return hold.id;
}

/** Returns false if the hold has gone, or if its slot began too long ago. */
export async function reserveHold(tx, { bookingId, now }) {
  const earliestStart = subMinutes(now, CONFIRM_WITHIN_MINUTES);
  return Boolean(await markReserved(tx, { bookingId, earliestStart }));
}

export async function releaseHold(tx, { bookingId, lockerId }) {
  await deleteHold(tx, bookingId);
  await publishMessage(tx, 'changed', { lockerId });
}

export async function releaseHoldsOfUser(tx, userId) {
  await deleteHoldsOfUser(tx, userId);
}

export async function moveToActive(scope) {
  const { tx, booking, now } = scope;
  const moved = await markCheckedIn(tx, { ...TRANSITIONS.checked_in, bookingId: booking.id, now });
  assert(moved, `A ${booking.state} booking cannot be checked in`);
  await recordBookingEvent(scope, 'checked_in');
}

export async function moveToEnded(scope, reason) {
  const { tx, booking, now } = scope;
  const moved = await markEnded(tx, { ...ENDINGS[reason], bookingId: booking.id, reason, now });
  assert(moved, `A ${booking.state} booking cannot end as ${reason}`);
  await recordBookingEvent(scope, 'ended', { reason });
}
