import {
  api,
  type ListPinsArgs,
  type SearchMode,
  type SearchOrganizationsArgs,
  type SearchOrganizationsResponse,
} from './generated';
import { type Cursor, definePagedList, type ListArgs } from './pagedList';

export const directoryApi = api.injectEndpoints({
  endpoints: (build) => ({
    searchOrganizationPages: build.infiniteQuery<
      SearchOrganizationsResponse,
      ListArgs<SearchOrganizationsArgs>,
      Cursor
    >(definePagedList('/organizations', ['organizations'])),
  }),
});

export interface SearchCriteria {
  /** In tag mode it narrows the offered tags, not the results. */
  text: string;
  mode: SearchMode;
  tags: string[];
  categoryId?: string;
  openNow: boolean;
}

export const EMPTY_CRITERIA: SearchCriteria = { text: '', mode: 'all', tags: [], openNow: false };

type FilterArgs = Pick<ListPinsArgs, 'q' | 'mode' | 'tags' | 'categoryId' | 'openNow'>;

/** Omits whatever does not affect the results, so that equal searches share a cache entry. */
export function buildFilterArgs(criteria: SearchCriteria): FilterArgs {
  const { text, mode, tags, categoryId, openNow } = criteria;
  const q = mode === 'tags' ? '' : text.trim().toLowerCase();
  return {
    ...(q && { q, mode }),
    ...(tags.length > 0 && { tags, mode }),
    ...(categoryId && { categoryId }),
    ...(openNow && { openNow }),
  };
}

/** Whether `criteria` name something to find. "Open now" alone does not. */
export function hasSearchTerms(criteria: SearchCriteria): boolean {
  const { q, tags, categoryId } = buildFilterArgs(criteria);
  return Boolean(q ?? tags ?? categoryId);
}
