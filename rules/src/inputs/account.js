import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';

import { partyRefusal } from '../party.js';
import { digitsInput, nameInput } from './text.js';

export const emailInput = z
  .string('email_invalid')
  .trim()
  .toLowerCase()
  .max(254, 'email_invalid')
  .pipe(z.email('email_invalid'));

export const signInCodeInput = digitsInput(/^\d{6}$/, 'code_not_six_digits');

/** The number in E.164, or null. `region` is the country of a number that names none. */
export function diallableNumber(text, region) {
  const typed = text.normalize('NFKC').trim();
  // Travellers write 00 for +, also on a phone whose own country dials out differently.
  const readings = [typed.replace(/^\(?00/, '+'), typed];
  const numbers = readings.map((reading) => parsePhoneNumberFromString(reading, region));
  const best = numbers.find((number) => number?.isValid());
  return (best ?? numbers.find((number) => number?.isPossible()))?.number ?? null;
}

export function phoneInput(region) {
  return z
    .string('phone_invalid')
    .max(40, 'phone_invalid')
    .transform((text) => diallableNumber(text, region))
    .pipe(z.string('phone_invalid'));
}

/** An object of `fields` plus `adults` and `children`, held to the party rule. */
export function withParty(fields) {
  return z
    .object({ ...fields, adults: z.int('party_size'), children: z.int('party_size') })
    .superRefine((party, context) => {
      const refusal = partyRefusal(party);
      if (refusal) context.addIssue({ code: 'custom', path: ['children'], message: refusal.code });
    });
}

export function profileFields(region) {
  return { name: nameInput, phone: phoneInput(region) };
}
