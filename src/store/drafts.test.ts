import { draftEdited, draftsSlice, MAX_DRAFT_CHARACTERS, MAX_DRAFT_COUNT } from './drafts';

function listKeysAfterEdits(edits) {
  const actions = edits.map(([key, length = 1]) =>
    draftEdited({ key, changes: { text: 'я'.repeat(length) } }),
  );
  const state = actions.reduce(draftsSlice.reducer, draftsSlice.getInitialState());
  return state.items.map(({ key }) => key);
}

test('past the count limit, the least recently edited draft is evicted', () => {
  const edits = Array.from({ length: MAX_DRAFT_COUNT }, (_, index) => [`draft-${index}`]);

  const keys = listKeysAfterEdits([...edits, ['draft-0'], ['newest']]);

  expect(edits.flat().filter((key) => !keys.includes(key))).toEqual(['draft-1']);
});

test('past the size limit, the oldest draft is evicted', () => {
  const edits = ['first', 'second', 'third'].map((key) => [key, MAX_DRAFT_CHARACTERS / 3]);

  expect(listKeysAfterEdits(edits)).toEqual(['third', 'second']);
});

test('an oversized text evicts no draft', () => {
  expect(listKeysAfterEdits([['first'], ['oversized', MAX_DRAFT_CHARACTERS]])).toEqual(['first']);
});
