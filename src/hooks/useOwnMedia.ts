import { useMemo } from 'react';

import type { OwnMedia } from '@/services/generated';
import { MEDIA_LIST_ARGS, mediaApi } from '@/services/media';
import { useAppSelector } from '@/store/hooks';
import { type QueuedUpload, selectQueuedUploads } from '@/store/uploadQueue';

import { type ListState, usePagedQuery } from './usePagedQuery';

const CONVERSION_POLLING_INTERVAL_MS = 5000;

interface OwnMediaList extends ListState<QueuedUpload | OwnMedia> {
  /** The queue is shown alone, because the server's list is neither loaded nor cached. */
  isQueueOnly: boolean;
}

/** The account's queued uploads, newest first, followed by its items on the server. */
export function useOwnMedia(): OwnMediaList {
  const endpoint = mediaApi.endpoints.listMyMediaPages;
  const query = usePagedQuery(endpoint, MEDIA_LIST_ARGS);
  const items = query.data;
  const uploads = useAppSelector(selectQueuedUploads);

  endpoint.useInfiniteQuerySubscription(MEDIA_LIST_ARGS, {
    skip: !items?.some((item) => item.isConverting),
    pollingInterval: CONVERSION_POLLING_INTERVAL_MS,
    skipPollingIfUnfocused: true,
  });

  const data = useMemo(
    () => (uploads.length > 0 ? [...[...uploads].reverse(), ...(items ?? [])] : items),
    [uploads, items],
  );
  return { ...query, data, isQueueOnly: uploads.length > 0 && !items };
}
