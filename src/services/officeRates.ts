import Decimal from 'decimal.js';

import { resolveOpenState } from '@/utils/openStatus';

import type { OfficeRateItem, RankedOffice } from './generated';

/** In the office's terms: a user who buys dollars pays its `sell` rate. */
export const RATE_SIDES = ['buy', 'sell'] as const;
export type RateSide = (typeof RATE_SIDES)[number];

export const OFFICE_SORTS = { buy: 'bestBuy', sell: 'bestSell' } as const;
const BEST_FLAGS = { buy: 'isBestBuy', sell: 'isBestSell' } as const;

export function isRateStale({ staleAt }: Pick<OfficeRateItem, 'staleAt'>, now: number): boolean {
  return now > Date.parse(staleAt);
}

export function removeExpiredRates(offices: RankedOffice[], now: number): RankedOffice[] {
  return offices.filter(({ expiresAt }) => now <= Date.parse(expiresAt));
}

function hasStatusExpired({ openStatus }: RankedOffice, now: number): boolean {
  return resolveOpenState(openStatus, now) !== openStatus.state;
}

/** Negative if the user would prefer the rate of `first`. */
function compareRates(first: RankedOffice, second: RankedOffice, side: RateSide): number {
  return new Decimal(first[side]).comparedTo(second[side]) * (side === 'sell' ? 1 : -1);
}

/**
 * The office that the server flagged as best, while that still holds at `now`: its rate is fresh,
 * it has not closed, and no office with a better fresh rate has opened.
 */
export function findBestOffice(
  offices: RankedOffice[],
  side: RateSide,
  now: number,
): RankedOffice | undefined {
  const best = offices.find((office) => office[BEST_FLAGS[side]]);
  if (!best || isRateStale(best, now) || hasStatusExpired(best, now)) return undefined;
  const isOutranked = offices.some(
    (office) =>
      hasStatusExpired(office, now) &&
      !isRateStale(office, now) &&
      compareRates(office, best, side) < 0,
  );
  return isOutranked ? undefined : best;
}

/** The rate of the best office or, if none holds that title, the most favourable one listed. */
export function findBestRate(
  offices: RankedOffice[],
  side: RateSide,
  now: number,
): string | undefined {
  const office =
    findBestOffice(offices, side, now) ??
    [...offices].sort((first, second) => compareRates(first, second, side))[0];
  return office?.[side];
}

/** The most favourable rate among `offices`, preferring the fresh rates of those not closed. */
export function findClusterRate(offices: RankedOffice[], side: RateSide, now: number): string {
  const availableOffices = offices.filter(
    (office) => !isRateStale(office, now) && resolveOpenState(office.openStatus, now) !== 'closed',
  );
  const candidates = availableOffices.length > 0 ? availableOffices : offices;
  return candidates.reduce((best, office) =>
    compareRates(office, best, side) < 0 ? office : best,
  )[side];
}

/** Whether an open status or a best flag in `offices` has expired since the server sent it. */
export function isRankingOutdated(offices: RankedOffice[], now: number): boolean {
  return offices.some(
    (office) =>
      hasStatusExpired(office, now) ||
      ((office.isBestBuy || office.isBestSell) && isRateStale(office, now)),
  );
}
