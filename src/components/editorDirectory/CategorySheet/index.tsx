import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryView } from '@/components/states/QueryView';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { SkeletonLines } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { type CategoryNode, useCategoryTree } from '@/hooks/editorDirectory/useCategoryTree';
import { useLanguage } from '@/hooks/useLanguage';
import { getLocalName } from '@/locales';
import { isInSubtree, matchesCategory } from '@/utils/categoryTree';

import { CategoryNodeTile } from '../CategoryNodeTile';
import { SheetRow } from '../SheetRow';

/** A sheet is not virtualized, and an import may create hundreds of categories. */
const MAX_ROW_COUNT = 100;

interface Props extends PropsWithChildren {
  title: string;
  selectedIds: string[];
  /** This category and its descendants are not offered. */
  excludedId?: string;
  onSelect: (id: string) => void;
  onClose: () => void;
}

/** Chooses one category from the searchable tree. `children` are rows above the tree. */
export function CategorySheet({
  title,
  selectedIds,
  excludedId,
  onSelect,
  onClose,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const query = useCategoryTree();
  const [searchText, setSearchText] = useState('');

  function describeAncestors({ ancestors }: CategoryNode): string {
    return ancestors.map((ancestor) => getLocalName(ancestor, language)).join(' › ');
  }

  function renderTree(nodes: CategoryNode[]): ReactNode {
    const matches = nodes.filter(
      (node) => !isInSubtree(node, excludedId) && matchesCategory(node, searchText),
    );
    return (
      <View>
        {children}
        {matches.slice(0, MAX_ROW_COUNT).map((node) => (
          <SheetRow
            key={node.id}
            role="radio"
            isChecked={selectedIds.includes(node.id)}
            leading={<CategoryNodeTile node={node} />}
            label={getLocalName(node, language)}
            description={searchText && describeAncestors(node)}
            onPress={() => {
              onClose();
              onSelect(node.id);
            }}
          />
        ))}
        {matches.length === 0 && (
          <Text color="textSecondary">{t('editorDirectory.categories.notFound')}</Text>
        )}
        {matches.length > MAX_ROW_COUNT && (
          <Text color="textSecondary">{t('editorDirectory.categories.narrowSearch')}</Text>
        )}
      </View>
    );
  }

  return (
    <Sheet isOpen title={title} onClose={onClose}>
      <SearchField
        placeholder={t('editorDirectory.categories.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <QueryView query={query} skeleton={<SkeletonLines />}>
        {renderTree}
      </QueryView>
    </Sheet>
  );
}
