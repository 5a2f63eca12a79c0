import { tzOffset } from '@date-fns/tz';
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
