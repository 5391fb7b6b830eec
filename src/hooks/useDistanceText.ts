import { formatDistance, measureDistance } from '@/utils/distance';
import type { Coordinates } from '@/utils/region';

import { useUserPosition } from './useUserPosition';

/** "650 м", or undefined while the user's position is unknown. */
export function useDistanceText(destination: Coordinates): string | undefined {
  const { position } = useUserPosition();
  return position && formatDistance(measureDistance(position, destination));
}
