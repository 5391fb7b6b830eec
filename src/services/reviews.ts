import {
  api,
  type ListOrganizationReviewsArgs,
  type ListOrganizationReviewsResponse,
  type ListOwnReviewsArgs,
  type ListOwnReviewsResponse,
} from './generated';
import { type Cursor, definePagedList, type ListArgs } from './pagedList';

export const reviewsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listOrganizationReviewPages: build.infiniteQuery<
      ListOrganizationReviewsResponse,
      ListArgs<ListOrganizationReviewsArgs>,
      Cursor
    >(definePagedList('/organizations/{id}/reviews', ['reviews'])),
    listOwnReviewPages: build.infiniteQuery<
      ListOwnReviewsResponse,
      ListArgs<ListOwnReviewsArgs>,
      Cursor
    >(definePagedList('/me/reviews', ['reviews'])),
  }),
});
