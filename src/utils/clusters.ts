import Supercluster, { type PointFeature } from 'supercluster';

import { type Coordinates, type RegionBounds, TILE_SIZE } from './region';

const CLUSTER_RADIUS_POINTS = 48;
/** Items that still overlap at this zoom share a building, and zooming cannot separate them. */
export const MAX_CLUSTER_ZOOM = 18;
/** The zoom at which a server cluster splits is unknown, so a press zooms in this far. */
const SERVER_CLUSTER_ZOOM_STEP = 2;

export interface MapItem extends Coordinates {
  id: string;
}

/** Stands for `count` items that were not loaded. */
export interface ServerCluster extends Coordinates {
  count: number;
}

export interface Cluster<Item> extends Coordinates {
  id: string;
  itemCount: number;
  /** The zoom at which the cluster splits. */
  getExpansionZoom: () => number;
  /** Empty if the cluster includes a server cluster. */
  getItems: () => Item[];
}

export interface ClusterIndex<Item> {
  findMarkers: (
    bounds: RegionBounds,
    zoom: number,
  ) => { clusters: Cluster<Item>[]; singleItems: Item[] };
}

interface PointProperties<Item> {
  item?: Item;
  itemCount: number;
}

export function createClusterIndex<Item extends MapItem>(
  items: Item[],
  serverClusters: ServerCluster[] = [],
  radiusPoints = CLUSTER_RADIUS_POINTS,
): ClusterIndex<Item> {
  const index = new Supercluster<PointProperties<Item>, { itemCount: number }>({
    radius: radiusPoints,
    extent: TILE_SIZE,
    maxZoom: MAX_CLUSTER_ZOOM,
    map: ({ itemCount }) => ({ itemCount }),
    reduce: (total, { itemCount }) => {
      total.itemCount += itemCount;
    },
  }).load([
    ...items.map((item) => createPoint(item, { item, itemCount: 1 })),
    ...serverClusters.map((cluster) => createPoint(cluster, { itemCount: cluster.count })),
  ]);

  return {
    findMarkers({ west, south, east, north }, zoom) {
      const clusters: Cluster<Item>[] = [];
      const singleItems: Item[] = [];
      const level = Math.min(Math.round(zoom), MAX_CLUSTER_ZOOM);
      for (const { geometry, properties } of index.getClusters([west, south, east, north], level)) {
        if ('item' in properties && properties.item) {
          singleItems.push(properties.item);
          continue;
        }
        const [lng = 0, lat = 0] = geometry.coordinates;
        const { itemCount } = properties;
        const cluster = { id: `${lat},${lng}`, lat, lng, itemCount };
        if ('cluster_id' in properties && properties.point_count === itemCount) {
          const clusterId = properties.cluster_id;
          clusters.push({
            ...cluster,
            getExpansionZoom: () => index.getClusterExpansionZoom(clusterId),
            getItems: () =>
              index.getLeaves(clusterId, Infinity).flatMap((leaf) => leaf.properties.item ?? []),
          });
        } else {
          clusters.push({
            ...cluster,
            getExpansionZoom: () => Math.min(level + SERVER_CLUSTER_ZOOM_STEP, MAX_CLUSTER_ZOOM),
            getItems: () => [],
          });
        }
      }
      return { clusters, singleItems };
    },
  };
}

function createPoint<Properties extends object>(
  { lat, lng }: Coordinates,
  properties: Properties,
): PointFeature<Properties> {
  return { type: 'Feature', geometry: { type: 'Point', coordinates: [lng, lat] }, properties };
}
