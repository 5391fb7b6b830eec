import { useState } from 'react';

import {
  api,
  type HistoryRange,
  type Quote,
  type QuoteHistory,
  type QuoteSymbol,
} from '@/services/generated';

import { type QueryState, useCachedQuery } from '../useCachedQuery';

export interface QuoteDetail {
  /** Its data is null if the feed has no quote for the symbol. Its refresh includes the history. */
  quoteQuery: QueryState<Quote | null>;
  historyQuery: QueryState<QuoteHistory>;
  range: HistoryRange;
  setRange: (range: HistoryRange) => void;
}

export function useQuoteDetail(symbol: QuoteSymbol): QuoteDetail {
  const [range, setRange] = useState<HistoryRange>('7d');
  const listQuery = useCachedQuery(api.endpoints.listQuotes, undefined);
  const historyQuery = useCachedQuery(api.endpoints.getQuoteHistory, { symbol, range });
  const { data, fetchedAt } = listQuery;

  const quoteQuery: QuoteDetail['quoteQuery'] = {
    ...listQuery,
    data: data && (data.items.find((quote) => quote.symbol === symbol) ?? null),
    // The offline banner names the older of the two responses.
    fetchedAt: fetchedAt && Math.min(fetchedAt, historyQuery.fetchedAt ?? fetchedAt),
    async refresh() {
      await Promise.all([listQuery.refresh(), historyQuery.refresh()]);
    },
  };
  return { quoteQuery, historyQuery, range, setRange };
}
