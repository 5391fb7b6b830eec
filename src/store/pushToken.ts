import { api } from '@/services/generated';

import { selectIsSignedIn, selectUser } from './session';

import type { AppThunk } from '.';

/** Saves this phone's push token to the account. Resolves to whether the account now has it. */
export function registerPushToken(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { device: { notifications } }) => {
    if ((await notifications.getPermission()) !== 'granted') return false;
    const pushToken = await notifications.getPushToken().catch(() => null);
    if (!pushToken || !selectIsSignedIn(getState())) return false;
    if (selectUser(getState())?.pushToken === pushToken) return true;
    const { error } = await dispatch(
      api.endpoints.updateAccount.initiate({ accountUpdate: { pushToken } }),
    );
    return !error;
  };
}
