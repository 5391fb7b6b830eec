import type { ComponentType, PropsWithChildren, ReactElement, Ref } from 'react';

import type { Coordinates, Region } from '@/utils/region';

export interface MapCamera {
  moveTo: (region: Region) => void;
}

/** The map fills its parent. Its children are `Marker` elements. */
export interface MapViewProps extends PropsWithChildren {
  initialRegion: Region;
  isDark: boolean;
  /** False makes a still picture that ignores touches. Defaults to true. */
  isInteractive?: boolean;
  /** The height that other content covers at the bottom; Google's logo must stay above it. */
  bottomInset?: number;
  /** Pass it only while the location permission is granted. */
  userPosition?: Coordinates;
  /** A press outside any marker. */
  onPress?: (position: Coordinates) => void;
  /** Called when the camera comes to rest. */
  onRegionChange?: (region: Region) => void;
  ref?: Ref<MapCamera>;
}

export interface MarkerProps {
  /** Drawn centred on `position`, and again when its props change. They must be plain JSON. */
  children: ReactElement;
  position: Coordinates;
  label: string;
  /** Draws the marker above the others. */
  isRaised?: boolean;
  onPress?: () => void;
  /** Makes the marker draggable; a phone starts the drag after a long press. */
  onDragEnd?: (position: Coordinates) => void;
}

export interface MapAdapter {
  MapView: ComponentType<MapViewProps>;
  Marker: ComponentType<MarkerProps>;
}
