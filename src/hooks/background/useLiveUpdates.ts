import { useEffect } from 'react';

import { useDevice } from '@/device';
import { api } from '@/services/generated';
import { subscribeToLiveUpdates } from '@/services/liveUpdates';
import { selectIsOnline } from '@/store/connectivity';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { getServerUrl } from '@/store/serverUrl';

import { useIsForeground } from '../useIsForeground';

/** Refetches the open quote and office rate queries when the server announces a change. */
export function useLiveUpdates(): void {
  const { sockets } = useDevice();
  const dispatch = useAppDispatch();
  const isForeground = useIsForeground();
  const isOnline = useAppSelector(selectIsOnline);

  useEffect(() => {
    if (!isForeground || !isOnline) return;
    const url = dispatch(getServerUrl('/live')).replace(/^http/, 'ws');
    return subscribeToLiveUpdates(sockets, url, (topics) =>
      dispatch(api.util.invalidateTags(topics)),
    );
  }, [dispatch, sockets, isForeground, isOnline]);
}
