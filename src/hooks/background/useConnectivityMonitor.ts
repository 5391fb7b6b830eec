import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';

import { useDevice } from '@/device';
import { api, useCheckLivenessQuery } from '@/services/generated';
import { networkChanged, selectHasNetwork, selectIsOnline } from '@/store/connectivity';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

const PROBE_INTERVAL_MS = 5000;

/** Tracks the network and refetches the open queries on reconnection and in the foreground. */
export function useConnectivityMonitor(): void {
  const { network } = useDevice();
  const dispatch = useAppDispatch();
  const hasNetwork = useAppSelector(selectHasNetwork);
  const isOnline = useAppSelector(selectIsOnline);
  const wasOnline = useRef(isOnline);

  useEffect(
    () => network.subscribe((value) => dispatch(networkChanged(value))),
    [dispatch, network],
  );

  // The system reports nothing when only the API was unreachable, so this asks until it answers.
  useCheckLivenessQuery(undefined, {
    skip: isOnline || !hasNetwork,
    pollingInterval: PROBE_INTERVAL_MS,
    skipPollingIfUnfocused: true,
  });

  useEffect(() => {
    if (isOnline && !wasOnline.current) dispatch(api.internalActions.onOnline());
    wasOnline.current = isOnline;
  }, [dispatch, isOnline]);

  useEffect(() => {
    const { onFocus, onFocusLost } = api.internalActions;
    const subscription = AppState.addEventListener('change', (state) =>
      dispatch(state === 'active' ? onFocus() : onFocusLost()),
    );
    return () => subscription.remove();
  }, [dispatch]);
}
