import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useDevice } from '@/device';
import { QUOTE_SYMBOLS } from '@/services/quotes';
import { selectIsOnline } from '@/store/connectivity';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { registerPushToken } from '@/store/pushToken';
import { selectIsSignedIn, selectUser } from '@/store/session';

import { useIsForeground } from '../useIsForeground';

const pushDataSchema = z.object({ symbol: z.enum(QUOTE_SYMBOLS) });

function openPushTarget(pushData: unknown): void {
  const { data } = pushDataSchema.safeParse(pushData);
  if (data) router.navigate(`/quotes/${data.symbol}`);
}

/** Keeps the account's push token current and opens the quote of a tapped push. */
export function useRateAlertNotifications(): void {
  const { t } = useTranslation();
  const { notifications } = useDevice();
  const dispatch = useAppDispatch();
  const isForeground = useIsForeground();
  const isOnline = useAppSelector(selectIsOnline);
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const savedPushToken = useAppSelector((state) => selectUser(state)?.pushToken);
  const channelName = t('alerts.channelName');

  useEffect(() => void notifications.configure(channelName), [notifications, channelName]);

  useEffect(() => notifications.subscribeToTaps(openPushTarget), [notifications]);

  // The server clears the token at sign-out, and the permission can change in the system settings.
  useEffect(() => {
    if (isSignedIn && isForeground && isOnline) void dispatch(registerPushToken());
  }, [dispatch, isSignedIn, isForeground, isOnline, savedPushToken]);
}
