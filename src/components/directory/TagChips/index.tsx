import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/Chip';
import type { DirectorySearch } from '@/hooks/directory/useDirectorySearch';
import { useTagSuggestions } from '@/hooks/directory/useTagSuggestions';

export function SelectedTagChips({ search }: { search: DirectorySearch }): ReactNode {
  const { tags } = search.criteria;
  return tags.map((tag) => (
    <Chip
      key={tag}
      isSelected
      label={tag}
      trailingIcon="close"
      onPress={() => search.updateCriteria({ tags: tags.filter((other) => other !== tag) })}
    />
  ));
}

export function SuggestedTagChips({ search }: { search: DirectorySearch }): ReactNode {
  const { criteria, updateCriteria } = search;
  return useTagSuggestions(criteria).data?.map((tag) => (
    <Chip
      key={tag}
      label={tag}
      onPress={() => updateCriteria({ tags: [...criteria.tags, tag], text: '' })}
    />
  ));
}
