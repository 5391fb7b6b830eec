import type { NotificationsAdapter } from '@/device/notifications';

export type FakeNotifications = NotificationsAdapter;

export function createFakeNotifications(): FakeNotifications {
  return {};
}
