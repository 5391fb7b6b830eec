import {
  createContext,
  type ReactNode,
  use,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { Platform, StyleSheet } from 'react-native';
import GoogleMapView, {
  Marker as GoogleMarker,
  type LatLng,
  type MapMarker,
  PROVIDER_GOOGLE,
  type Region as GoogleRegion,
} from 'react-native-maps';

import { DARK_MAP_RULES, LIGHT_MAP_RULES } from '@/theme/mapStyles';
import type { Coordinates, Region } from '@/utils/region';

import type { MapAdapter, MapViewProps, MarkerProps } from '../map';

import { useScreenReader } from './useScreenReader';

const CAMERA_ANIMATION_MS = 350;
const MARKER_DRAW_MS = 250;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

const ScreenReaderContext = createContext(false);

function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function toCoordinates({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lng: longitude };
}

function toGoogleRegion(region: Region): GoogleRegion {
  return { ...toLatLng(region), latitudeDelta: region.latDelta, longitudeDelta: region.lngDelta };
}

function MapView({
  initialRegion,
  isDark,
  isInteractive = true,
  bottomInset = 0,
  userPosition,
  onPress,
  onRegionChange,
  ref,
  children,
}: MapViewProps): ReactNode {
  const googleMap = useRef<GoogleMapView>(null);
  const hasScreenReader = useScreenReader();
  const [isReady, setIsReady] = useState(false);
  useImperativeHandle(ref, () => ({
    moveTo: (region) =>
      googleMap.current?.animateToRegion(toGoogleRegion(region), CAMERA_ANIMATION_MS),
  }));

  return (
    <GoogleMapView
      ref={googleMap}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      pointerEvents={isInteractive ? 'auto' : 'none'}
      initialRegion={toGoogleRegion(initialRegion)}
      onMapReady={() => setIsReady(true)}
      // Android crashes if the padding of a laid-out map is set before the map is ready.
      mapPadding={isReady ? { top: 0, right: 0, bottom: bottomInset, left: 0 } : undefined}
      customMapStyle={isDark ? DARK_MAP_RULES : LIGHT_MAP_RULES}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsIndoorLevelPicker={false}
      showsMyLocationButton={false}
      showsUserLocation={userPosition !== undefined}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') onPress?.(toCoordinates(nativeEvent.coordinate));
      }}
      onRegionChangeComplete={(region) =>
        onRegionChange?.({
          ...toCoordinates(region),
          latDelta: region.latitudeDelta,
          lngDelta: region.longitudeDelta,
        })
      }
    >
      {/* A marker is a bitmap, so a new theme needs new markers. */}
      <ScreenReaderContext key={String(isDark)} value={hasScreenReader}>
        {children}
      </ScreenReaderContext>
    </GoogleMapView>
  );
}

function Marker({
  position,
  label,
  isRaised,
  onPress,
  onDragEnd,
  children,
}: MarkerProps): ReactNode {
  const hasScreenReader = use(ScreenReaderContext);
  const googleMarker = useRef<MapMarker>(null);
  // A tracked marker is rasterized on every frame, so tracking stops once its content is drawn.
  const contentKey = JSON.stringify(children.props);
  const [drawnKey, setDrawnKey] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => {
      // Android tracks only changes of size, so a new rate of the same width would not appear.
      if (Platform.OS === 'android') googleMarker.current?.redraw();
      setDrawnKey(contentKey);
    }, MARKER_DRAW_MS);
    return () => clearTimeout(timer);
  }, [contentKey]);

  return (
    <GoogleMarker
      ref={googleMarker}
      coordinate={toLatLng(position)}
      anchor={CENTER_ANCHOR}
      // `accessibilityLabel` does not reach Google's marker. A title does, but a press then also
      // shows it in a bubble.
      title={hasScreenReader ? label : undefined}
      zIndex={isRaised ? 1 : 0}
      tracksViewChanges={drawnKey !== contentKey}
      draggable={onDragEnd !== undefined}
      onPress={() => onPress?.()}
      onDragEnd={({ nativeEvent }) => onDragEnd?.(toCoordinates(nativeEvent.coordinate))}
    >
      {children}
    </GoogleMarker>
  );
}

export const map: MapAdapter = { MapView, Marker };
