import { z } from 'zod';

import { asItLooks } from './asItLooks.js';

// Control characters and halves of a surrogate pair, some of which PostgreSQL cannot store.
const UNPRINTABLE = /[\0-\x08\x0b\x0c\x0e-\x1f\x7f\ud800-\udfff]/u;

/** Counts an emoji as one, as the database does. */
export function characterCount(text) {
  return [...text].length;
}

/** In every input schema, an error message is the code of a refusal in the catalogue. */
export function freeText(maxLength, tooLong) {
  return z
    .string()
    .trim()
    .refine((text) => !UNPRINTABLE.test(text), 'text_unprintable')
    .refine((text) => text.length <= 2 * maxLength && characterCount(text) <= maxLength, tooLong);
}

export function isVisible(text) {
  return asItLooks(text) !== '';
}

export const nameInput = freeText(80, 'name_too_long')
  .refine(isVisible, 'name_missing')
  .transform((name) => name.replace(/\s+/g, ' '));

/** Text that matches the pattern once it has been through `asItLooks` and then `tidy`. */
export function typedText({ pattern, error, maxLength = 80, tidy = (text) => text }) {
  return z
    .string(error)
    .max(maxLength, error)
    .transform((text) => tidy(asItLooks(text)))
    .pipe(z.string().regex(pattern, error));
}

/** Digits as people paste them: spaced out, or with dashes. */
export function digitsInput(pattern, error) {
  return typedText({ pattern, error, tidy: (text) => text.replace(/[\s-]/g, '') });
}
