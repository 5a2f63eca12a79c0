import fc from 'fast-check';

import { diallableNumber, readAmount, readLockerCode, writeAmount } from '../src/index.js';

test.each([
  ['612 34 56 78', 'ES', '+34612345678'],
  ['0034 612-345-678', 'US', '+34612345678'],
  ['(+34) 612.345.678', 'DE', '+34612345678'],
  ['+44 (0)7911 123456', 'ES', '+447911123456'],
  ['0151/23456789', 'DE', '+4915123456789'],
  ['(415) 555-2671', 'US', '+14155552671'],
  ['011 34 612 345 678', 'US', '+34612345678'],
  ['0011 34 612 345 678', 'AU', '+34612345678'],
  ['＋３４６１２３４５６７８', undefined, '+34612345678'],
  ['\u202a+34\u00a0612 34 56 78\u202c', undefined, '+34612345678'],
  ['612 34 56 78', undefined, null],
  ['call me', 'ES', null],
])('the phone number “%s” in %s is %s', (typed, region, number) => {
  expect(diallableNumber(typed, region)).toBe(number);
});

test.each([
  ['https://paddlehatch.example/l/K7M2QX\n', 'K7M2QX'],
  ['paddlehatch://l/k7m2qx/?from=camera', 'K7M2QX'],
  [' k7m-2qx ', 'K7M2QX'],
  ['https://chiringuito.example/K7M2QX', null],
  ['K7M2Q', null],
])('the locker code in %j is %s', (text, code) => {
  expect(readLockerCode(text)).toBe(code);
});

test.each([
  ['12', 'EUR', 1200],
  [' 12,5 € ', 'EUR', 1250],
  ['0.29', 'EUR', 29],
  ['1500', 'JPY', 1500],
  ['1.234', 'EUR', NaN],
  ['1,500', 'JPY', NaN],
  ['-3', 'EUR', NaN],
])('the amount “%s” in %s is %d', (typed, currency, cents) => {
  expect(readAmount(typed, currency)).toBe(cents);
});

test('every amount reads back as it was written, with a point or a comma', () => {
  const currencies = fc.constantFrom('EUR', 'JPY', 'KWD');
  fc.assert(
    fc.property(fc.nat(1e8), currencies, fc.constantFrom('.', ','), (cents, currency, mark) => {
      expect(readAmount(writeAmount(cents, currency).replace('.', mark), currency)).toBe(cents);
    }),
  );
});
