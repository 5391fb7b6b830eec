import {
  api,
  type ListEditorEventsArgs,
  type ListEditorEventsResponse,
  type ListEditorNewsArgs,
  type ListEditorNewsResponse,
  type ListModeratedReviewsArgs,
  type ListModeratedReviewsResponse,
  type ListModerationMediaArgs,
  type ListModerationMediaResponse,
  type ListUsersArgs,
  type ListUsersResponse,
} from './generated';
import { type Cursor, definePagedList, type ListArgs } from './pagedList';

export const editorContentApi = api.injectEndpoints({
  endpoints: (build) => ({
    listEditorNewsPages: build.infiniteQuery<
      ListEditorNewsResponse,
      ListArgs<ListEditorNewsArgs>,
      Cursor
    >(definePagedList('/editor/news', ['news'])),
    listEditorEventPages: build.infiniteQuery<
      ListEditorEventsResponse,
      ListArgs<ListEditorEventsArgs>,
      Cursor
    >(definePagedList('/editor/events', ['events'])),
    listModerationMediaPages: build.infiniteQuery<
      ListModerationMediaResponse,
      ListArgs<ListModerationMediaArgs>,
      Cursor
    >(definePagedList('/editor/moderation/media', ['media'])),
    listModeratedReviewPages: build.infiniteQuery<
      ListModeratedReviewsResponse,
      ListArgs<ListModeratedReviewsArgs>,
      Cursor
    >(definePagedList('/editor/moderation/reviews', ['reviews'])),
    listUserPages: build.infiniteQuery<ListUsersResponse, ListArgs<ListUsersArgs>, Cursor>(
      definePagedList('/editor/users', ['account']),
    ),
  }),
});
