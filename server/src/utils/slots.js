// The rule for which slots can be booked. It is not in rules/ because it needs time zones.
import { calendarDateOf, DAY, flagRefusal, HOUR, MINUTE } from '@paddlehatch/rules';
import { LRUCache } from 'lru-cache';

import { beachTime, QUARTER_HOUR } from './beachTime.js';

export const TURNAROUND = 15 * MINUTE;
const DAYS_ON_OFFER = 7;

const timetables = new LRUCache({ max: 200 });

function slotFrom(start, hours, { timeZone }) {
  const end = start + hours * HOUR;
  const times = { startAt: beachTime(start, timeZone), endAt: beachTime(end, timeZone) };
  return { start, end, times };
}

export function slotStartingNow(beach, hours, now) {
  return { ...slotFrom(now.getTime(), hours, beach), isNow: true };
}

export function fitsOpeningHours({ opensAt, closesAt, timeZone }, slot) {
  if (opensAt === '00:00' && closesAt === '24:00') return true;
  const date = calendarDateOf(slot.times.startAt);
  const lastMoment = beachTime(slot.end - 1, timeZone);
  return slot.times.startAt >= `${date}T${opensAt}` && lastMoment < `${date}T${closesAt}`;
}

/** The grid of a beach's week, as `[{date, slots}]`, before any booking is taken off. */
export function timetable(beach, hours, now) {
  const nextQuarter = (Math.floor(now / QUARTER_HOUR) + 1) * QUARTER_HOUR;
  const key = [beach.timeZone, beach.opensAt, beach.closesAt, hours, nextQuarter].join();
  if (timetables.has(key)) return timetables.get(key);

  const today = Date.parse(calendarDateOf(beachTime(now, beach.timeZone)));
  const quarters = ((DAYS_ON_OFFER + 1) * DAY) / QUARTER_HOUR;
  const slots = Array.from({ length: quarters }, (_, index) =>
    slotFrom(nextQuarter + index * QUARTER_HOUR, hours, beach),
  ).filter((slot) => fitsOpeningHours(beach, slot));

  const days = Array.from({ length: DAYS_ON_OFFER }, (_, index) => {
    const date = calendarDateOf(new Date(today + index * DAY).toISOString());
    return { date, slots: slots.filter((slot) => calendarDateOf(slot.times.startAt) === date) };
  });
  timetables.set(key, days);
  return days;
}

/** `taken` holds the open bookings of the locker (`onLocker`) and of the renter (`own`). */
function clashRefusal(slot, taken) {
  const within = (gap, other) => slot.start < other.end + gap && other.start < slot.end + gap;
  if (taken.some((other) => other.own && within(0, other))) return { code: 'own_overlap' };
  const isTaken = taken.some((other) => other.onLocker && within(TURNAROUND, other));
  return isTaken ? { code: 'slot_taken' } : null;
}

/** For a slot of the timetable, or for one that starts now. Listing and booking both ask this. */
export function slotRefusal(slot, { beach, locker, taken }) {
  if (locker.state === 'out_of_service') return { code: 'locker_out_of_service' };
  return clashRefusal(slot, taken) ?? (slot.isNow ? nowRefusal(slot, beach, locker) : null);
}

function nowRefusal(slot, beach, locker) {
  if (!fitsOpeningHours(beach, slot)) {
    return { code: 'outside_hours', values: { opensAt: beach.opensAt, closesAt: beach.closesAt } };
  }
  if (locker.state === 'in_use') return { code: 'board_still_out' };
  return flagRefusal(beach) ?? (locker.online ? null : { code: 'locker_offline' });
}
