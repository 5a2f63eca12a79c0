import { formatIncompletePhoneNumber } from 'libphonenumber-js/max';

import { currencyDecimals } from './price.js';
import { calendarDateOf, HOUR } from './time.js';

const formatters = new Map();

// Building an Intl formatter costs far more than using one.
function formatter(Kind, locale, options) {
  const key = `${locale} ${JSON.stringify(options)}`;
  if (!formatters.has(key)) formatters.set(key, new Kind(locale, options));
  return formatters.get(key);
}

/** The time on the beach's own clock, which is the one that the ISO string is written in. */
export function clockText(iso, locale) {
  const options = { hour: 'numeric', minute: '2-digit', timeZone: 'UTC' };
  return formatter(Intl.DateTimeFormat, locale, options).format(new Date(`${iso.slice(0, 19)}Z`));
}

/** "14", or "2 PM" where that is the custom. */
export function hourText(hour, locale) {
  return formatter(Intl.DateTimeFormat, locale, { hour: 'numeric', timeZone: 'UTC' }).format(
    hour * HOUR,
  );
}

function calendarText(iso, locale, parts) {
  const options = { ...parts, timeZone: 'UTC' };
  return formatter(Intl.DateTimeFormat, locale, options).format(new Date(calendarDateOf(iso)));
}

export function dayText(iso, locale) {
  return calendarText(iso, locale, { weekday: 'short', day: 'numeric', month: 'short' });
}

export function dateText(iso, locale) {
  return calendarText(iso, locale, { day: 'numeric', month: 'short', year: 'numeric' });
}

/** Takes YYYY-MM. */
export function monthText(month, locale) {
  return calendarText(`${month}-01`, locale, { month: 'long', year: 'numeric' });
}

export function weekdayText(iso, locale) {
  return calendarText(iso, locale, { weekday: 'short' });
}

export function distanceText(metres, locale) {
  if (Math.round(metres) < 1000) return `${Math.round(metres)} m`;
  const decimals = metres < 100_000 ? 1 : 0;
  const options = { minimumFractionDigits: decimals, maximumFractionDigits: decimals };
  return `${formatter(Intl.NumberFormat, locale, options).format(metres / 1000)} km`;
}

export function moneyText({ amountCents, currency }, locale) {
  const amount = amountCents / 10 ** currencyDecimals(currency);
  const decimals = Number.isInteger(amount) ? 0 : currencyDecimals(currency);
  return formatter(Intl.NumberFormat, locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
  }).format(amount);
}

/** In the form that rescue services take down, whatever the language. */
export function coordinatesText({ lat, lon }) {
  const latitude = `${Math.abs(lat).toFixed(4)} ${lat < 0 ? 'S' : 'N'}`;
  const longitude = `${Math.abs(lon).toFixed(4)} ${lon < 0 ? 'W' : 'E'}`;
  return `${latitude}, ${longitude}`;
}

export function placeText({ beach, locker }) {
  return `${beach.name} · ${locker.name}`;
}

export function namedPlaceText({ beachName, lockerName }) {
  return [beachName, lockerName].filter(Boolean).join(' · ');
}

export function lockerText(locker) {
  return placeText({ beach: locker.beach, locker });
}

export function cardText({ brand, last4 }) {
  return `${brand} •••• ${last4}`;
}

export function phoneText(number) {
  return formatIncompletePhoneNumber(number);
}

/** What people quote of a payment's or a refund's id, in the app and in mail alike. */
export function referenceOf(id) {
  return id.slice(0, 8).toUpperCase();
}
