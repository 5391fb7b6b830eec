import {
  api,
  type ListBlocksArgs,
  type ListBlocksResponse,
  type ListFavoritesArgs,
  type ListFavoritesResponse,
} from './generated';
import { type Cursor, definePagedList, type ListArgs } from './pagedList';

export const profileApi = api.injectEndpoints({
  endpoints: (build) => ({
    listFavoritePages: build.infiniteQuery<
      ListFavoritesResponse,
      ListArgs<ListFavoritesArgs>,
      Cursor
    >(definePagedList('/me/favorites', ['favorites'])),
    listBlockPages: build.infiniteQuery<ListBlocksResponse, ListArgs<ListBlocksArgs>, Cursor>(
      definePagedList('/me/blocks', ['blocks']),
    ),
  }),
});
