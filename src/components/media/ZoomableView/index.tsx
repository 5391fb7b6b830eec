import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clampZoom, NO_ZOOM, type Size, zoomAtPoint } from '@/utils/zoom';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 20;

interface Props extends PropsWithChildren {
  frame: Size;
  /** The proportions of the content, which is fitted into `frame`. */
  picture: Size;
  /** Enables dragging, which would otherwise take the swipe from a pager. False resets the zoom. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

export function ZoomableView({
  frame,
  picture,
  isZoomed,
  onZoomChange,
  children,
}: Props): ReactNode {
  const zoom = useSharedValue(NO_ZOOM);

  useEffect(() => {
    if (!isZoomed) zoom.set(withTiming({ ...NO_ZOOM }));
  }, [isZoomed, zoom]);

  const pinch = Gesture.Pinch()
    .withTestId('pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      const zoomed = zoomAtPoint(zoom.get(), scaleChange, { x: focalX, y: focalY }, frame);
      zoom.set(clampZoom(zoomed, picture, frame));
    })
    .onEnd(() => scheduleOnRN(onZoomChange, zoom.get().scale > 1));

  const drag = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set(clampZoom({ scale, x: x + changeX, y: y + changeY }, picture, frame));
    });

  const doubleTap = Gesture.Tap()
    .withTestId('doubleTap')
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onEnd(({ x, y }, isRecognized) => {
      if (!isRecognized) return;
      if (!isZoomed) {
        const zoomed = zoomAtPoint(NO_ZOOM, DOUBLE_TAP_SCALE, { x, y }, frame);
        zoom.set(withTiming({ ...clampZoom(zoomed, picture, frame) }));
      }
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  // The gestures attach to an untransformed view, so that their coordinates stay in `frame`.
  return (
    <GestureDetector
      gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}
      touchAction={isZoomed ? 'none' : 'pan-x'}
    >
      <View collapsable={false} style={frame}>
        <Animated.View style={[frame, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
