export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface NotificationsAdapter {
  /**
   * Shows pushes that arrive in the foreground and creates the Android channel `channelName`.
   * Android 13 offers the permission prompt only after a channel exists.
   */
  configure: (channelName: string) => Promise<void>;
  getPermission: () => Promise<NotificationPermission>;
  /** Shows the system prompt, unless the user has already decided. */
  requestPermission: () => Promise<NotificationPermission>;
  /** Rejects if the push service is unreachable. */
  getPushToken: () => Promise<string>;
  /**
   * Calls `listener` with the data of each tapped push, including the one that launched the app.
   * Returns the unsubscribe function.
   */
  subscribeToTaps: (listener: (data: unknown) => void) => () => void;
}
