import { useEffect, useState } from 'react';

import { useDevice } from '@/device';
import type { NotificationPermission } from '@/device/notifications';
import { useAppDispatch } from '@/store/hooks';
import { registerPushToken } from '@/store/pushToken';

import { useIsForeground } from '../useIsForeground';

export interface PushDelivery {
  /** Why this phone would receive no push. */
  failure: 'denied' | 'undetermined' | 'unregistered' | undefined;
  /** Requests the permission and registers the token. Resolves to whether both succeeded. */
  enable: () => Promise<boolean>;
}

export function usePushDelivery(): PushDelivery {
  const { notifications } = useDevice();
  const dispatch = useAppDispatch();
  const isForeground = useIsForeground();
  const [permission, setPermission] = useState<NotificationPermission>('granted');
  const [hasRegistrationFailed, setHasRegistrationFailed] = useState(false);

  useEffect(() => {
    if (isForeground) void notifications.getPermission().then(setPermission);
  }, [notifications, isForeground]);

  async function enable(): Promise<boolean> {
    const newPermission = await notifications.requestPermission();
    setPermission(newPermission);
    if (newPermission !== 'granted') return false;
    const isRegistered = await dispatch(registerPushToken());
    setHasRegistrationFailed(!isRegistered);
    return isRegistered;
  }

  if (permission !== 'granted') return { failure: permission, enable };
  return { failure: hasRegistrationFailed ? 'unregistered' : undefined, enable };
}
