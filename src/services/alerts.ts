import Decimal from 'decimal.js';
import { randomUUID } from 'expo-crypto';

import { formatDecimal, parseDecimalInput } from '@/utils/decimal';

import type { Alert, AlertWindow, QuoteSymbol } from './generated';

export const ALERT_WINDOWS: AlertWindow[] = ['1h', '24h'];
export const THRESHOLD_PCT = { min: 0.5, max: 20, step: 0.5, initial: 1 } as const;

export type AlertDraft = Omit<Alert, 'lastFiredAt'>;

/** A new alert for `symbol`, on a window that none of `alerts` uses if there is one. */
export function createAlertDraft(symbol: QuoteSymbol, alerts: Alert[]): AlertDraft {
  const unusedWindow = ALERT_WINDOWS.find((window) => !findAlert(alerts, symbol, window));
  return {
    id: randomUUID(),
    symbol,
    thresholdPct: THRESHOLD_PCT.initial,
    window: unusedWindow ?? '1h',
    enabled: true,
  };
}

export function findAlert(
  alerts: Alert[],
  symbol: QuoteSymbol,
  window: AlertWindow,
): Alert | undefined {
  return alerts.find((alert) => alert.symbol === symbol && alert.window === window);
}

/** "1" or "0,75" */
export function formatThreshold(thresholdPct: number): string {
  return formatDecimal(new Decimal(thresholdPct), 0, 2);
}

/** Returns null unless `text` is within `THRESHOLD_PCT` and has at most two decimals. */
export function parseThreshold(text: string): number | null {
  const parsedText = parseDecimalInput(text);
  if (parsedText === null) return null;
  const threshold = new Decimal(parsedText);
  const isInRange = threshold.gte(THRESHOLD_PCT.min) && threshold.lte(THRESHOLD_PCT.max);
  return isInRange && threshold.decimalPlaces() <= 2 ? threshold.toNumber() : null;
}

/** The next multiple of the step above (1) or below (-1) `thresholdPct`, within the limits. */
export function stepThreshold(thresholdPct: number, direction: 1 | -1): number {
  const { min, max, step } = THRESHOLD_PCT;
  return new Decimal(thresholdPct)
    .toNearest(step, direction > 0 ? Decimal.ROUND_FLOOR : Decimal.ROUND_CEIL)
    .plus(direction * step)
    .clampedTo(min, max)
    .toNumber();
}
