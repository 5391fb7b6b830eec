import Decimal from 'decimal.js';

import { formatDecimal, NO_BREAK_SPACE } from './decimal';

export const OFFICE_CURRENCIES = ['USD', 'EUR', 'RUB'] as const;
export const CURRENCY_SIGNS = { KZT: '₸', USD: '$', EUR: '€', RUB: '₽' } as const;
export const MAX_AMOUNT_LENGTH = 15;

/** The default precision of 20 digits would round the product of a long amount and a rate. */
const Money = Decimal.clone({ precision: 50, rounding: Decimal.ROUND_HALF_UP });

export type Trend = 'up' | 'down' | 'flat';

/** `rateKzt` is the price of `quant` units. */
interface QuotedRate {
  rateKzt: string;
  quant: number;
}

export function convertToTenge(amount: string, { rateKzt, quant }: QuotedRate): string {
  return new Money(amount).times(rateKzt).dividedBy(quant).toFixed(2);
}

export function convertFromTenge(amount: string, { rateKzt, quant }: QuotedRate): string {
  return new Money(amount).times(quant).dividedBy(rateKzt).toFixed(2);
}

/** The tenge for `amount` at the per-unit `rate`. */
export function computeTotal(amount: string, rate: string): string {
  return convertToTenge(amount, { rateKzt: rate, quant: 1 });
}

/** Subtracts the rounded totals, so that the figures on the screen add up. */
export function computeTotalDifference(amount: string, rate: string, bestRate: string): string {
  return new Money(computeTotal(amount, rate)).minus(computeTotal(amount, bestRate)).toFixed(2);
}

export function computePercentage(value: string, percent: number): string {
  return new Money(value).times(percent).dividedBy(100).toFixed(2);
}

export function getTrend(change: string | null | undefined): Trend {
  const sign = Decimal.sign(change ?? 0);
  if (sign === 0) return 'flat';
  return sign > 0 ? 'up' : 'down';
}

/** The direction from the first of `values` to the last. */
export function getSeriesTrend(values: string[]): Trend {
  return getTrend(new Money(values.at(-1) ?? 0).minus(values[0] ?? 0).toFixed());
}

/** "469,90", or up to four decimals if `rate` has them. */
export function formatRate(rate: string): string {
  return formatDecimal(rate, 2, 4);
}

/** "939 800" or "939 800,50" */
export function formatAmount(amount: string): string {
  return formatDecimal(amount).replace(/,00$/, '');
}

/** "939 800 ₸" */
export function formatTenge(amount: string): string {
  return appendCurrencySign(formatAmount(amount), 'KZT');
}

/** Formats `change` with `format`, adding a plus if it is positive. */
export function formatSigned(change: string, format: (value: string) => string): string {
  return (getTrend(change) === 'up' ? '+' : '') + format(change);
}

/** "+0,42%", or a dash for an unknown change. */
export function formatChangePct(changePct: string | null | undefined): string {
  return changePct ? `${formatSigned(changePct, formatDecimal)}%` : '—';
}

export function appendCurrencySign(text: string, currency: keyof typeof CURRENCY_SIGNS): string {
  return text + NO_BREAK_SPACE + CURRENCY_SIGNS[currency];
}
