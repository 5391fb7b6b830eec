import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CacheBanner } from '@/components/states/CacheBanner';
import { Notice } from '@/components/ui/Notice';
import type { SearchResults } from '@/hooks/directory/useSearchResults';
import type { QueryState } from '@/hooks/useCachedQuery';
import { useErrorText } from '@/hooks/useErrorText';
import type { Pin, PinPage } from '@/services/generated';
import { sortByDistance } from '@/utils/distance';
import { containsPosition, getRegionBounds, type Region } from '@/utils/region';

interface Props {
  pinQuery: QueryState<PinPage>;
  results: SearchResults;
  region: Region | undefined;
  onReveal: (pin: Pin) => void;
}

/** Explains why the map shows no pins, or not all of them. */
export function MapStatus({ pinQuery, results, region, onReveal }: Props): ReactNode {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const { data: page, error } = pinQuery;

  if (error?.status === 'network' && results.data) return <CacheBanner query={results} />;
  if (error) {
    return (
      <Notice
        tone="warning"
        icon="alert-circle-outline"
        text={`${t('directory.map.failed')} ${getErrorText(error).text}`}
        action={{ label: t('common.retry'), onPress: pinQuery.refresh }}
      />
    );
  }
  if (!page || !region) return null;

  const bounds = getRegionBounds(region);
  // A cluster's position does not tell which part of the map its organizations cover.
  if (page.clusters.length === 0 && !page.items.some((pin) => containsPosition(bounds, pin))) {
    const candidates = page.items.length > 0 ? page.items : (results.data ?? []);
    const [nearestPin] = sortByDistance(candidates, region);
    return (
      <Notice
        icon="search-outline"
        text={t(nearestPin ? 'directory.map.outsideViewport' : 'directory.nothingFound.title')}
        action={
          nearestPin && {
            label: t('directory.map.showNearest'),
            onPress: () => onReveal(nearestPin),
          }
        }
      />
    );
  }
  if (page.truncated) return <Notice icon="scan-outline" text={t('directory.map.truncated')} />;
  return (
    page.correctedQuery && (
      <Notice
        icon="sparkles-outline"
        text={t('directory.corrected', { query: page.correctedQuery })}
      />
    )
  );
}
