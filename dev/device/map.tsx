import { createContext, use, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { type GestureResponderEvent, Pressable, StyleSheet, View } from 'react-native';

import type { MapAdapter, MapViewProps, MarkerProps } from '@/device/map';
import type { Coordinates, Region } from '@/utils/region';

import { MapGrid, UserDot } from './mapGrid';

export interface FakeMap extends MapAdapter {
  /** The region of the map that mounted or moved last. */
  region?: Region;
  /** These act as the user's gestures on the interactive map that rendered last. */
  moveTo?: (region: Region) => void;
  pressAt?: (position: Coordinates) => void;
  dragMarkerTo?: (position: Coordinates) => void;
}

interface Offset {
  x: number;
  y: number;
}

const DRAG_THRESHOLD = 4;
const NO_OFFSET = { x: 0, y: 0 };
/** Jest reports no layout. */
const DEFAULT_SIZE = { width: 390, height: 700 };

/** Converts between coordinates and offsets in points from the centre of the map. */
function createProjection(center: Region, width: number) {
  const lngPerPoint = center.lngDelta / width;
  const latPerPoint = lngPerPoint * Math.cos((center.lat * Math.PI) / 180);
  return {
    latPerPoint,
    getOffset: ({ lat, lng }: Coordinates) => ({
      x: (lng - center.lng) / lngPerPoint,
      y: (center.lat - lat) / latPerPoint,
    }),
    shiftPosition: ({ lat, lng }: Coordinates, { x, y }: Offset) => ({
      lat: lat - y * latPerPoint,
      lng: lng + x * lngPerPoint,
    }),
  };
}

const ProjectionContext = createContext(
  createProjection({ lat: 0, lng: 0, latDelta: 1, lngDelta: 1 }, 1),
);

/** Tracks a drag. `onRelease` gets its offset, or null for a press. */
function useDrag(onRelease: (offset: Offset | null, event: GestureResponderEvent) => void) {
  const start = useRef(NO_OFFSET);
  const [offset, setOffset] = useState(NO_OFFSET);
  const measureOffset = ({ nativeEvent }: GestureResponderEvent) => ({
    x: nativeEvent.pageX - start.current.x,
    y: nativeEvent.pageY - start.current.y,
  });
  const handlers = {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant({ nativeEvent }: GestureResponderEvent) {
      start.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
    },
    onResponderMove: (event: GestureResponderEvent) => setOffset(measureOffset(event)),
    onResponderRelease(event: GestureResponderEvent) {
      const { x, y } = measureOffset(event);
      setOffset(NO_OFFSET);
      onRelease(Math.hypot(x, y) < DRAG_THRESHOLD ? null : { x, y }, event);
    },
  };
  return { offset, handlers };
}

function translateBy({ x, y }: Offset) {
  return { transform: [{ translateX: x }, { translateY: y }] };
}

/** Draws no real map: it only positions markers on a grid. */
export function createFakeMap(): FakeMap {
  const map: FakeMap = { MapView, Marker };
  const exposeControls = (controls: Partial<FakeMap>) => void Object.assign(map, controls);

  function MapView({ isInteractive = true, ref, ...props }: MapViewProps) {
    const [region, setRegion] = useState(props.initialRegion);
    const [size, setSize] = useState(DEFAULT_SIZE);
    const projection = createProjection(region, size.width);
    const { offset, handlers } = useDrag((dragOffset, { nativeEvent }) => {
      if (dragOffset) {
        const center = projection.shiftPosition(region, { x: -dragOffset.x, y: -dragOffset.y });
        return setRegion({ ...region, ...center });
      }
      const x = nativeEvent.locationX - size.width / 2;
      const y = nativeEvent.locationY - size.height / 2;
      props.onPress?.(projection.shiftPosition(region, { x, y }));
    });
    const wheelHandler = {
      onWheel: ({ deltaY }: { deltaY: number }) =>
        setRegion({ ...region, lngDelta: Math.min(region.lngDelta * 1.003 ** deltaY, 5) }),
    };

    const latestProps = useRef(props);
    useEffect(() => {
      latestProps.current = props;
    });
    const latDelta = projection.latPerPoint * size.height;
    useEffect(() => {
      exposeControls({ region: { ...region, latDelta } });
      latestProps.current.onRegionChange?.({ ...region, latDelta });
    }, [region, latDelta]);
    useEffect(() => {
      if (isInteractive) exposeControls({ moveTo: setRegion, pressAt: props.onPress });
    }, [isInteractive, props.onPress]);
    useImperativeHandle(ref, () => ({ moveTo: setRegion }));

    return (
      <View
        testID="map"
        style={[styles.map, !isInteractive && styles.still]}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
        {...handlers}
        {...wheelHandler}
      >
        <MapGrid isDark={props.isDark} />
        <View style={[styles.origin, translateBy(offset)]}>
          {props.userPosition && (
            <View style={[styles.anchor, translateBy(projection.getOffset(props.userPosition))]}>
              <UserDot />
            </View>
          )}
          <ProjectionContext value={projection}>{props.children}</ProjectionContext>
        </View>
      </View>
    );
  }

  function Marker({ position, label, isRaised, onPress, onDragEnd, children }: MarkerProps) {
    const projection = use(ProjectionContext);
    const { offset, handlers } = useDrag((dragOffset) =>
      dragOffset ? onDragEnd?.(projection.shiftPosition(position, dragOffset)) : onPress?.(),
    );
    useEffect(() => onDragEnd && exposeControls({ dragMarkerTo: onDragEnd }));

    return (
      <View
        style={[
          styles.anchor,
          translateBy(projection.getOffset(position)),
          isRaised && styles.raised,
        ]}
      >
        {onDragEnd ? (
          <View accessible aria-label={label} style={translateBy(offset)} {...handlers}>
            {children}
          </View>
        ) : (
          <Pressable role={onPress ? 'button' : 'img'} aria-label={label} onPress={onPress}>
            {children}
          </Pressable>
        )}
      </View>
    );
  }

  return map;
}

const ANCHOR_SIZE = 200;

const styles = StyleSheet.create({
  map: { ...StyleSheet.absoluteFillObject, overflow: 'hidden', userSelect: 'none' },
  still: { pointerEvents: 'none' },
  origin: { position: 'absolute', top: '50%', left: '50%' },
  anchor: {
    position: 'absolute',
    top: -ANCHOR_SIZE / 2,
    left: -ANCHOR_SIZE / 2,
    width: ANCHOR_SIZE,
    height: ANCHOR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  raised: { zIndex: 1 },
});
