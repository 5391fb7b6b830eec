import { MAX_CACHE_CHARACTERS, offlineCacheSlice, responseCached } from './offlineCache';

function cacheResponses(responses) {
  const actions = responses.map(([endpointName, key, share], index) =>
    responseCached({
      endpointName,
      key,
      data: 'я'.repeat(MAX_CACHE_CHARACTERS * share),
      fetchedAt: index,
    }),
  );
  return Object.keys(actions.reduce(offlineCacheSlice.reducer, undefined).entries);
}

test('the oldest entry of the largest endpoint is evicted first', () => {
  const keys = cacheResponses([
    ['news', 'news', 0.3],
    ['search', 'old search', 0.4],
    ['search', 'new search', 0.4],
  ]);

  expect(keys).toEqual(['news', 'new search']);
});

test('a response larger than the whole cache displaces nothing', () => {
  const keys = cacheResponses([
    ['news', 'news', 0.1],
    ['article', 'huge article', 1.1],
  ]);

  expect(keys).toEqual(['news']);
});
