import fc from 'fast-check';

import {
  asItLooks,
  coordinatesText,
  diallableNumber,
  readAmount,
  readCoordinate,
  readCoordinatePair,
  readLockerCode,
  writeAmount,
} from '../src/index.js';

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

test.each([
  ['6.30210° W', -6.3021],
  ['6.3021 W', -6.3021],
  ['6,3021º O', -6.3021],
  ['6.3021º', 6.3021],
  ['−6,3021', -6.3021],
  [`6°18'07.6"W`, -6.3021],
  ['6° 18′ 7.6″ E', 6.3021],
])('the longitude “%s” is %d', (typed, degrees) => {
  expect(readCoordinate(typed, 'lon')).toBeCloseTo(degrees, 4);
});

test.each(['36.5 N', '6 30', '181', 'W 6 E', ''])('“%s” is no longitude', (typed) => {
  expect(readCoordinate(typed, 'lon')).toBeNaN();
});

test.each([
  '36.52980, -6.30210',
  '(36,5298; -6,3021)',
  '36,5298, -6,3021',
  '36.5298 -6.3021',
  '36.52980° N 6.30210° W',
])('“%s” is a pair', (typed) => {
  expect(readCoordinatePair(typed)).toEqual({ lat: 36.5298, lon: -6.3021 });
});

test('a decimal comma does not make a pair', () => {
  expect(readCoordinatePair('36,52')).toBeNull();
});

test('every position reads back as we write it', () => {
  const degrees = (max) =>
    fc.integer({ min: -max * 1e4, max: max * 1e4 }).map((steps) => steps / 1e4);
  fc.assert(
    fc.property(degrees(90), degrees(180), (lat, lon) => {
      expect(readCoordinatePair(coordinatesText({ lat, lon }))).toEqual({ lat, lon });
    }),
  );
});

test('a number reads the same in every script’s digits', () => {
  const scripts = fc.constantFrom('arab', 'arabext', 'deva', 'thai', 'fullwide', 'mathbold');
  fc.assert(
    fc.property(fc.nat(), scripts, (number, numberingSystem) => {
      expect(asItLooks(number.toLocaleString('en', { numberingSystem, useGrouping: false }))).toBe(
        String(number),
      );
    }),
  );
});
