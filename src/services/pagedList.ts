import type { addTagTypes } from './generated';

export interface Page<Item> {
  items: Item[];
  nextCursor?: string | null;
}

export type Cursor = string | null;
export type ListArgs<GeneratedArgs> = Omit<GeneratedArgs, 'cursor'>;

type CacheTag = (typeof addTagTypes)[number];

interface PagedListDefinition<Args> {
  query: (request: { queryArg: Args; pageParam: Cursor }) => { url: string; params: object };
  providesTags: CacheTag[];
  infiniteQueryOptions: {
    initialPageParam: Cursor;
    getNextPageParam: (lastPage: Page<unknown>) => Cursor | undefined;
  };
}

/**
 * The definition of a cursor-paged `infiniteQuery`; the generator emits only single pages.
 * An `id` argument fills `{id}` in `path`, and the other arguments become the query string.
 */
export function definePagedList<Args extends object>(
  path: string,
  providesTags: CacheTag[],
): PagedListDefinition<Args> {
  return {
    query: ({ queryArg, pageParam }) => {
      const { id = '', ...params }: { id?: string } = queryArg;
      const url = path.replace('{id}', encodeURIComponent(id));
      return { url, params: { ...params, cursor: pageParam } };
    },
    providesTags,
    infiniteQueryOptions: {
      initialPageParam: null,
      getNextPageParam: (lastPage) => lastPage.nextCursor,
    },
  };
}
