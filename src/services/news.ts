import { api, type ListNewsArgs, type ListNewsResponse } from './generated';
import { type Cursor, definePagedList, type ListArgs } from './pagedList';

export const newsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listNewsPages: build.infiniteQuery<ListNewsResponse, ListArgs<ListNewsArgs>, Cursor>(
      definePagedList('/news', ['news']),
    ),
  }),
});
