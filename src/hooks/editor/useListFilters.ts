import { useState } from 'react';

import { useDebouncedValue } from '../useDebouncedValue';
import type { QueryOptions } from '../useOfflineCopy';

/** The options of an editor list's query. */
export const EDITOR_LIST_OPTIONS: QueryOptions = { persist: false, keepPreviousData: true };

export interface ListFilters<Status> {
  searchText: string;
  setSearchText: (text: string) => void;
  /** The debounced, trimmed `searchText`, for the request. */
  q: string;
  status: Status;
  setStatus: (status: Status) => void;
}

export function useListFilters<Status = undefined>(initialStatus: Status): ListFilters<Status> {
  const [searchText, setSearchText] = useState('');
  const [status, setStatus] = useState(initialStatus);
  return { searchText, setSearchText, q: useDebouncedValue(searchText.trim()), status, setStatus };
}
