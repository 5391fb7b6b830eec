import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/ui/Chip';
import type { DirectorySearch } from '@/hooks/directory/useDirectorySearch';

const MODES = ['all', 'name', 'address', 'category', 'tags'] as const;

export const ModeChips = memo(function ModeChips({
  search,
}: {
  search: DirectorySearch;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipRow compact>
      {MODES.map((mode) => (
        <Chip
          key={mode}
          compact
          on="header"
          label={t(`directory.modes.${mode}`)}
          isSelected={mode === search.criteria.mode}
          onPress={() => search.updateCriteria({ mode })}
        />
      ))}
    </ChipRow>
  );
});
