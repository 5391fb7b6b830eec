import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OpenNowChip } from '@/components/organizations/OpenNowChip';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { useCategories } from '@/hooks/directory/useCategories';
import type { DirectorySearch } from '@/hooks/directory/useDirectorySearch';
import { useLanguage } from '@/hooks/useLanguage';
import { getLocalName } from '@/locales';

import { SelectedTagChips, SuggestedTagChips } from '../TagChips';

/** The rows of chips that narrow the results. Its children follow "open now". */
export function FilterChips({
  search,
  children,
}: PropsWithChildren<{ search: DirectorySearch }>): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const categories = useCategories().data ?? [];
  const { criteria, updateCriteria } = search;
  const category = categories.find(({ id }) => id === criteria.categoryId);
  const subcategories = categories.filter(
    ({ parentId, organizationCount }) => parentId === criteria.categoryId && organizationCount > 0,
  );

  const categoryChip = criteria.categoryId && (
    <Chip
      isSelected
      label={category ? getLocalName(category, language) : t('directory.modes.category')}
      trailingIcon="close"
      onPress={() => updateCriteria({ categoryId: undefined })}
    />
  );

  return (
    <>
      {criteria.mode === 'tags' && (
        <ChipRow>
          <SelectedTagChips search={search} />
          <SuggestedTagChips search={search} />
        </ChipRow>
      )}
      {subcategories.length > 0 && (
        <ChipRow>
          {categoryChip}
          {subcategories.map((subcategory) => (
            <Chip
              key={subcategory.id}
              label={getLocalName(subcategory, language)}
              onPress={() => updateCriteria({ categoryId: subcategory.id })}
            />
          ))}
        </ChipRow>
      )}
      <ChipRow>
        {subcategories.length === 0 && categoryChip}
        <OpenNowChip value={criteria.openNow} onChange={(openNow) => updateCriteria({ openNow })} />
        {children}
      </ChipRow>
    </>
  );
}
