import { TZDate, tzOffset } from '@date-fns/tz';
import { isoWithOffset, MINUTE } from '@paddlehatch/rules';
import { LRUCache } from 'lru-cache';

export const QUARTER_HOUR = 15 * MINUTE;

// Asking Intl for an offset is slow, and offsets only change on a quarter of an hour.
const offsets = new LRUCache({ max: 20_000 });

/** The time as ISO 8601 with the zone's offset, or null for no time. */
export function beachTime(time, timeZone) {
  if (!time) return null;
  const date = new Date(time);
  const key = `${timeZone} ${Math.floor(date / QUARTER_HOUR)}`;
  if (!offsets.has(key)) offsets.set(key, tzOffset(timeZone, date));
  return isoWithOffset(date, offsets.get(key));
}

/** The zone's own spelling of what someone typed, or null if there is no such zone. */
export function knownTimeZone(typed) {
  try {
    const timeZone = typed.replaceAll(' ', '_');
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch {
    return null;
  }
}

/** When each of these dates starts and finishes in each zone. PostgreSQL may lack a zone's name. */
export function dateSpans({ dates, timeZones }) {
  return timeZones.flatMap((zone) =>
    dates.map((date) => {
      const [year, month, day] = date.split('-').map(Number);
      const midnight = (dayOfMonth) => new TZDate(year, month - 1, dayOfMonth, zone).toISOString();
      return { date, zone, start: midnight(day), finish: midnight(day + 1) };
    }),
  );
}
