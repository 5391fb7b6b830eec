import { getDistance } from 'geolib';

import { formatDecimal, NO_BREAK_SPACE } from './decimal';
import type { Coordinates } from './region';

const STEP_METERS = 10;

/** The straight-line distance in metres. */
export function measureDistance(from: Coordinates, to: Coordinates): number {
  return getDistance({ lat: from.lat, lng: from.lng }, { lat: to.lat, lng: to.lng });
}

export function sortByDistance<Place extends Coordinates>(
  places: Place[],
  from: Coordinates,
): Place[] {
  return places
    .map((place) => ({ place, meters: measureDistance(from, place) }))
    .sort((first, second) => first.meters - second.meters)
    .map(({ place }) => place);
}

/** "650 м", "1,2 км" or "15 км". The units are the same in Russian and Kazakh. */
export function formatDistance(meters: number): string {
  const roundedMeters = Math.max(Math.round(meters / STEP_METERS), 1) * STEP_METERS;
  if (roundedMeters < 1000) return `${roundedMeters}${NO_BREAK_SPACE}м`;
  const kilometers = formatDecimal(String(meters / 1000), 0, meters < 10_000 ? 1 : 0);
  return `${kilometers}${NO_BREAK_SPACE}км`;
}

/** Three decimals are about 100 m: enough to sort by distance, too coarse to identify a house. */
export function roundPosition({ lat, lng }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3)) };
}
