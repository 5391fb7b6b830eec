import { useMemo } from 'react';

import type { ReviewItem } from '@/services/generated';
import { reviewsApi } from '@/services/reviews';

import { type ListState, usePagedQuery } from '../usePagedQuery';

import { useOwnReview } from './useOwnReview';

/** The organization's reviews, newest first, after the user's own even if that one is hidden. */
export function useOrganizationReviews(organizationId: string): ListState<ReviewItem> {
  const query = usePagedQuery(reviewsApi.endpoints.listOrganizationReviewPages, {
    id: organizationId,
  });
  const { data: ownReview, refresh: refreshOwnReview } = useOwnReview(organizationId);

  const reviews = useMemo(
    () =>
      query.data && ownReview
        ? [ownReview, ...query.data.filter(({ id }) => id !== ownReview.id)]
        : query.data,
    [query.data, ownReview],
  );

  return {
    ...query,
    data: reviews,
    async refresh() {
      await Promise.all([query.refresh(), refreshOwnReview()]);
    },
  };
}
