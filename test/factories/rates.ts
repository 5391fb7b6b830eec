import type { Alert, OfficialRateItem, Quote, RankedOffice } from '@/services/generated';

export const HOUR_MS = 60 * 60 * 1000;

export function buildOffice(
  fields: Partial<RankedOffice> = {},
  updatedAtMs = Date.now(),
): RankedOffice {
  const addHours = (hourCount: number) => new Date(updatedAtMs + hourCount * HOUR_MS).toISOString();
  return {
    organizationId: 'office-1',
    name: 'Алтын',
    address: 'Абая, 52',
    lat: 51.13,
    lng: 71.43,
    openStatus: { state: 'open', changesAt: null },
    currency: 'USD',
    buy: '468.00',
    sell: '469.90',
    updatedAt: addHours(0),
    staleAt: addHours(24),
    expiresAt: addHours(72),
    ...fields,
  };
}

export function buildQuote(fields: Partial<Quote> = {}): Quote {
  return {
    symbol: 'USDKZT',
    value: '470.50',
    unit: 'KZT',
    at: new Date().toISOString(),
    changePct: '0.42',
    sparkline: ['468.00', '470.50'],
    ...fields,
  };
}

export function buildOfficialRate(fields: Partial<OfficialRateItem> = {}): OfficialRateItem {
  return {
    currency: 'USD',
    nameRu: 'Доллар США',
    nameKk: 'АҚШ доллары',
    rateKzt: '470.12',
    quant: 1,
    unitRate: '470.1200',
    change: '1.2000',
    changePct: '0.26',
    rateDate: '2020-11-08',
    fixedOn: '2020-11-06',
    ...fields,
  };
}

export function buildAlert(fields: Partial<Alert> = {}): Alert {
  return {
    id: 'alert-1',
    symbol: 'USDKZT',
    thresholdPct: 1,
    window: '1h',
    enabled: true,
    lastFiredAt: null,
    ...fields,
  };
}
