import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueryView } from '@/components/states/QueryView';
import { MenuRow } from '@/components/ui/MenuRow';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { SkeletonLines } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { EDITOR_LIST_OPTIONS, useListFilters } from '@/hooks/editor/useListFilters';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { api, type OrganizationSummary } from '@/services/generated';

const RESULT_COUNT = 5;

interface Props {
  onSelect: (organization: OrganizationSummary) => void;
  onClose: () => void;
}

export function OrganizationSearchSheet({ onSelect, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { searchText, setSearchText, q } = useListFilters(undefined);
  const query = useCachedQuery(
    api.endpoints.searchOrganizations,
    { q, limit: RESULT_COUNT },
    EDITOR_LIST_OPTIONS,
  );
  return (
    <Sheet isOpen onClose={onClose} title={t('editorContent.venue.linked')}>
      <SearchField
        placeholder={t('editorContent.venue.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <View style={styles.results}>
        <QueryView query={query} skeleton={<SkeletonLines />}>
          {({ items }) =>
            items.length === 0 ? (
              <Text color="textSecondary">{t('editorContent.venue.nothingFound')}</Text>
            ) : (
              <View style={styles.rows}>
                {items.map((organization) => (
                  <MenuRow
                    key={organization.id}
                    icon="business-outline"
                    label={organization.name}
                    description={organization.address}
                    trailingIcon={null}
                    onPress={() => {
                      onClose();
                      onSelect(organization);
                    }}
                  />
                ))}
              </View>
            )
          }
        </QueryView>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The sheet would otherwise change its height with each typed letter.
  results: { minHeight: 56 * RESULT_COUNT },
  rows: { marginHorizontal: -14 },
});
