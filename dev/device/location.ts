import type { LocationAdapter, LocationPermission } from '@/device/location';
import type { Coordinates } from '@/utils/region';

export interface FakeLocation extends LocationAdapter {
  permission: LocationPermission;
  /** What the user answers to the system prompt. */
  promptAnswer: 'granted' | 'denied';
  promptCount: number;
  areServicesEnabled: boolean;
  /** Null stands for a phone that gets no fix. */
  position: Coordinates | null;
}

export function createFakeLocation(): FakeLocation {
  const location: FakeLocation = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    promptCount: 0,
    areServicesEnabled: true,
    position: { lat: 51.12864, lng: 71.42571 },
    getPermission: async () => location.permission,
    async requestPermission() {
      if (location.permission === 'undetermined') {
        location.promptCount += 1;
        location.permission = location.promptAnswer;
      }
      return location.permission;
    },
    hasServicesEnabled: async () => location.areServicesEnabled,
    async getPosition() {
      if (!location.position) throw new Error('The fake device has no position.');
      return location.position;
    },
  };
  return location;
}
