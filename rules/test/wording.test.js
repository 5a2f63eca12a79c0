import fc from 'fast-check';

import { chooseLocale, clockText, dayText, isoWithOffset, moneyText } from '../src/index.js';

test('a time reads as on the beach, whatever zone this machine is in', () => {
  const iso = '2027-07-10T00:30:00+02:00';
  expect([dayText(iso, 'en-GB'), clockText(iso, 'en-GB')]).toEqual(['Sat 10 Jul', '0:30']);
});

test('writing a time with an offset keeps the moment', () => {
  fc.assert(
    fc.property(fc.nat(2e9), fc.integer({ min: -720, max: 840 }), (seconds, offset) => {
      expect(Date.parse(isoWithOffset(seconds * 1000, offset))).toBe(seconds * 1000);
    }),
  );
});

test.each([
  [2400, 'EUR', 'en-GB', '€24'],
  [1250, 'EUR', 'es-ES', '12,50\u00a0€'],
  [1500, 'JPY', 'en-US', '¥1,500'],
])('%i of %s reads in %s as %s', (amountCents, currency, locale, text) => {
  expect(moneyText({ amountCents, currency }, locale)).toBe(text);
});

test.each([
  [['de-DE', 'es-MX'], 'es-MX'],
  [['es-419'], 'es'],
  [['est', '*'], 'en-GB'],
])('of %j we speak %s', (tags, locale) => {
  expect(chooseLocale(tags)).toBe(locale);
});
