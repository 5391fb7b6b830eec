import { useGetConfigQuery } from '@/services/generated';

import { useAccountSync } from './useAccountSync';
import { useConnectivityMonitor } from './useConnectivityMonitor';
import { useFavoritesPrefetch } from './useFavoritesPrefetch';
import { useLiveUpdates } from './useLiveUpdates';
import { useRateAlertNotifications } from './useRateAlertNotifications';
import { useSessionRevocation } from './useSessionRevocation';
import { useUploadQueueRunner } from './useUploadQueueRunner';

/** The work that continues whichever screen is open. */
export function useBackgroundTasks(): void {
  useGetConfigQuery();
  useConnectivityMonitor();
  useAccountSync();
  useSessionRevocation();
  useFavoritesPrefetch();
  useLiveUpdates();
  useRateAlertNotifications();
  useUploadQueueRunner();
}
