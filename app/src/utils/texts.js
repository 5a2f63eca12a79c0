import {
  calendarDateOf,
  compassPointTo,
  DAY,
  inOffsetOf,
  isoWithOffset,
  MINUTE,
} from '@paddlehatch/rules';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { parseISO } from 'date-fns/parseISO';

/** "72 min", "2 h 5 min" or "3 days", rounded up so that it never says 0 while time is left. */
export function spanText(t, from, to) {
  const minutes = differenceInMinutes(to, from, { roundingMethod: 'ceil' });
  if (minutes <= 90) return t('time.minutes', { minutes });
  if (minutes * MINUTE >= 2 * DAY) return t('time.days', { days: Math.round((to - from) / DAY) });
  const parts = { hours: Math.floor(minutes / 60), minutes: minutes % 60 };
  return t(parts.minutes === 0 ? 'time.hours' : 'time.hoursAndMinutes', parts);
}

function daysFromToday(iso, now) {
  const today = calendarDateOf(inOffsetOf(iso, now));
  return differenceInCalendarDays(parseISO(calendarDateOf(iso)), parseISO(today));
}

/** "Today 11:00–13:00", where today is the beach's. */
export function slotText(t, { startAt, endAt }, now) {
  const day = ['today', 'tomorrow'][daysFromToday(startAt, now)] ?? 'other';
  return t(`time.slot.${day}`, { startAt, endAt });
}

/** The time of day, and the day too unless it is today. */
export function momentText(t, at, now) {
  return t(daysFromToday(at, now) === 0 ? 'time.clock' : 'time.dayAndClock', { at });
}

export function inPhoneZone(iso) {
  const time = new Date(iso);
  return isoWithOffset(time, -time.getTimezoneOffset());
}

/** By the Beaufort scale. */
function windStrength(windKn) {
  if (windKn < 4) return 'calm';
  if (windKn < 11) return 'light';
  return windKn < 17 ? 'moderate' : 'strong';
}

/** "Light wind", or nothing if the operator gave none. */
export function windWords(t, { windKn }) {
  return windKn === null ? '' : t(`weather.strengths.${windStrength(windKn)}`);
}

/** "6 kn, gusts 9 kn" */
function windText(t, { windKn, gustsKn }) {
  const parts = [
    windKn !== null && t('weather.wind', { windKn }),
    gustsKn !== null && t('weather.gusts', { gustsKn }),
  ];
  return parts.filter(Boolean).join(', ');
}

/** Joins what there is with a middle dot. */
export function joinWithDots(...parts) {
  return parts.filter(Boolean).join(' · ');
}

export function joinLines(...lines) {
  return lines.filter(Boolean).join('\n');
}

/** A failed call's message is written for people. Any other error's is not. */
export function errorText(t, error) {
  return 'isRefusal' in error ? error.message : t('common.wentWrong');
}

/** "540 m north-east of Cala Serena" */
export function bearingText(t, { locker, beach }, position) {
  const direction = t(`compass.${compassPointTo(locker, position)}`);
  return t('help.bearing', { distanceM: position.distanceM, direction, place: beach.name });
}

/** "52 min" or "1 h 09", for where there is little room. */
export function shortSpanText(t, minutes) {
  if (minutes <= 60) return t('time.minutes', { minutes });
  return t('time.hoursShort', {
    hours: Math.floor(minutes / 60),
    minutes: String(minutes % 60).padStart(2, '0'),
  });
}

export function phoneDateOf(time) {
  return calendarDateOf(inPhoneZone(time));
}

/** "6 kn, gusts 9 kn · 10:30", with the time at which the operator gave it. */
export function windWithTimeText(t, beach, now) {
  const wind = windText(t, beach);
  return wind && joinWithDots(wind, beach.windUpdatedAt && momentText(t, beach.windUpdatedAt, now));
}

/** The wind, and when the flag was set. The wind has its own time only if that differs. */
export function conditionsText(t, beach, now) {
  const updated = t('weather.updated', { moment: momentText(t, beach.flagUpdatedAt, now) });
  if (beach.windUpdatedAt === beach.flagUpdatedAt) return joinWithDots(windText(t, beach), updated);
  return joinLines(windWithTimeText(t, beach, now), updated);
}
