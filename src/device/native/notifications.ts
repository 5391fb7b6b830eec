import type { NotificationsAdapter } from '../notifications';

export const notifications: NotificationsAdapter = {};
