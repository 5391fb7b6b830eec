import { api, type ListEditorTagsResponse } from '@/services/generated';

import { EDITOR_LIST_OPTIONS } from '../editor/useListFilters';
import { type QueryState, useCachedQuery } from '../useCachedQuery';
import { useDebouncedValue } from '../useDebouncedValue';

const SUGGESTION_COUNT = 12;

/** The most used tags that match `text`. */
export function useTagSearch(text: string): QueryState<ListEditorTagsResponse> {
  const args = { q: useDebouncedValue(text.trim()), limit: SUGGESTION_COUNT };
  return useCachedQuery(api.endpoints.listEditorTags, args, EDITOR_LIST_OPTIONS);
}
