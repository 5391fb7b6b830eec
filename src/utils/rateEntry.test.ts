import fc from 'fast-check';

import { formatPrice, isStoredPrice, parseRateTexts } from './rateEntry';

test.each([
  ['469,90', '469.90', { prices: { buy: '469.9', sell: '469.9' } }],
  ['999', '2 000', { prices: { buy: '999', sell: '2000' } }],
  ['469,90', '469,8999', { error: { field: 'sell', code: 'sellBelowBuy' } }],
  ['4,6,9', '470', { error: { field: 'buy', code: 'invalid' } }],
  ['0', '470', { error: { field: 'buy', code: 'invalid' } }],
  ['469', ' ', { error: { field: 'sell', code: 'required' } }],
])('buy %j and sell %j parse to %j', (buy, sell, expected) => {
  expect(parseRateTexts({ buy, sell })).toEqual(expected);
});

test('a prefilled price equals the stored one to its last decimal', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[1-9]\d{0,5}\.\d{4}$/), (price) =>
      isStoredPrice(formatPrice(price), price),
    ),
  );
});
