import { memo, type ReactNode } from 'react';

import { hasSearchTerms } from '@/services/directory';

import { CategoryTree } from '../CategoryTree';
import { ResultList, type ResultListProps } from '../ResultList';
import { StartPage } from '../StartPage';
import { TagCloud } from '../TagCloud';

/** What lies under the header. Memoized, so a keystroke re-renders only the search field. */
export const DirectoryContent = memo(function DirectoryContent(props: ResultListProps): ReactNode {
  const { search } = props;
  if (hasSearchTerms(search.criteria)) return <ResultList {...props} />;
  if (search.criteria.mode === 'tags') return <TagCloud search={search} />;
  if (search.criteria.mode === 'category') return <CategoryTree search={search} />;
  return <StartPage search={search} />;
});
