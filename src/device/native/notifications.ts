import Constants from 'expo-constants';
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  getExpoPushTokenAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationPermissionsStatus,
  type NotificationResponse,
  requestPermissionsAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationPermission, NotificationsAdapter } from '../notifications';

/** The server addresses its pushes to this channel. */
const ALERT_CHANNEL_ID = 'rate-alerts';

/** Android 13 and later report `denied` even before the first prompt. */
function toPermission({
  status,
  granted,
  canAskAgain,
}: NotificationPermissionsStatus): NotificationPermission {
  return Platform.OS === 'android' && !granted && canAskAgain ? 'undetermined' : status;
}

export const notifications: NotificationsAdapter = {
  async configure(channelName) {
    setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    if (Platform.OS !== 'android') return;
    await setNotificationChannelAsync(ALERT_CHANNEL_ID, {
      name: channelName,
      importance: AndroidImportance.HIGH,
    });
  },
  getPermission: async () => toPermission(await getPermissionsAsync()),
  requestPermission: async () => toPermission(await requestPermissionsAsync()),
  async getPushToken() {
    const projectId: string | undefined = Constants.expoConfig?.extra?.eas?.projectId;
    return (await getExpoPushTokenAsync({ projectId })).data;
  },
  subscribeToTaps(listener) {
    function handleResponse(response: NotificationResponse): void {
      // Otherwise the next subscriber would receive the same response as a launch tap.
      clearLastNotificationResponse();
      listener(response.notification.request.content.data);
    }
    const launchResponse = getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
