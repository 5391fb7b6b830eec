import Decimal from 'decimal.js';
import fc from 'fast-check';

import { formatDecimal, parseDecimalInput } from './decimal';

test.each([
  ['1234.5', 2, 2, '1\u00A0234,50'],
  ['1.005', 2, 2, '1,01'],
  ['-0.001', 2, 2, '0,00'],
  ['-1200', 0, 0, '−1\u00A0200'],
  ['0.03710', 2, 4, '0,0371'],
])('%s with %i to %i decimals reads %s', (value, minDigits, maxDigits, expected) => {
  expect(formatDecimal(value, minDigits, maxDigits)).toBe(expected);
});

test.each([
  ['469,90', '469.9'],
  ['469.90', '469.9'],
  ['2 000', '2000'],
  ['2\u202F000', '2000'],
  ['469,', '469'],
  ['4,6,9', null],
  ['-5', null],
  ['1e3', null],
  ['', null],
])('the input "%s" is read as %s', (text, expected) => {
  expect(parseDecimalInput(text)).toBe(expected);
});

test('a formatted amount parses back to itself', () => {
  const amounts = fc.bigInt(0n, 10n ** 15n).map((cents) => new Decimal(`${cents}e-2`).toFixed());

  fc.assert(
    fc.property(amounts, (amount) => {
      expect(parseDecimalInput(formatDecimal(amount))).toBe(amount);
    }),
  );
});
