import fc from 'fast-check';

import { createClusterIndex, MAX_CLUSTER_ZOOM } from './clusters';
import { convertWidthToZoom, getRegionBounds } from './region';

const pins = fc
  .sample(fc.tuple(fc.nat(1000), fc.nat(1000)), { numRuns: 5000, unbiased: true })
  .map(([y, x], index) => ({ id: String(index), lat: 51.05 + y / 6000, lng: 71.3 + x / 4000 }));
const index = createClusterIndex(pins);

test.each([0.5, 0.12, 0.035, 0.009])(
  '5,000 pins make at most 200 markers on a phone screen %d degrees wide',
  (lngDelta) => {
    const bounds = getRegionBounds({ lat: 51.13, lng: 71.43, latDelta: lngDelta * 1.2, lngDelta });

    const { clusters, singleItems } = index.findMarkers(bounds, convertWidthToZoom(lngDelta, 390));

    expect(clusters.length + singleItems.length).toBeLessThanOrEqual(200);
  },
);

test.each([3, 12, 25])('the markers at zoom %d account for every pin', (zoom) => {
  const bounds = { south: 50, north: 52, west: 70, east: 72 };

  const { clusters, singleItems } = index.findMarkers(bounds, zoom);

  const clusteredCount = clusters.reduce((sum, { itemCount }) => sum + itemCount, 0);
  expect(clusteredCount + singleItems.length).toBe(5000);
});

describe('a server cluster', () => {
  const bounds = { south: 50, north: 52, west: 70, east: 72 };
  const pin = { id: 'pin', lat: 51.13, lng: 71.43 };
  const mixedIndex = createClusterIndex([pin], [{ lat: 51.13, lng: 71.43, count: 40 }]);

  test('adds its count to the pins that it overlaps', () => {
    const { clusters } = mixedIndex.findMarkers(bounds, 12);

    expect(clusters.map(({ itemCount }) => itemCount)).toEqual([41]);
  });

  test.each([
    [12, 14],
    [17, MAX_CLUSTER_ZOOM],
  ])('at zoom %d expands at zoom %d, never into a list', (zoom, expectedZoom) => {
    const [cluster] = mixedIndex.findMarkers(bounds, zoom).clusters;

    expect(cluster.getExpansionZoom()).toBe(expectedZoom);
  });
});
