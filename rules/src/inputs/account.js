import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { z } from 'zod';

import { partyRefusal } from '../party.js';
import { asItLooks } from './asItLooks.js';
import { digitsInput, nameInput, typedText } from './text.js';

const MAILBOX = /^(?!\.)(?!.*\.\.)[^\s\p{Cc}\p{Cs}@"(),:;<>[\]\\]+(?<!\.)@/u;
const DOMAIN = /^[^@]+@([\p{L}\p{M}\d-]+\.)+\p{L}[\p{L}\p{M}\d-]+$/u;

export const emailInput = typedText({
  pattern: MAILBOX,
  error: 'email_invalid',
  maxLength: 254,
  tidy: (text) => text.toLowerCase(),
}).refine((email) => DOMAIN.test(email), 'email_invalid');

export const signInCodeInput = digitsInput(/^\d{6}$/, 'code_not_six_digits');

/** The number in E.164, or null. One that names no country must be valid in the `region`. */
export function diallableNumber(text, region) {
  const typed = asItLooks(text);
  // Travellers write 00 for +, also on a phone whose own country dials out differently.
  const international = parsePhoneNumberFromString(typed.replace(/^\(?00/, '+'));
  if (international?.isValid()) return international.number;

  const guessed = parsePhoneNumberFromString(typed, region);
  if (guessed?.isValid()) return guessed.number;
  // A new range of numbers may be missing from the library's tables.
  return international?.isPossible() ? international.number : null;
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
