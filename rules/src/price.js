import { differenceInMinutes } from 'date-fns/differenceInMinutes';

export const RENTAL_HOURS = [1, 2, 3];

// From ISO 4217, which gateways count in. Intl's own figures differ from one engine to the next.
const NO_DECIMALS = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DECIMALS = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

/** Hyperswitch counts these three in other decimals, so it would charge a hundred times off. */
export function isCurrencySupported(currency) {
  return !['IRR', 'ISK', 'MGA'].includes(currency);
}

export function currencyDecimals(currency) {
  if (NO_DECIMALS.includes(currency)) return 0;
  return THREE_DECIMALS.includes(currency) ? 3 : 2;
}

export function rentalPrice(beach, hours) {
  return { amountCents: beach.hourlyRateCents * hours, currency: beach.currency };
}

export function sumOfCents(amounts) {
  return amounts.reduce((sum, { amountCents }) => sum + amountCents, 0);
}

/** The share of the price for the time that was left at `stoppedAt`. */
export function proratedRefund({ startAt, endAt, payments }, stoppedAt) {
  const unused = (Date.parse(endAt) - stoppedAt) / (Date.parse(endAt) - Date.parse(startAt));
  return Math.round(sumOfCents(payments) * Math.min(1, Math.max(0, unused)));
}

/** The share of the price for the whole minutes spent waiting for the last renter's board. */
export function waitingRefundCents({ startAt, endAt, boardBackAt, payments }) {
  if (!boardBackAt) return 0;
  return Math.round(
    (sumOfCents(payments) * differenceInMinutes(boardBackAt, startAt)) /
      differenceInMinutes(endAt, startAt),
  );
}

/** What was paid and is not yet refunded, or waiting to be. */
export function refundableCents({ payments, refunds }) {
  return (
    sumOfCents(payments) - sumOfCents(refunds.filter((refund) => refund.status !== 'rejected'))
  );
}
