import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PinnedFooter } from '@/components/layout/FormPage';
import { QueryList } from '@/components/states/QueryList';
import type { StateMessageProps } from '@/components/states/StateMessage';
import { Button } from '@/components/ui/Button';
import { CardRow } from '@/components/ui/Card';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { SearchField } from '@/components/ui/SearchField';
import type { Option } from '@/components/ui/SegmentedControl';
import type { ListFilters } from '@/hooks/editor/useListFilters';
import type { ListState } from '@/hooks/usePagedQuery';

interface Props<Item, Status> {
  query: ListState<Item>;
  filters: ListFilters<Status>;
  searchPlaceholder: string;
  /** The first option is the default list. */
  statusOptions?: Option<Status>[];
  /** The content of one row of the list's card. */
  renderRow: (item: Item) => ReactNode;
  /** Shown when the default list has no rows. */
  empty: StateMessageProps;
  create?: { label: string; onPress: () => void };
  skeleton?: ReactNode;
}

/** A searchable list of editor records with a status filter and a pinned create button. */
export function EditorList<Item extends { id: string }, Status>({
  query,
  filters,
  searchPlaceholder,
  statusOptions = [],
  renderRow,
  empty,
  create,
  skeleton,
}: Props<Item, Status>): ReactNode {
  const { t } = useTranslation();
  const defaultStatus = statusOptions[0] ? statusOptions[0].value : filters.status;
  const isFiltered = filters.q !== '' || filters.status !== defaultStatus;

  function resetFilters(): void {
    filters.setSearchText('');
    filters.setStatus(defaultStatus);
  }

  const nothingFound: StateMessageProps = {
    icon: 'search-outline',
    title: t('editor.list.nothingFound.title'),
    text: t('editor.list.nothingFound.text'),
    actions: [{ label: t('editor.list.resetFilters'), onPress: resetFilters }],
  };

  return (
    <>
      <QueryList
        query={query}
        listKey={`${filters.status}/${filters.q}`}
        getKey={(item) => item.id}
        renderItem={(item, position) => <CardRow {...position}>{renderRow(item)}</CardRow>}
        empty={isFiltered ? nothingFound : { actions: create && [], ...empty }}
        skeleton={skeleton}
        filters={
          <>
            <SearchField
              placeholder={searchPlaceholder}
              value={filters.searchText}
              onChangeText={filters.setSearchText}
            />
            {statusOptions.length > 0 && (
              <ChoiceChips
                options={statusOptions}
                value={filters.status}
                onChange={filters.setStatus}
              />
            )}
          </>
        }
      />
      {create && (
        <PinnedFooter>
          <Button icon="add" {...create} />
        </PinnedFooter>
      )}
    </>
  );
}
