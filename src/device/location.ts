import type { Coordinates } from '@/utils/region';

export type LocationPermission = 'undetermined' | 'granted' | 'denied';

export interface LocationAdapter {
  /** Never shows a system prompt. */
  getPermission: () => Promise<LocationPermission>;
  requestPermission: () => Promise<LocationPermission>;
  /** Whether location is switched on for the whole phone. */
  hasServicesEnabled: () => Promise<boolean>;
  /** Needs the permission. Rejects if there is no fix. */
  getPosition: () => Promise<Coordinates>;
}
