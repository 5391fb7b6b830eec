import {
  api,
  type ListMediaArgs,
  type ListMediaResponse,
  type ListMyMediaArgs,
  type ListMyMediaResponse,
} from './generated';
import { type Cursor, definePagedList, type ListArgs } from './pagedList';

/** One page fills a screen of the three-column grid. The viewer reads the same cache entries. */
export const MEDIA_LIST_ARGS = { limit: 30 };

export const mediaApi = api.injectEndpoints({
  endpoints: (build) => ({
    listMediaPages: build.infiniteQuery<ListMediaResponse, ListArgs<ListMediaArgs>, Cursor>(
      definePagedList('/media', ['media']),
    ),
    listMyMediaPages: build.infiniteQuery<ListMyMediaResponse, ListArgs<ListMyMediaArgs>, Cursor>(
      definePagedList('/me/media', ['media']),
    ),
  }),
});
