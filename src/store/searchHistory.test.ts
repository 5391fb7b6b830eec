import { EMPTY_CRITERIA } from '@/services/directory';

import {
  getSearchLabel,
  MAX_RECENT_SEARCH_COUNT,
  searchHistorySlice,
  searchRecorded,
} from './searchHistory';

function recordTexts(texts) {
  const actions = texts.map((text) => searchRecorded({ ...EMPTY_CRITERIA, text }));
  return actions.reduce(searchHistorySlice.reducer, undefined).searches.map(getSearchLabel);
}

test('a repeated search moves to the front, whatever its case', () => {
  expect(recordTexts(['аптека', 'кафе', 'Аптека '])).toEqual(['Аптека', 'кафе']);
});

test('blank text is not recorded', () => {
  expect(recordTexts(['  '])).toEqual([]);
});

test('the history is bounded', () => {
  expect(recordTexts([...'абвгдежзиклм'])).toHaveLength(MAX_RECENT_SEARCH_COUNT);
});
