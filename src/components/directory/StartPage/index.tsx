import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollPage } from '@/components/layout/ScrollPage';
import { QueryView } from '@/components/states/QueryView';
import { StateMessage } from '@/components/states/StateMessage';
import { useCategories } from '@/hooks/directory/useCategories';
import type { DirectorySearch } from '@/hooks/directory/useDirectorySearch';
import { useOpenStatusRefresh } from '@/hooks/directory/useOpenStatusRefresh';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useUserPosition } from '@/hooks/useUserPosition';
import { api } from '@/services/generated';

import { CategoryGrid, CategoryGridSkeleton } from '../CategoryGrid';
import { FeaturedOrganizations } from '../FeaturedOrganizations';
import { RecentSearches } from '../RecentSearches';

const FEATURED_ARGS = { limit: 8 };

export function StartPage({ search }: { search: DirectorySearch }): ReactNode {
  const { t } = useTranslation();
  const categories = useCategories();
  const { status, roundedPosition } = useUserPosition();
  const nearbyArgs = roundedPosition && { ...roundedPosition, sort: 'distance' as const };
  const featured = useCachedQuery(
    api.endpoints.searchOrganizations,
    status === 'checking' ? skipToken : { ...FEATURED_ARGS, ...nearbyArgs },
    { keepPreviousData: true, offlineArgs: FEATURED_ARGS },
  );
  useOpenStatusRefresh(featured.data?.items);

  async function refreshPage(): Promise<void> {
    await Promise.all([categories.refresh(), featured.refresh()]);
  }

  return (
    <ScrollPage onRefresh={refreshPage}>
      <QueryView
        query={{ ...categories, refresh: refreshPage }}
        skeleton={<CategoryGridSkeleton />}
      >
        {(items) =>
          featured.data?.items.length === 0 ? (
            <StateMessage
              icon="storefront-outline"
              title={t('directory.empty.title')}
              text={t('directory.empty.text')}
              actions={[{ label: t('common.refresh'), onPress: refreshPage }]}
            />
          ) : (
            <>
              <CategoryGrid
                categories={items}
                onSelect={(categoryId) => search.updateCriteria({ categoryId })}
                onShowAll={() => search.updateCriteria({ mode: 'category' })}
              />
              <RecentSearches onSelect={search.updateCriteria} />
              <FeaturedOrganizations query={featured} />
            </>
          )
        }
      </QueryView>
    </ScrollPage>
  );
}
