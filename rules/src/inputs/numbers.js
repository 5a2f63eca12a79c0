import { z } from 'zod';

import { currencyDecimals } from '../price.js';
import { asItLooks } from './asItLooks.js';

const MAX_AMOUNT_CENTS = 500_000_000;

function readDecimal(value) {
  if (typeof value !== 'string') return value;
  const text = asItLooks(value).replace(',', '.');
  if (text === '') return null;
  return /^[+-]?(\d+(\.\d*)?|\.\d+)$/.test(text) ? Number(text) : NaN;
}

/** Lets a number schema take typed text too, with a decimal point or comma. Blank is null. */
export function typedNumber(schema) {
  return z.preprocess(readDecimal, schema);
}

export function numberBetween(min, max, error) {
  return z.number(error).min(min, error).max(max, error);
}

export const centsInput = numberBetween(1, MAX_AMOUNT_CENTS, 'amount_invalid').int(
  'amount_invalid',
);

/** "12,50" or "12.5" in the smallest unit. "1.234" euros could mean two things, so it is NaN. */
export function readAmount(text, currency) {
  const decimals = currencyDecimals(currency);
  const match = /^(\d+)(?:[.,](\d*))?$/.exec(
    asItLooks(text)
      .replace(/[€$£¥]/g, '')
      .trim(),
  );
  const [, whole, fraction = ''] = match ?? [];
  return match && fraction.length <= decimals
    ? Number(whole + fraction.padEnd(decimals, '0'))
    : NaN;
}

/** The reverse of `readAmount`, for filling in a field. */
export function writeAmount(amountCents, currency) {
  const decimals = currencyDecimals(currency);
  return (amountCents / 10 ** decimals).toFixed(decimals);
}
