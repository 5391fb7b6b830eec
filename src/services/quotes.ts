import Decimal from 'decimal.js';

import { formatDecimal } from '@/utils/decimal';
import { appendCurrencySign } from '@/utils/money';

import type { OfficeCurrency, QuoteSymbol, QuoteUnit } from './generated';

export const QUOTE_SYMBOLS: QuoteSymbol[] = ['USDKZT', 'EURKZT', 'RUBKZT', 'BRENT', 'XAU'];

/** The base currency of each currency pair; a commodity has none. */
export const BASE_CURRENCIES: Partial<Record<QuoteSymbol, OfficeCurrency>> = {
  USDKZT: 'USD',
  EURKZT: 'EUR',
  RUBKZT: 'RUB',
};

/** Below 10, two decimals would hide most of a day's movement, so up to four are kept. */
export function formatQuoteValue(value: string): string {
  return formatDecimal(value, 2, new Decimal(value).lessThan(10) ? 4 : 2);
}

/** "470,50 ₸" */
export function formatQuotePrice(value: string, unit: QuoteUnit): string {
  return appendCurrencySign(formatQuoteValue(value), unit);
}
