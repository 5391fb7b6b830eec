import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  type LocationObject,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { LocationAdapter } from '../location';

const LAST_FIX_MAX_AGE_MS = 60_000;
const FIX_TIMEOUT_MS = 15_000;

/** Indoors the system can wait for a fix indefinitely, and the library has no timeout. */
function waitForFix(): Promise<LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No location fix within ${FIX_TIMEOUT_MS} ms.`)),
      FIX_TIMEOUT_MS,
    );
    getCurrentPositionAsync({ accuracy: Accuracy.Balanced, mayShowUserSettingsDialog: false })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export const location: LocationAdapter = {
  getPermission: async () => (await getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await requestForegroundPermissionsAsync()).status,
  hasServicesEnabled: hasServicesEnabledAsync,
  async getPosition() {
    const lastFix = await getLastKnownPositionAsync({ maxAge: LAST_FIX_MAX_AGE_MS });
    const { coords } = lastFix ?? (await waitForFix());
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
