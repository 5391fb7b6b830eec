import Decimal from 'decimal.js';

import { formatDecimal, NO_BREAK_SPACE } from './decimal';

import type { OfficeCurrency } from '@/services/generated';

export const OFFICE_CURRENCIES: OfficeCurrency[] = ['USD', 'EUR', 'RUB'];
export const CURRENCY_SIGNS = { KZT: '₸', USD: '$', EUR: '€', RUB: '₽' } as const;

export type Trend = 'up' | 'down' | 'flat';

export function getTrend(change: string | null | undefined): Trend {
  const sign = Decimal.sign(change ?? 0);
  if (sign === 0) return 'flat';
  return sign > 0 ? 'up' : 'down';
}

/** "469,90", or up to four decimals if `rate` has them. */
export function formatRate(rate: string): string {
  return formatDecimal(rate, 2, 4);
}

/** "939 800" or "939 800,50" */
export function formatAmount(amount: string | Decimal): string {
  return formatDecimal(amount).replace(/,00$/, '');
}

export function appendCurrencySign(text: string, currency: keyof typeof CURRENCY_SIGNS): string {
  return text + NO_BREAK_SPACE + CURRENCY_SIGNS[currency];
}

/** Prefixes `text`, the formatted form of `change`, with a plus if `change` is positive. */
export function prependPlus(text: string, change: string): string {
  return getTrend(change) === 'up' ? `+${text}` : text;
}
