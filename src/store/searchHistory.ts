import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SearchCriteria } from '@/services/directory';

import { accountChanged } from './session';

export const MAX_RECENT_SEARCH_COUNT = 8;

/** The typed text or the tags; empty for a category opened without either. */
export function getSearchLabel({ text, mode, tags }: SearchCriteria): string {
  return mode === 'tags' ? tags.join(' + ') : text.trim();
}

export function haveSameLabel(first: SearchCriteria, second: SearchCriteria): boolean {
  return getSearchLabel(first).toLowerCase() === getSearchLabel(second).toLowerCase();
}

const initialState: { searches: SearchCriteria[] } = { searches: [] };

/** Newest first. An entry keeps its filters, so that repeating it offline finds its cached list. */
export const searchHistorySlice = createSlice({
  name: 'searchHistory',
  initialState,
  reducers: {
    searchRecorded(state, { payload: search }: PayloadAction<SearchCriteria>) {
      if (!getSearchLabel(search)) return;
      const otherSearches = state.searches.filter((other) => !haveSameLabel(other, search));
      state.searches = [search, ...otherSearches].slice(0, MAX_RECENT_SEARCH_COUNT);
    },
    searchHistoryCleared: () => initialState,
  },
  extraReducers: (builder) => builder.addCase(accountChanged, () => initialState),
  selectors: { selectRecentSearches: (state) => state.searches },
});

export const { searchRecorded, searchHistoryCleared } = searchHistorySlice.actions;
export const { selectRecentSearches } = searchHistorySlice.selectors;
