import { useCallback, useEffect, useMemo, useState } from 'react';

import { EMPTY_CRITERIA, hasSearchTerms, type SearchCriteria } from '@/services/directory';
import { useAppDispatch } from '@/store/hooks';
import { searchRecorded } from '@/store/searchHistory';

const TYPING_DEBOUNCE_MS = 200;

/** Keeps its identity between keystrokes, so memoized components can take it whole. */
export interface DirectorySearch {
  criteria: SearchCriteria;
  updateCriteria: (changes: Partial<SearchCriteria>) => void;
  /** Adds the search to the recent ones. */
  recordSearch: () => void;
  /** Leaves the results, or else the mode. Undefined on the start screen. */
  leaveSearch: (() => void) | undefined;
}

interface DirectorySearchState {
  search: DirectorySearch;
  /** The field's text. `criteria.text` follows it after a pause in typing. */
  typedText: string;
  setTypedText: (text: string) => void;
  submitText: () => void;
}

export function useDirectorySearch(): DirectorySearchState {
  const dispatch = useAppDispatch();
  const [criteria, setCriteria] = useState(EMPTY_CRITERIA);
  const [typedText, setTypedText] = useState('');

  const updateCriteria = useCallback((changes: Partial<SearchCriteria>) => {
    if (changes.text !== undefined) setTypedText(changes.text);
    setCriteria((current) => {
      const next = { ...current, ...changes };
      return next.mode === 'tags' ? next : { ...next, tags: [] };
    });
  }, []);

  useEffect(() => {
    if (typedText === criteria.text) return;
    const timer = setTimeout(
      () => setCriteria((current) => ({ ...current, text: typedText })),
      typedText ? TYPING_DEBOUNCE_MS : 0,
    );
    return () => clearTimeout(timer);
  }, [typedText, criteria.text]);

  const search = useMemo((): DirectorySearch => {
    const hasTerms = hasSearchTerms(criteria);
    function leaveSearch(): void {
      // Tags and categories are picked from a list of their own, which is one step back.
      const hasPicker = criteria.mode === 'tags' || criteria.mode === 'category';
      setTypedText('');
      setCriteria({ ...EMPTY_CRITERIA, mode: hasTerms && hasPicker ? criteria.mode : 'all' });
    }
    return {
      criteria,
      updateCriteria,
      recordSearch: () => dispatch(searchRecorded(criteria)),
      leaveSearch: hasTerms || criteria.mode !== 'all' ? leaveSearch : undefined,
    };
  }, [criteria, dispatch, updateCriteria]);

  function submitText(): void {
    if (typedText !== criteria.text) updateCriteria({ text: typedText });
    dispatch(searchRecorded({ ...criteria, text: typedText }));
  }

  return { search, typedText, setTypedText, submitText };
}
