import Supercluster from 'supercluster';

import { type Coordinates, type RegionBounds, TILE_SIZE } from './region';

const CLUSTER_RADIUS_POINTS = 48;
/** Items that still overlap at this zoom share a building, and zooming cannot separate them. */
export const MAX_CLUSTER_ZOOM = 18;

export interface MapItem extends Coordinates {
  id: string;
}

export interface Cluster<Item> extends Coordinates {
  id: string;
  itemCount: number;
  /** The zoom at which the cluster splits. */
  getExpansionZoom: () => number;
  getItems: () => Item[];
}

export interface ClusterIndex<Item> {
  findMarkers: (
    bounds: RegionBounds,
    zoom: number,
  ) => { clusters: Cluster<Item>[]; singleItems: Item[] };
}

export function createClusterIndex<Item extends MapItem>(
  items: Item[],
  radiusPoints = CLUSTER_RADIUS_POINTS,
): ClusterIndex<Item> {
  const index = new Supercluster<{ item: Item }, object>({
    radius: radiusPoints,
    extent: TILE_SIZE,
    maxZoom: MAX_CLUSTER_ZOOM,
  }).load(
    items.map((item) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [item.lng, item.lat] },
      properties: { item },
    })),
  );

  return {
    findMarkers({ west, south, east, north }, zoom) {
      const clusters: Cluster<Item>[] = [];
      const singleItems: Item[] = [];
      const level = Math.min(Math.round(zoom), MAX_CLUSTER_ZOOM);
      for (const { geometry, properties } of index.getClusters([west, south, east, north], level)) {
        if ('item' in properties) {
          singleItems.push(properties.item);
          continue;
        }
        const [lng = 0, lat = 0] = geometry.coordinates;
        const clusterId = properties.cluster_id;
        clusters.push({
          id: String(clusterId),
          lat,
          lng,
          itemCount: properties.point_count,
          getExpansionZoom: () => index.getClusterExpansionZoom(clusterId),
          getItems: () => index.getLeaves(clusterId, Infinity).map((leaf) => leaf.properties.item),
        });
      }
      return { clusters, singleItems };
    },
  };
}
