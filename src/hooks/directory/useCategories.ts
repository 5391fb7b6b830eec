import { api, type CategoryItem } from '@/services/generated';

import { useCachedQuery } from '../useCachedQuery';
import type { ListState } from '../usePagedQuery';

export function useCategories(): ListState<CategoryItem> {
  const query = useCachedQuery(api.endpoints.listCategories, undefined);
  return { ...query, data: query.data?.items };
}
