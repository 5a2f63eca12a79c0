import { z } from 'zod';

import { phoneInput } from './account.js';
import { centsInput, numberBetween, typedNumber } from './numbers.js';
import { digitsInput, freeText, nameInput } from './text.js';

export const DEFAULT_MAX_DISTANCE_M = 500;
export const DEFAULT_EMERGENCY_PHONE = '112';

/** "9", "9.30", "930" and "09:30" all come out as HH:MM. */
const timeOfDayInput = z
  .string('time_invalid')
  .trim()
  .transform((text) =>
    text.replace(
      /^(\d{1,2}?)(?:[:.,h]?(\d\d))?$/,
      (_, hour, minute = '00') => `${hour.padStart(2, '0')}:${minute}`,
    ),
  )
  .pipe(z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'time_invalid'));

export const siteFields = {
  name: nameInput,
  lat: typedNumber(numberBetween(-90, 90, 'latitude_invalid')),
  lon: typedNumber(numberBetween(-180, 180, 'longitude_invalid')),
};

export const lockerFields = { ...siteFields, spot: freeText(120, 'line_too_long').optional() };

/** Whether the zone and the currency exist is for the server to say: phones lack the lists. */
export function beachInput(region) {
  return z
    .object({
      ...siteFields,
      timeZone: z
        .string('time_zone_unknown')
        .trim()
        .regex(/^[a-z][\w /+-]{1,60}$/i, 'time_zone_unknown'),
      currency: z
        .string('currency_unknown')
        .trim()
        .toUpperCase()
        .regex(/^[A-Z]{3}$/, 'currency_unknown'),
      hourlyRateCents: centsInput,
      opensAt: timeOfDayInput,
      closesAt: timeOfDayInput,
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
export const reasonInput = freeText(120, 'line_too_long').min(1, 'reason_missing');

export const dateInput = z.iso.date('date_invalid').regex(/^20/, 'date_invalid');

export const closureInput = z
  .object({ from: dateInput, until: dateInput, reason: reasonInput })
  .refine(({ from, until }) => from <= until, { path: ['until'], error: 'until_before_from' });
