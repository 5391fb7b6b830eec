import { useIsFocused } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useRef, useState } from 'react';

import type { OwnMedia, PublicMedia } from '@/services/generated';
import { MEDIA_LIST_ARGS, mediaApi } from '@/services/media';
import { goBack } from '@/utils/navigation';

import { type ListState, usePagedQuery } from './usePagedQuery';

interface ViewerItems {
  query: ListState<PublicMedia | OwnMedia>;
  item: PublicMedia | OwnMedia | undefined;
  index: number;
  selectItem: (id: string) => void;
}

// The list behind the viewer is already loaded, and a refetch would shift the pages.
const QUERY_OPTIONS = { refetchOnMountOrArgChange: false };

/** Tracks the open item, and closes the viewer when a deletion or a block takes it off the list. */
export function useViewerItems(initialId: string, isOwnList: boolean): ViewerItems {
  const { listMediaPages, listMyMediaPages } = mediaApi.endpoints;
  const feed = usePagedQuery(
    listMediaPages,
    isOwnList ? skipToken : MEDIA_LIST_ARGS,
    QUERY_OPTIONS,
  );
  const own = usePagedQuery(
    listMyMediaPages,
    isOwnList ? MEDIA_LIST_ARGS : skipToken,
    QUERY_OPTIONS,
  );
  const query = isOwnList ? own : feed;
  const [id, selectItem] = useState(initialId);
  const index = query.data?.findIndex((candidate) => candidate.id === id) ?? -1;
  const isFocused = useIsFocused();
  const wasListed = useRef(false);
  const isListed = index >= 0;

  useEffect(() => {
    if (!isFocused) return;
    if (wasListed.current && !isListed) goBack();
    wasListed.current = isListed;
  }, [isFocused, isListed]);

  return { query, item: query.data?.[index], index, selectItem };
}
