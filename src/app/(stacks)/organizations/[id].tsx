import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CoverPage } from '@/components/layout/CoverPage';
import { MapCover } from '@/components/organizationDetail/MapCover';
import {
  OrganizationContent,
  OrganizationSkeleton,
} from '@/components/organizationDetail/OrganizationContent';
import { ReviewSheets } from '@/components/reviews/ReviewSheets';
import { ReviewsPreview } from '@/components/reviews/ReviewsPreview';
import { QueryView } from '@/components/states/QueryView';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { useOpenStatusRefresh } from '@/hooks/directory/useOpenStatusRefresh';
import { useOrganizationReviews } from '@/hooks/reviews/useOrganizationReviews';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useLinks } from '@/hooks/useLinks';
import { api } from '@/services/generated';
import { useAppDispatch } from '@/store/hooks';

const MAP_HEIGHT = 150;

export default function OrganizationScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const dispatch = useAppDispatch();
  const { shareItem } = useLinks();
  const query = useCachedQuery(api.endpoints.getOrganization, { id });
  const reviews = useOrganizationReviews(id);
  const organization = query.data;
  useOpenStatusRefresh(organization && [organization]);
  const coverPlaceholder = !query.error && <SkeletonBlock height={2 * MAP_HEIGHT} radius={0} />;

  async function refreshPage(): Promise<void> {
    dispatch(api.util.invalidateTags(['officeRates']));
    await Promise.all([query.refresh(), reviews.refresh()]);
  }

  return (
    <ReviewSheets>
      <CoverPage
        title={organization?.name}
        background="background"
        cover={organization ? <MapCover organization={organization} /> : coverPlaceholder}
        coverHeight={MAP_HEIGHT}
        onShare={
          organization && (() => shareItem('organizations', { id, title: organization.name }))
        }
        onRefresh={refreshPage}
      >
        <QueryView query={query} skeleton={<OrganizationSkeleton />}>
          {(data) => (
            <>
              <OrganizationContent organization={data} />
              <ReviewsPreview organization={data} query={reviews} />
            </>
          )}
        </QueryView>
      </CoverPage>
    </ReviewSheets>
  );
}
