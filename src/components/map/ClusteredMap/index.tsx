import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useBottomInset } from '@/components/layout/ScrollPage';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useDevice } from '@/device';
import type { MapCamera } from '@/device/map';
import { useTheme } from '@/hooks/useTheme';
import { useUserPosition } from '@/hooks/useUserPosition';
import { selectCity } from '@/store/city';
import { useAppSelector } from '@/store/hooks';
import { spacing } from '@/theme';
import {
  type Cluster,
  createClusterIndex,
  type MapItem,
  MAX_CLUSTER_ZOOM,
  type ServerCluster,
} from '@/utils/clusters';
import {
  containsPosition,
  convertWidthToZoom,
  convertZoomToWidth,
  createRegion,
  getRegionBounds,
  type Region,
  REGION_WIDTHS,
} from '@/utils/region';

import { ClusterMarker } from '../ClusterMarker';
import { LocateButton } from '../LocateButton';
import { MapToggle } from '../MapToggle';

/** Markers just outside the viewport are mounted too, so that a short pan reveals them at once. */
const OVERSCAN_SCALE = 1.4;
/** Google's terms require its logo, at the bottom left, to stay visible. */
const LOGO_HEIGHT = 34;

interface Props<Item> {
  /** Memoize it: a new array rebuilds the cluster index. */
  items: Item[];
  /** Memoize it too. */
  serverClusters?: ServerCluster[];
  /** More items exist than `items` and `serverClusters` account for. */
  isTruncated?: boolean;
  getLabel: (item: Item) => string;
  renderPin: (item: Item, isSelected: boolean) => ReactElement;
  /** Text for the pin of a cluster, whose count then moves to a badge. */
  describeCluster?: (items: Item[]) => string;
  /** The distance in points within which pins merge. Raise it for wide pins. */
  clusterRadius?: number;
  /** The width in degrees of the region that opens around the user. */
  userRegionWidth?: number;
  /** It keeps a pin of its own, even while it is part of a cluster. */
  selectedItem?: Item;
  /** Called without an item for a press on the map itself. */
  onSelect: (item: Item | undefined) => void;
  onRegionChange?: (region: Region) => void;
  /** Adds the button that returns to the list. */
  onShowList?: () => void;
  /** Floats along the bottom edge, under the buttons: the selected item's card. */
  footer?: ReactNode;
  ref?: Ref<MapCamera>;
}

/** A map that fills its parent. It opens on the user if they are in the city, else on its centre. */
export function ClusteredMap<Item extends MapItem>({
  items,
  serverClusters,
  isTruncated = false,
  getLabel,
  renderPin,
  describeCluster,
  clusterRadius,
  userRegionWidth = REGION_WIDTHS.district,
  selectedItem,
  onSelect,
  onRegionChange,
  onShowList,
  footer,
  ref,
}: Props<Item>): ReactNode {
  const { t } = useTranslation();
  const { map, haptics } = useDevice();
  const { isDark } = useTheme();
  const { width } = useWindowDimensions();
  const bottomInset = useBottomInset();
  const { position } = useUserPosition();
  const city = useAppSelector(selectCity);
  const camera = useRef<MapCamera>(null);
  const [initialRegion] = useState(() =>
    position && containsPosition(city.bounds, position)
      ? createRegion(position, userRegionWidth)
      : createRegion(city.center, REGION_WIDTHS.city),
  );
  const [region, setRegion] = useState(initialRegion);
  const [overlappingItems, setOverlappingItems] = useState<Item[]>([]);

  const moveTo = (target: Region): void => camera.current?.moveTo(target);
  useImperativeHandle(ref, () => ({ moveTo }));

  const index = useMemo(
    () => createClusterIndex(items, serverClusters, clusterRadius),
    [items, serverClusters, clusterRadius],
  );
  const { clusters, singleItems } = index.findMarkers(
    getRegionBounds(region, OVERSCAN_SCALE),
    convertWidthToZoom(region.lngDelta, width),
  );
  const pinnedItems = new Set(selectedItem ? [...singleItems, selectedItem] : singleItems);

  function expandCluster(cluster: Cluster<Item>): void {
    const zoom = cluster.getExpansionZoom();
    if (zoom > MAX_CLUSTER_ZOOM) setOverlappingItems(cluster.getItems());
    else moveTo(createRegion(cluster, convertZoomToWidth(zoom, width)));
  }

  return (
    <View style={[styles.container, { paddingBottom: bottomInset }]}>
      <map.MapView
        ref={camera}
        initialRegion={initialRegion}
        isDark={isDark}
        bottomInset={bottomInset}
        userPosition={position}
        onPress={() => onSelect(undefined)}
        onRegionChange={(visibleRegion) => {
          setRegion(visibleRegion);
          onRegionChange?.(visibleRegion);
        }}
      >
        {clusters.map((cluster) => (
          <ClusterMarker
            key={cluster.id}
            position={cluster}
            count={cluster.itemCount}
            isCountPartial={isTruncated}
            description={describeCluster?.(cluster.getItems())}
            onPress={() => expandCluster(cluster)}
          />
        ))}
        {[...pinnedItems].map((item) => (
          <map.Marker
            key={item.id}
            position={item}
            label={getLabel(item)}
            isRaised={item === selectedItem}
            onPress={() => {
              haptics.playSelection();
              onSelect(item);
            }}
          >
            {renderPin(item, item === selectedItem)}
          </map.Marker>
        ))}
      </map.MapView>
      <View style={styles.controls}>
        <View style={styles.locate}>
          <LocateButton onLocate={moveTo} />
        </View>
        {onShowList && <MapToggle target="list" onPress={onShowList} />}
      </View>
      <View style={styles.footer}>{footer}</View>
      <OptionSheet
        title={t('map.sameAddress')}
        isOpen={overlappingItems.length > 0}
        options={overlappingItems.map((item) => ({ value: item.id, label: getLabel(item) }))}
        onSelect={(id) => onSelect(overlappingItems.find((item) => item.id === id))}
        onClose={() => setOverlappingItems([])}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  controls: { pointerEvents: 'box-none' },
  locate: { alignSelf: 'flex-end', marginRight: spacing.gutter, marginBottom: spacing.md },
  footer: { marginHorizontal: spacing.md, marginBottom: LOGO_HEIGHT },
});
