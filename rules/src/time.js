import { isBefore } from 'date-fns/isBefore';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const twoDigits = (number) => String(number).padStart(2, '0');

/** The UTC offset that an ISO time is written in, in minutes. */
function offsetOf(iso) {
  const match = /([+-])(\d\d):(\d\d)$/.exec(iso);
  if (!match) return 0;
  const [, sign, hours, minutes] = match;
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

export function isoWithOffset(time, offsetMinutes) {
  const wallClock = new Date(Number(time) + offsetMinutes * MINUTE).toISOString();
  const size = Math.abs(offsetMinutes);
  const sign = offsetMinutes < 0 ? '-' : '+';
  const offset = `${sign}${twoDigits(Math.floor(size / 60))}:${twoDigits(size % 60)}`;
  return wallClock.replace(/(\.000)?Z$/, offset);
}

/** Writes `time` in the offset of `iso`. Phones know a beach's offset, but not its zone. */
export function inOffsetOf(iso, time) {
  return isoWithOffset(time, offsetOf(iso));
}

export function calendarDateOf(iso) {
  return iso.slice(0, 10);
}

/** By the calendar of the offset that `iso` is written in. */
export function isToday(iso, now) {
  return calendarDateOf(iso) === calendarDateOf(inOffsetOf(iso, now));
}

/** False if there is no `time`. */
export function isAtOrAfter(time, other) {
  return Boolean(time) && !isBefore(time, other);
}
