import type { TFunction } from 'i18next';

import type { StateMessageProps } from '@/components/states/StateMessage';
import type { DirectorySearch } from '@/hooks/directory/useDirectorySearch';
import { EMPTY_CRITERIA, type SearchCriteria } from '@/services/directory';

interface Suggestion {
  label: string;
  changes: Partial<SearchCriteria>;
}

/** Ways to widen a search that found nothing, the smallest change first. */
function listSuggestions(criteria: SearchCriteria, t: TFunction): Suggestion[] {
  const { text, mode, tags, categoryId, openNow } = criteria;
  const lastTag = tags.at(-1);
  const canSearchEverywhere = Boolean(lastTag ?? text) && (mode !== 'all' || Boolean(categoryId));
  const suggestions: Suggestion[] = [];
  if (openNow) {
    suggestions.push({
      label: t('directory.nothingFound.showClosed'),
      changes: { openNow: false },
    });
  }
  if (lastTag) {
    suggestions.push({
      label: t('directory.nothingFound.removeTag', { tag: lastTag }),
      changes: { tags: tags.slice(0, -1) },
    });
  }
  suggestions.push(
    canSearchEverywhere
      ? {
          label: t('directory.nothingFound.searchEverywhere'),
          changes: { mode: 'all', text: lastTag ?? text, categoryId: undefined },
        }
      : {
          label: t('directory.nothingFound.browseCategories'),
          changes: { ...EMPTY_CRITERIA, mode: 'category', categoryId: undefined },
        },
  );
  return suggestions;
}

function getReason({ text, tags, openNow }: SearchCriteria) {
  if (openNow) return 'openNow';
  if (tags.length > 0) return 'tags';
  return text ? 'text' : 'category';
}

export function describeEmptyResult(
  { criteria, updateCriteria }: DirectorySearch,
  t: TFunction,
): StateMessageProps {
  return {
    icon: 'search-outline',
    title: t('directory.nothingFound.title'),
    text: t(`directory.nothingFound.reasons.${getReason(criteria)}`),
    actions: listSuggestions(criteria, t).map(({ label, changes }, index) => ({
      label,
      variant: index === 0 ? 'primary' : 'secondary',
      onPress: () => updateCriteria(changes),
    })),
  };
}
