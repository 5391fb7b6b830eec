import Decimal from 'decimal.js';

import { formatDecimal, parseDecimalInput } from './decimal';

export const RATE_FIELDS = ['buy', 'sell'] as const;
export type RateField = (typeof RATE_FIELDS)[number];

/** The contents of a row's two inputs. */
export type RateTexts = Record<RateField, string>;

type StoredPrices = Record<RateField, string | null>;

export interface RateError {
  field: RateField;
  code: 'required' | 'invalid' | 'sellBelowBuy';
}

export type ParsedRate = { prices: Record<RateField, string> } | { error: RateError };

interface RateIdentity {
  organizationId: string;
  currency: string;
}

export function getRateKey(rate: RateIdentity): string {
  return `${rate.organizationId}/${rate.currency}`;
}

export function getCellKey(rate: RateIdentity, field: RateField): string {
  return `${getRateKey(rate)}/${field}`;
}

export function formatPrice(price: string | null): string {
  return price === null ? '' : formatDecimal(price, 2, 4);
}

export function formatRateTexts({ buy, sell }: StoredPrices): RateTexts {
  return { buy: formatPrice(buy), sell: formatPrice(sell) };
}

/** Compares by value, so `467,5` equals a stored `467.5000`. */
export function isStoredPrice(text: string, price: string | null): boolean {
  if (price === null) return text.trim() === '';
  const parsedPrice = parseDecimalInput(text);
  return parsedPrice !== null && new Decimal(parsedPrice).equals(price);
}

export function parseRateTexts(texts: RateTexts): ParsedRate {
  const prices = { buy: '', sell: '' };
  for (const field of RATE_FIELDS) {
    if (texts[field].trim() === '') return { error: { field, code: 'required' } };
    const price = parseDecimalInput(texts[field]);
    if (price === null || new Decimal(price).isZero()) return { error: { field, code: 'invalid' } };
    prices[field] = price;
  }
  return new Decimal(prices.sell).lessThan(prices.buy)
    ? { error: { field: 'sell', code: 'sellBelowBuy' } }
    : { prices };
}
