import { buildOffice, HOUR_MS } from '@test/factories/rates';

import {
  findBestOffice,
  findBestRate,
  findClusterRate,
  isRateStale,
  removeExpiredRates,
} from './officeRates';

const NOW = Date.parse('2027-01-10T09:00:00Z');
const openingInOneHour = { state: 'closed', changesAt: '2027-01-10T10:00:00Z' };
const closingInOneHour = { state: 'open', changesAt: '2027-01-10T10:00:00Z' };
const buildBestOffice = (fields) => buildOffice({ isBestSell: true, ...fields }, NOW);

test.each([
  [24 * HOUR_MS, false],
  [24 * HOUR_MS + 1, true],
])('a rate that is %d ms old is stale: %s', (ageMs, expected) => {
  expect(isRateStale(buildOffice({}, NOW), NOW + ageMs)).toBe(expected);
});

test.each([
  [72 * HOUR_MS, 1],
  [72 * HOUR_MS + 1, 0],
])('a rate that is %d ms old leaves %d in the ranking', (ageMs, expectedCount) => {
  expect(removeExpiredRates([buildOffice({}, NOW)], NOW + ageMs)).toHaveLength(expectedCount);
});

test.each([
  ['its rate becomes stale', [buildBestOffice({})], 24 * HOUR_MS + 1],
  ['it closes', [buildBestOffice({ openStatus: closingInOneHour })], HOUR_MS],
  [
    'a cheaper office opens',
    [buildBestOffice({}), buildOffice({ sell: '469.00', openStatus: openingInOneHour }, NOW)],
    HOUR_MS,
  ],
])('an office is the best until %s', (_event, offices, elapsedMs) => {
  expect(findBestOffice(offices, 'sell', NOW + elapsedMs - 1)).toBe(offices[0]);
  expect(findBestOffice(offices, 'sell', NOW + elapsedMs)).toBeUndefined();
});

test('an office stays the best when a dearer one opens', () => {
  const offices = [
    buildBestOffice({}),
    buildOffice({ sell: '480.00', openStatus: openingInOneHour }, NOW),
  ];

  expect(findBestOffice(offices, 'sell', NOW + HOUR_MS)).toBe(offices[0]);
});

test.each([
  ['buy', '100.00'],
  ['sell', '99.50'],
])('without a flagged office the best %s rate is %s', (side, expected) => {
  const offices = [
    buildOffice({ buy: '99.00', sell: '99.50' }, NOW),
    buildOffice({ buy: '100.00', sell: '101.00' }, NOW),
  ];

  expect(findBestRate(offices, side, NOW)).toBe(expected);
});

test.each([
  ['is available', {}, '469.00'],
  ['is closed', { openStatus: openingInOneHour }, '469.90'],
  ['has a stale rate', { staleAt: '2027-01-10T08:00:00Z' }, '469.90'],
])('a cluster whose cheapest office %s (%j) shows %s', (_case, fields, expected) => {
  const offices = [buildOffice({}, NOW), buildOffice({ sell: '469.00', ...fields }, NOW)];
  expect(findClusterRate(offices, 'sell', NOW)).toBe(expected);
});

test('a cluster of closed offices shows the most favourable of their rates', () => {
  const offices = ['467.00', '468.50'].map((buy) =>
    buildOffice({ buy, openStatus: openingInOneHour }, NOW),
  );
  expect(findClusterRate(offices, 'buy', NOW)).toBe('468.50');
});
