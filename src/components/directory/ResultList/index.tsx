import { type ReactNode, useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { MapToggle } from '@/components/map/MapToggle';
import { RouteSheet } from '@/components/map/RouteSheet';
import { OrganizationRow } from '@/components/organizations/OrganizationRow';
import { QueryList } from '@/components/states/QueryList';
import { CardRow } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import type { DirectorySearch } from '@/hooks/directory/useDirectorySearch';
import { useSearchResults } from '@/hooks/directory/useSearchResults';
import { useRouteLauncher } from '@/hooks/useRouteLauncher';
import { sizes, spacing } from '@/theme';
import type { Coordinates } from '@/utils/region';

import { FilterChips } from '../FilterChips';
import { SortChip, type SortProps } from '../SortChip';

import { describeEmptyResult } from './describeEmptyResult';

export interface ResultListProps extends SortProps {
  search: DirectorySearch;
  onShowMap: () => void;
}

export function ResultList({ search, sort, onChangeSort, onShowMap }: ResultListProps): ReactNode {
  const { t } = useTranslation();
  const results = useSearchResults(search.criteria, sort);
  const { openRoute, routeSheet } = useRouteLauncher();
  const [firstResult] = results.data ?? [];

  // The rows' callbacks stay stable, so that a row which remains in the results does not re-render.
  const latestSearch = useRef(search);
  useEffect(() => {
    latestSearch.current = search;
  });
  const finishSearch = useCallback(() => {
    Keyboard.dismiss();
    latestSearch.current.recordSearch();
  }, []);
  const startRoute = useCallback(
    (destination: Coordinates) => {
      finishSearch();
      void openRoute(destination);
    },
    [finishSearch, openRoute],
  );

  return (
    <View style={styles.container}>
      <QueryList
        query={results}
        filters={
          <FilterChips search={search}>
            <SortChip sort={sort} onChangeSort={onChangeSort} />
          </FilterChips>
        }
        listKey={`${sort}:${search.criteria.openNow}`}
        scrollKey={firstResult?.id}
        header={
          firstResult &&
          results.correctedQuery && (
            <Notice
              icon="sparkles-outline"
              text={t('directory.corrected', { query: results.correctedQuery })}
            />
          )
        }
        getKey={(organization) => organization.id}
        renderItem={(organization, { isFirst, isLast }) => (
          <CardRow isFirst={isFirst} isLast={isLast}>
            <OrganizationRow
              organization={organization}
              onOpen={finishSearch}
              onRoute={startRoute}
            />
          </CardRow>
        )}
        empty={describeEmptyResult(search, t)}
        bottomSpace={sizes.touchTarget + spacing.sm}
      />
      {firstResult && (
        <MapToggle
          target="map"
          onPress={() => {
            finishSearch();
            onShowMap();
          }}
        />
      )}
      <RouteSheet {...routeSheet} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
