import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OrganizationRow } from '@/components/organizations/OrganizationRow';
import { QueryPlaceholder } from '@/components/states/QueryView';
import { CardGroup } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useDevice } from '@/device';
import type { QueryState } from '@/hooks/useCachedQuery';
import { useUserPosition } from '@/hooks/useUserPosition';
import type { SearchPage } from '@/services/generated';
import { sortByDistance } from '@/utils/distance';

function getTitleKey(
  { data, error }: QueryState<SearchPage>,
  hasPosition: boolean,
): 'general' | 'nearby' | 'topRated' {
  // After a failed request the rows are a cached list, made for any position or for none.
  if (error) return 'general';
  if (hasPosition) return 'nearby';
  return data?.items[0]?.ratingCount ? 'topRated' : 'general';
}

/** The nearest organizations, or the best rated with an invitation to allow location. */
export function FeaturedOrganizations({ query }: { query: QueryState<SearchPage> }): ReactNode {
  const { t } = useTranslation();
  const { links } = useDevice();
  const { status, position, requestPosition } = useUserPosition();
  const items = query.data?.items;
  const titleKey = getTitleKey(query, Boolean(position));

  return (
    <>
      {status !== 'checking' && <SectionTitle>{t(`directory.featured.${titleKey}`)}</SectionTitle>}
      {status !== 'checking' && !position && !query.error && (
        <Notice
          icon="location-outline"
          text={t('directory.featured.invitation')}
          action={
            status === 'denied'
              ? { label: t('common.openSettings'), onPress: links.openSettings }
              : { label: t('directory.featured.showNearby'), onPress: requestPosition }
          }
        />
      )}
      {items ? (
        <CardGroup>
          {(position ? sortByDistance(items, position) : items).map((organization) => (
            <OrganizationRow key={organization.id} organization={organization} />
          ))}
        </CardGroup>
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </>
  );
}
