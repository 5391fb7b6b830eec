import type { SearchCriteria } from '@/services/directory';
import { api } from '@/services/generated';

import { useCachedQuery } from '../useCachedQuery';
import type { ListState } from '../usePagedQuery';

const SUGGESTION_COUNT = 40;

/** The labels of the most used tags that match the typed text and are not yet selected. */
export function useTagSuggestions({ text, tags }: SearchCriteria): ListState<string> {
  const q = text.trim();
  const query = useCachedQuery(
    api.endpoints.listTags,
    { q, limit: SUGGESTION_COUNT },
    { keepPreviousData: true, persist: !q },
  );
  const labels = query.data?.items.map(({ label }) => label);
  return { ...query, data: labels?.filter((label) => !tags.includes(label)) };
}
