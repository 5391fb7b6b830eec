import { api, type ListEventsArgs, type ListEventsResponse } from './generated';
import { type Cursor, definePagedList, type ListArgs } from './pagedList';

export const eventsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listEventPages: build.infiniteQuery<ListEventsResponse, ListArgs<ListEventsArgs>, Cursor>(
      definePagedList('/events', ['events']),
    ),
  }),
});
