const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;
const DIGIT = /\p{Nd}/u;
const DIGITS = /\p{Nd}/gu;
const DASHES = /[\p{Pd}−]/gu;
const ARABIC_COMMAS = /[٫،]/g;

/** Unicode keeps each script's digits in a run from zero to nine. */
function valueOfDigit(digit) {
  const codePoint = digit.codePointAt(0);
  let zero = codePoint;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) zero -= 1;
  return (codePoint - zero) % 10;
}

/**
 * Typed or pasted text, reduced to the plain characters that it looks like. It is for emails,
 * phones, codes, numbers and searches. Names and sentences need their joiners, so they skip it.
 */
export function asItLooks(text) {
  return text
    .replace(INVISIBLE, '')
    .normalize('NFKC')
    .replace(DIGITS, valueOfDigit)
    .replace(DASHES, '-')
    .replace(ARABIC_COMMAS, ',')
    .trim();
}
