import fc from 'fast-check';

import { parseDecimalInput } from './decimal';
import {
  computePercentage,
  computeTotal,
  computeTotalDifference,
  convertFromTenge,
  convertToTenge,
  formatAmount,
  formatChangePct,
  getSeriesTrend,
} from './money';

// The properties compare with integer arithmetic: amounts in hundredths, rates in ten-thousandths.
const amounts = fc.bigInt({ min: 0n, max: 10n ** 17n });
const rates = fc.bigInt({ min: 1n, max: 10n ** 8n });
const quants = fc.constantFrom(1, 10, 100, 1000);

function toDecimalText(units: bigint, decimalCount: number) {
  const digits = units.toString().padStart(decimalCount + 1, '0');
  return `${digits.slice(0, -decimalCount)}.${digits.slice(-decimalCount)}`;
}

const toHundredths = (text: string) => BigInt(text.replace('.', ''));
const divideHalfUp = (dividend: bigint, divisor: bigint) =>
  (2n * dividend + divisor) / (2n * divisor);

test.each([
  ['2000', '469.90', '939800.00'],
  ['1.005', '1', '1.01'],
  ['0.1', '5.85', '0.59'],
  ['999999999999999', '9999.9999', '9999999899999990000.00'],
])('%s at %s totals %s', (amount, rate, expected) => {
  expect(computeTotal(amount, rate)).toBe(expected);
});

test('a conversion to tenge is the exact product, rounded half up', () => {
  fc.assert(
    fc.property(amounts, rates, quants, (amount, rate, quant) => {
      const quotedRate = { rateKzt: toDecimalText(rate, 4), quant };
      expect(toHundredths(convertToTenge(toDecimalText(amount, 2), quotedRate))).toBe(
        divideHalfUp(amount * rate, 10_000n * BigInt(quant)),
      );
    }),
  );
});

test('a conversion from tenge is the exact quotient, rounded half up', () => {
  fc.assert(
    fc.property(amounts, rates, quants, (amount, rate, quant) => {
      const quotedRate = { rateKzt: toDecimalText(rate, 4), quant };
      expect(toHundredths(convertFromTenge(toDecimalText(amount, 2), quotedRate))).toBe(
        divideHalfUp(amount * 10_000n * BigInt(quant), rate),
      );
    }),
  );
});

test('the best total plus the difference equals the total of the row', () => {
  const amountTexts = amounts.map((units) => toDecimalText(units, 2));
  const rateTexts = rates.map((units) => toDecimalText(units, 4));
  fc.assert(
    fc.property(amountTexts, rateTexts, rateTexts, (amount, rate, bestRate) => {
      const difference = toHundredths(computeTotalDifference(amount, rate, bestRate));
      expect(toHundredths(computeTotal(amount, bestRate)) + difference).toBe(
        toHundredths(computeTotal(amount, rate)),
      );
    }),
  );
});

test('a formatted amount is read back unchanged', () => {
  fc.assert(
    fc.property(amounts, (units) => {
      const amount = toDecimalText(units, 2);
      expect(parseDecimalInput(formatAmount(amount))).toBe(parseDecimalInput(amount));
    }),
  );
});

test.each([
  [['9.50', '20.00', '10.00'], 'up'],
  [['10.00', '5.00', '9.50'], 'down'],
  [['10.0', '10.00'], 'flat'],
])('the series %j has the trend %s', (values, expected) => {
  expect(getSeriesTrend(values)).toBe(expected);
});

test('1% of 470.50 is 4.71', () => {
  expect(computePercentage('470.50', 1)).toBe('4.71');
});

test.each([
  ['0.42', '+0,42%'],
  ['-1.25', '−1,25%'],
  ['0.00', '0,00%'],
  [null, '—'],
])('the change %s is shown as %s', (changePct, expected) => {
  expect(formatChangePct(changePct)).toBe(expected);
});
