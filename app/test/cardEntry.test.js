import { isCardNumberComplete, slashExpiry, spaceCardNumber } from '../src/utils/cardEntry';

const keyByKey = (keys) => [...keys].reduce((text, key) => slashExpiry(text + key), '');

test.each([
  ['4242-4242-4242-4242', '4242 4242 4242 4242'],
  ['378282246310005', '3782 822463 10005'],
  ['4242 ', '4242'],
])('the number %s is shown as %s', (typed, shown) => {
  expect(spaceCardNumber(typed)).toBe(shown);
});

test.each([
  ['1230', '12/30'],
  ['430', '04/30'],
  ['1/30', '01/30'],
  ['12/2030', '12/30'],
])('the expiry %s becomes %s, pasted or typed key by key', (typed, shown) => {
  expect([slashExpiry(typed), keyByKey(typed)]).toEqual([shown, shown]);
});

test('a card in Arabic digits is read', () => {
  expect(spaceCardNumber('٤٢٤٢٤٢')).toBe('4242 42');
});

test.each(['6200000000000005', '4242424242424242', '378282246310005'])(
  '%s is complete at its last digit only',
  (number) => {
    const beginnings = [...number].map((_, index) => number.slice(0, index + 1));
    expect(beginnings.filter(isCardNumberComplete)).toEqual([number]);
  },
);
