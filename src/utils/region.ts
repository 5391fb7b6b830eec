export interface Coordinates {
  lat: number;
  lng: number;
}

/** The visible part of a map: its centre and its height and width in degrees. */
export interface Region extends Coordinates {
  latDelta: number;
  lngDelta: number;
}

export type RegionBounds = Record<'south' | 'north' | 'west' | 'east', number>;

/** Widths of a region in degrees of longitude: about 600 m, 2.5 km and 8 km in Kazakhstan. */
export const REGION_WIDTHS = { street: 0.009, district: 0.035, city: 0.12 } as const;

export const TILE_SIZE = 256;

/** A map shows all of a region, so half the height lets `lngDelta` alone decide the zoom. */
export function createRegion({ lat, lng }: Coordinates, lngDelta: number): Region {
  return { lat, lng, latDelta: lngDelta / 2, lngDelta };
}

/** The bounds of `region` enlarged `scale` times, within the valid coordinates. */
export function getRegionBounds(region: Region, scale = 1): RegionBounds {
  const latRadius = (region.latDelta * scale) / 2;
  const lngRadius = (region.lngDelta * scale) / 2;
  return {
    south: Math.max(region.lat - latRadius, -90),
    north: Math.min(region.lat + latRadius, 90),
    west: Math.max(region.lng - lngRadius, -180),
    east: Math.min(region.lng + lngRadius, 180),
  };
}

export function containsPosition(bounds: RegionBounds, { lat, lng }: Coordinates): boolean {
  return lat >= bounds.south && lat <= bounds.north && lng >= bounds.west && lng <= bounds.east;
}

export function convertWidthToZoom(lngDelta: number, mapWidth: number): number {
  return Math.log2((360 * mapWidth) / TILE_SIZE / lngDelta);
}

export function convertZoomToWidth(zoom: number, mapWidth: number): number {
  return (360 * mapWidth) / TILE_SIZE / 2 ** zoom;
}
