import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ScrollPage } from '@/components/layout/ScrollPage';
import { QueryView } from '@/components/states/QueryView';
import { StateMessage } from '@/components/states/StateMessage';
import { Row } from '@/components/ui/Row';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SkeletonLines } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import type { DirectorySearch } from '@/hooks/directory/useDirectorySearch';
import { useTagSuggestions } from '@/hooks/directory/useTagSuggestions';
import { spacing } from '@/theme';

import { SuggestedTagChips } from '../TagChips';

/** Tag mode before the first tag is selected. */
export function TagCloud({ search }: { search: DirectorySearch }): ReactNode {
  const { t } = useTranslation();
  const suggestions = useTagSuggestions(search.criteria);
  return (
    <ScrollPage onRefresh={suggestions.refresh}>
      <QueryView query={suggestions} skeleton={<SkeletonLines />}>
        {(labels) =>
          labels.length === 0 ? (
            <StateMessage
              icon="pricetags-outline"
              title={t('directory.nothingFound.title')}
              text={t('directory.tags.none')}
              actions={[
                {
                  label: t('directory.nothingFound.searchEverywhere'),
                  onPress: () => search.updateCriteria({ mode: 'all' }),
                },
              ]}
            />
          ) : (
            <>
              <SectionTitle>{t('directory.tags.title')}</SectionTitle>
              <Text color="textSecondary">{t('directory.tags.hint')}</Text>
              <Row wrap style={styles.tags}>
                <SuggestedTagChips search={search} />
              </Row>
            </>
          )
        }
      </QueryView>
    </ScrollPage>
  );
}

const styles = StyleSheet.create({ tags: { rowGap: spacing.sm } });
