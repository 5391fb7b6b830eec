import { skipToken } from '@reduxjs/toolkit/query';

import type { FavoriteOrganization } from '@/services/generated';
import { profileApi } from '@/services/profile';
import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/session';

import { type ListState, usePagedQuery } from '../usePagedQuery';

/** The server's largest page, so that one request puts a usual list in the offline cache. */
const PAGE_SIZE = 100;

export function useFavorites(): ListState<FavoriteOrganization> {
  const user = useAppSelector(selectUser);
  return usePagedQuery(
    profileApi.endpoints.listFavoritePages,
    user ? { limit: PAGE_SIZE } : skipToken,
  );
}
