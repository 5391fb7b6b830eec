import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { accountChanged } from './session';

/**
 * Android's storage reads at most 2 MB a key. Cyrillic takes two bytes a character, and the
 * persistence layer escapes the JSON once more.
 */
export const MAX_CACHE_CHARACTERS = 800_000;

const entrySchema = z.object({
  endpointName: z.string(),
  data: z.unknown(),
  fetchedAt: z.number(),
  characterCount: z.number(),
});
const cacheSchema = z.object({ entries: z.record(z.string(), entrySchema) });

export type CacheEntry = z.infer<typeof entrySchema>;
export type OfflineCache = z.infer<typeof cacheSchema>;

export function isOfflineCache(value: unknown): value is OfflineCache {
  return cacheSchema.safeParse(value).success;
}

/**
 * Returns the key to evict, or nothing if `entries` fit. The oldest entry of the largest endpoint
 * goes first, so that many searches cannot displace the news or the rates.
 */
function findKeyToEvict(entries: OfflineCache['entries']): string | undefined {
  const sizeByEndpoint: Record<string, number> = {};
  for (const { endpointName, characterCount } of Object.values(entries)) {
    sizeByEndpoint[endpointName] = (sizeByEndpoint[endpointName] ?? 0) + characterCount;
  }
  const sizes = Object.values(sizeByEndpoint);
  if (sizes.reduce((sum, size) => sum + size, 0) <= MAX_CACHE_CHARACTERS) return undefined;

  const largestSize = Math.max(...sizes);
  const candidates = Object.entries(entries)
    .filter(([, entry]) => sizeByEndpoint[entry.endpointName] === largestSize)
    .sort(([, first], [, second]) => first.fetchedAt - second.fetchedAt);
  return candidates[0]?.[0];
}

const initialState: OfflineCache = { entries: {} };

/** The last response of each query. It outlives RTK Query's entries, invalidation and restarts. */
export const offlineCacheSlice = createSlice({
  name: 'offlineCache',
  initialState,
  reducers: {
    responseCached(
      state,
      action: PayloadAction<{ key: string } & Omit<CacheEntry, 'characterCount'>>,
    ) {
      const { key, ...entry } = action.payload;
      state.entries[key] = { ...entry, characterCount: JSON.stringify(action.payload).length };
      let evictedKey;
      while ((evictedKey = findKeyToEvict(state.entries))) delete state.entries[evictedKey];
    },
    responseRemoved(state, action: PayloadAction<string>) {
      delete state.entries[action.payload];
    },
    offlineCacheCleared: () => initialState,
  },
  extraReducers: (builder) => builder.addCase(accountChanged, () => initialState),
});

export const { responseCached, responseRemoved, offlineCacheCleared } = offlineCacheSlice.actions;
