import { z } from 'zod';

import { phoneInput } from './account.js';
import { coordinateInput } from './coordinates.js';
import { centsInput, numberBetween, typedNumber } from './numbers.js';
import { digitsInput, freeText, isVisible, nameInput, typedText } from './text.js';

export const DEFAULT_MAX_DISTANCE_M = 500;
export const DEFAULT_EMERGENCY_PHONE = '112';

/** "9", "9.30", "930" and "09:30" all come out as HH:MM. */
function asHoursAndMinutes(text) {
  return text.replace(
    /^(\d{1,2}?)(?:[:.,h]?(\d\d))?$/,
    (_, hour, minute = '00') => `${hour.padStart(2, '0')}:${minute}`,
  );
}

const timeOfDayInput = typedText({
  pattern: /^(([01]\d|2[0-3]):[0-5]\d|24:00)$/,
  error: 'time_invalid',
  tidy: asHoursAndMinutes,
});

// An abbreviation means different things in different places: to Intl, BST is Bangladesh.
const timeZoneInput = typedText({
  pattern: /^(UTC|[a-z]+\/[\w /+-]+)$/i,
  error: 'time_zone_unknown',
});

export const currencyInput = typedText({
  pattern: /^[A-Z]{3}$/,
  error: 'currency_unknown',
  tidy: (text) => text.toUpperCase(),
});

const siteFields = {
  name: nameInput,
  lat: coordinateInput('lat', 'latitude_invalid'),
  lon: coordinateInput('lon', 'longitude_invalid'),
};

export const lockerFields = { ...siteFields, spot: freeText(120, 'line_too_long').optional() };

/** Whether the zone and the currency exist is for the server to say: phones lack the lists. */
export function beachInput(region) {
  return z
    .object({
      ...siteFields,
      timeZone: timeZoneInput,
      currency: currencyInput,
      hourlyRateCents: centsInput,
      opensAt: timeOfDayInput,
      closesAt: timeOfDayInput.transform((time) => (time === '00:00' ? '24:00' : time)),
      maxDistanceM: typedNumber(numberBetween(50, 5000, 'limit_invalid').int('limit_invalid')),
      notes: freeText(300, 'notes_too_long').optional(),
      operatorPhone: phoneInput(region),
      emergencyPhone: digitsInput(/^\+?\d{2,15}$/, 'emergency_phone_invalid'),
    })
    .partial({ maxDistanceM: true, emergencyPhone: true })
    .refine(({ opensAt, closesAt }) => opensAt < closesAt, {
      path: ['closesAt'],
      error: 'closes_before_opening',
    });
}

const knotsInput = typedNumber(
  numberBetween(0, 150, 'wind_invalid').transform(Math.round).nullable(),
);

export const weatherInput = z
  .object({
    windKn: knotsInput.optional(),
    gustsKn: knotsInput.optional(),
    offshore: z.boolean().optional(),
  })
  .refine(({ windKn, gustsKn }) => (gustsKn ?? Infinity) >= (windKn ?? 0), {
    path: ['gustsKn'],
    error: 'gusts_below_wind',
  });

/** Renters read it. */
export const reasonInput = freeText(120, 'line_too_long').refine(isVisible, 'reason_missing');

export const dateInput = z.iso.date('date_invalid').regex(/^20/, 'date_invalid');

export const closureInput = z
  .object({ from: dateInput, until: dateInput, reason: reasonInput })
  .refine(({ from, until }) => from <= until, { path: ['until'], error: 'until_before_from' });
