import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { notifications } from './notifications';

jest.mock('expo-constants', () => ({ expoConfig: { extra: { eas: { projectId: 'project-1' } } } }));
jest.mock('expo-notifications', () => {
  let lastResponse = { notification: { request: { content: { data: { symbol: 'XAU' } } } } };
  return {
    AndroidImportance: { HIGH: 6 },
    getPermissionsAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    getExpoPushTokenAsync: async ({ projectId }) => ({ data: `token-of-${projectId}` }),
    getLastNotificationResponse: () => lastResponse,
    clearLastNotificationResponse: () => (lastResponse = null),
    addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  };
});

test('the channel of rate alerts is created on Android only', async () => {
  await notifications.configure('Изменения курсов');

  expect(jest.mocked(Notifications.setNotificationChannelAsync).mock.calls).toEqual(
    Platform.OS === 'android' ? [['rate-alerts', { name: 'Изменения курсов', importance: 6 }]] : [],
  );
});

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  [
    {
      status: Platform.select({ android: 'denied', ios: 'undetermined' }),
      granted: false,
      canAskAgain: true,
    },
    'undetermined',
  ],
])('the permission response %j is %s', async (response, expected) => {
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue(response);

  expect(await notifications.getPermission()).toBe(expected);
});

test('the push token belongs to the configured project', async () => {
  expect(await notifications.getPushToken()).toBe('token-of-project-1');
});

test('the tap that launched the app is delivered once', () => {
  const listener = jest.fn();

  notifications.subscribeToTaps(listener)();
  notifications.subscribeToTaps(listener)();

  expect(listener.mock.calls).toEqual([[{ symbol: 'XAU' }]]);
});
