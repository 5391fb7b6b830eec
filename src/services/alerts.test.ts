import fc from 'fast-check';

import { formatThreshold, parseThreshold, stepThreshold } from './alerts';

const thresholds = fc.integer({ min: 50, max: 2000 }).map((hundredths) => hundredths / 100);

test.each([
  ['0,5', 0.5],
  ['0.49', null],
  ['20', 20],
  ['20,01', null],
  ['1,25', 1.25],
  ['1,255', null],
  ['', null],
  ['4,6,9', null],
])('the threshold %j is read as %j', (text, expected) => {
  expect(parseThreshold(text)).toBe(expected);
});

test.each([
  [1, 1, 1.5],
  [0.75, 1, 1],
  [0.75, -1, 0.5],
  [0.5, -1, 0.5],
  [20, 1, 20],
])('stepping %d by %d gives %d', (thresholdPct, direction, expected) => {
  expect(stepThreshold(thresholdPct, direction)).toBe(expected);
});

test('every valid threshold survives formatting and parsing', () => {
  fc.assert(fc.property(thresholds, (value) => parseThreshold(formatThreshold(value)) === value));
});
