import { z } from 'zod';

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

export const nameInput = freeText(80, 'name_too_long')
  .min(1, 'name_missing')
  .transform((name) => name.replace(/\s+/g, ' '));

/** Digits as people paste them: spaced out, with dashes, or full-width. */
export function digitsInput(pattern, error) {
  return z
    .string(error)
    .max(40, error)
    .transform((text) => text.normalize('NFKC').replace(/[\s-]/g, ''))
    .pipe(z.string().regex(pattern, error));
}
