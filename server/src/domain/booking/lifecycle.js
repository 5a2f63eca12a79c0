// The only writer of a booking's state and phase, whether a tap, the door, a job or an operator asks.

import assert from 'node:assert';

import { isAtOrAfter } from '@paddlehatch/rules';
import { subMinutes } from 'date-fns/subMinutes';

import { findSlot } from '../../models/bookings.js';
import {
  deleteHold,
  deleteHoldsOfUser,
  insertHold,
  markActive,
  markEnded,
  markReserved,
  markSwitched,
} from '../../models/bookingStates.js';
import { publishMessage } from '../../models/messages.js';
import { recordBookingEvent } from '../events.js';
import { lockerFreeAt } from '../slots.js';
import { requireNoUnlockInFlight } from './unlocks.js';

const ANY_PHASE = ['opening', 'collecting', 'out', 'stowing', 'break', 'returning'];

/**
 * Each way for a paid booking to move on: the stages that it may leave, and the one that it
 * enters. A stage is the phase of an active booking, or else its state.
 */
const TRANSITIONS = {
  checkIn: { from: ['reserved'], to: 'opening' },
  reachKit: { from: ['opening'], to: 'collecting' },
  goOut: { from: ['collecting'], to: 'out' },
  beginStowing: { from: ['opening', 'collecting', 'out', 'stowing'], to: 'stowing' },
  startBreak: { from: ['stowing'], to: 'break' },
  endBreak: { from: ['break'], to: 'out' },
  beginReturn: { from: ANY_PHASE, to: 'returning' },
  callOff: { from: ['stowing', 'returning'], to: 'out' },
  callOffUnopened: { from: ['stowing', 'returning'], to: 'opening' },
  switchLocker: { from: ['reserved', ...ANY_PHASE], to: 'reserved' },
};

/** Each way for it to end, by the reason that is stored with it. */
export const ENDINGS = {
  early: { from: ['reserved'], to: 'cancelled' },
  deletion: { from: ['reserved'], to: 'cancelled' },
  flag: { from: ['reserved'], to: 'refunded_cancel' },
  locker: { from: ['reserved'], to: 'refunded_cancel' },
  could_not_start: { from: ['reserved'], to: 'refunded_cancel' },
  operator_cancelled: { from: ['reserved'], to: 'refunded_cancel' },
  no_show: { from: ['reserved'], to: 'no_show' },
  door_stuck: { from: ['opening', 'stowing', 'returning'], to: 'refunded_cancel' },
  kit: { from: ANY_PHASE, to: 'refunded_cancel' },
  returned: { from: ['returning', 'break'], to: 'returned' },
  break_ran_out: { from: ['break'], to: 'returned' },
  door_not_closed: { from: ['returning'], to: 'returned' },
  operator: { from: ANY_PHASE, to: 'returned' },
  kit_not_returned: { from: ANY_PHASE, to: 'returned' },
};

// Later than this after the start, too little of the check-in window is left to be fair.
const CONFIRM_WITHIN_MINUTES = 15;

/** Keeps the slot while the card is charged. A hold is never shown. Returns its id. */
export async function createHold(tx, { slot, ...details }) {
  const { startAt, endAt } = slot.times;
  const hold = await insertHold(tx, { ...details, startAt, endAt, freeAt: lockerFreeAt(endAt) });
  return hold.id;
}

export async function canReserveHold(db, { bookingId, now }) {
  const slot = await findSlot(db, bookingId);
  return (
    slot?.state === 'held' && isAtOrAfter(slot.startAt, subMinutes(now, CONFIRM_WITHIN_MINUTES))
  );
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

export async function moveToPhase({ tx, booking, now }, transition) {
  const moved = await markActive(tx, {
    ...TRANSITIONS[transition],
    bookingId: booking.id,
    maxDistanceM: booking.maxDistanceM,
    now,
  });
  assert(moved, `The booking is in no stage for ${transition}`);
}

export async function moveToLocker(scope, { lockerId, startAt, endAt }) {
  requireNoUnlockInFlight(scope);
  const slot = { lockerId, startAt, endAt, freeAt: lockerFreeAt(endAt) };
  const moved = await markSwitched(scope.tx, {
    ...TRANSITIONS.switchLocker,
    ...slot,
    bookingId: scope.booking.id,
  });
  assert(moved, 'The booking is in no stage for a switch');
}

export async function moveToEnded(scope, reason) {
  const { tx, booking, now } = scope;
  requireNoUnlockInFlight(scope);
  const moved = await markEnded(tx, { ...ENDINGS[reason], bookingId: booking.id, reason, now });
  assert(moved, `The booking is in no stage to end as ${reason}`);
  await recordBookingEvent(scope, 'ended', { reason });
}
