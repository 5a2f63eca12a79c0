// The slots that a beach offers. This is not in rules/ because it needs time zones.
import { TZDate } from '@date-fns/tz';
import { calendarDateOf, isAlwaysOpen } from '@paddlehatch/rules';
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { lightFormat } from 'date-fns/lightFormat';
import { startOfDay } from 'date-fns/startOfDay';
import { LRUCache } from 'lru-cache';

import { beachTime, dateSpans, QUARTER_HOUR } from '../utils/beachTime.js';

const DAYS_ON_OFFER = 7;

// A week holds about 700 slots, and every locker in one zone shares them for a quarter of an hour.
const timetables = new LRUCache({ max: 200 });

/** `start` and `end` are milliseconds, and `times` is how the API writes them. */
function slotFrom(start, { hours, timeZone }) {
  const end = addHours(start, hours).getTime();
  const times = { startAt: beachTime(start, timeZone), endAt: beachTime(end, timeZone) };
  return { start, end, times };
}

export function slotStartingNow({ beach, hours, now }) {
  return { ...slotFrom(now.getTime(), { hours, timeZone: beach.timeZone }), isNow: true };
}

export function fitsOpeningHours(beach, slot) {
  if (isAlwaysOpen(beach)) return true;
  const firstMoment = beachTime(slot.start, beach.timeZone);
  const lastMoment = beachTime(slot.end - 1, beach.timeZone);
  const date = calendarDateOf(firstMoment);
  return firstMoment >= `${date}T${beach.opensAt}` && lastMoment < `${date}T${beach.closesAt}`;
}

/** When the beach closes on the day of this `time`, in milliseconds. */
export function closingTime(beach, time) {
  if (isAlwaysOpen(beach)) return Infinity;
  const [hours, minutes] = beach.closesAt.split(':').map(Number);
  return new TZDate(time, beach.timeZone).setHours(hours, minutes, 0, 0);
}

/** When a closure that is not over by this `time` begins, in milliseconds. */
export function closureStart({ closure, timeZone }, time) {
  if (!closure || closure.until < calendarDateOf(beachTime(time, timeZone))) return Infinity;
  const [firstDay] = dateSpans({ dates: [closure.from], timeZones: [timeZone] });
  return Date.parse(firstDay.start);
}

/** The grid of a beach's week, as `[{date, slots}]`, before any booking is taken off. */
export function timetable({ beach, hours, now }) {
  const nextQuarter = (Math.floor(now / QUARTER_HOUR) + 1) * QUARTER_HOUR;
  const key = [beach.timeZone, beach.opensAt, beach.closesAt, hours, nextQuarter].join();
  if (!timetables.has(key)) timetables.set(key, buildTimetable({ beach, hours, now, nextQuarter }));
  return timetables.get(key);
}

function buildTimetable({ beach, hours, now, nextQuarter }) {
  const { timeZone } = beach;
  const today = startOfDay(new TZDate(now, timeZone));
  const days = [];
  let start = nextQuarter;

  for (let index = 0; index < DAYS_ON_OFFER; index += 1) {
    const nextMidnight = addDays(today, index + 1).getTime();
    const slots = [];
    for (; start < nextMidnight; start += QUARTER_HOUR) {
      const slot = slotFrom(start, { hours, timeZone });
      if (fitsOpeningHours(beach, slot)) slots.push(slot);
    }
    days.push({ date: lightFormat(addDays(today, index), 'yyyy-MM-dd'), slots });
  }
  return days;
}
