import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { SearchCriteria } from '@/services/directory';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { getSearchLabel, searchHistoryCleared, selectRecentSearches } from '@/store/searchHistory';
import { spacing } from '@/theme';

export function RecentSearches({
  onSelect,
}: {
  onSelect: (search: SearchCriteria) => void;
}): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const searches = useAppSelector(selectRecentSearches);
  if (searches.length === 0) return null;

  return (
    <>
      <Row style={styles.header}>
        <SectionTitle>{t('directory.recent.title')}</SectionTitle>
        <Touchable
          aria-label={t('directory.recent.clear')}
          hitSlop={spacing.md}
          onPress={() => dispatch(searchHistoryCleared())}
        >
          <Text weight="semibold" color="primary">
            {t('common.clear')}
          </Text>
        </Touchable>
      </Row>
      <ChipRow>
        {searches.map((search) => (
          <Chip
            key={getSearchLabel(search)}
            icon="time-outline"
            label={getSearchLabel(search)}
            onPress={() => onSelect(search)}
          />
        ))}
      </ChipRow>
    </>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'baseline', justifyContent: 'space-between' },
});
