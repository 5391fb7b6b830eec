import { skipToken } from '@reduxjs/toolkit/query';

import { api, type OwnReview } from '@/services/generated';
import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/session';

import { type QueryState, useCachedQuery } from '../useCachedQuery';

/** `data` is null if the user has no review of the organization, and undefined for a guest. */
export function useOwnReview(organizationId: string): QueryState<OwnReview | null> {
  const user = useAppSelector(selectUser);
  const query = useCachedQuery(api.endpoints.listOwnReviews, user ? { organizationId } : skipToken);
  return { ...query, data: query.data && (query.data.items[0] ?? null) };
}
