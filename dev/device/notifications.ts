import type { NotificationPermission, NotificationsAdapter } from '@/device/notifications';

export interface FakeNotifications extends NotificationsAdapter {
  permission: NotificationPermission;
  /** What the user chooses in the system prompt. */
  promptResult: 'granted' | 'denied';
  /** Null makes the push service unreachable. */
  pushToken: string | null;
  /** While the app is closed, the tap is delivered at its next start. */
  tapPush: (data: unknown) => void;
}

export function createFakeNotifications(): FakeNotifications {
  const listeners = new Set<(data: unknown) => void>();
  const pendingTaps: unknown[] = [];
  const notifications: FakeNotifications = {
    permission: 'undetermined',
    promptResult: 'granted',
    pushToken: 'ExponentPushToken[fake-device]',
    configure: async () => {},
    getPermission: async () => notifications.permission,
    async requestPermission() {
      if (notifications.permission === 'undetermined') {
        notifications.permission = notifications.promptResult;
      }
      return notifications.permission;
    },
    async getPushToken() {
      if (notifications.pushToken === null) throw new Error('The push service is unreachable.');
      return notifications.pushToken;
    },
    tapPush(data) {
      if (listeners.size === 0) pendingTaps.push(data);
      listeners.forEach((listener) => listener(data));
    },
    subscribeToTaps(listener) {
      listeners.add(listener);
      pendingTaps.splice(0).forEach((data) => listener(data));
      return () => listeners.delete(listener);
    },
  };
  return notifications;
}
