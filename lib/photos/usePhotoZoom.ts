import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Size } from '@/lib/map/types';
import { DURATION_MS } from '@/lib/theme/tokens';
import { constrainZoom, NO_ZOOM, scaleZoom } from './viewerGeometry';

const DOUBLE_TAP_SCALE = 2.5;
const TIMING = { duration: DURATION_MS.transition };

interface PhotoZoomOptions {
  frame: Size;
  aspectRatio: number;
  /** The owner holds this state, because it disables paging. Setting it to false zooms out. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

/** Returns the pinch, double-tap and pan gesture of one photo, and the style that applies it. */
export function usePhotoZoom({ frame, aspectRatio, isZoomed, onZoomChange }: PhotoZoomOptions) {
  const zoom = useSharedValue({ ...NO_ZOOM });
  const pinchStart = useSharedValue({ zoom: NO_ZOOM, focus: { x: 0, y: 0 } });

  useEffect(() => {
    if (!isZoomed) zoom.set(withTiming({ ...NO_ZOOM }, TIMING));
  }, [isZoomed, zoom]);

  function toFocus(x: number, y: number) {
    'worklet';
    return { x: x - frame.width / 2, y: y - frame.height / 2 };
  }

  const pinch = Gesture.Pinch()
    .withTestId('photo-pinch')
    .onStart(({ focalX, focalY }) => pinchStart.set({ zoom: { ...zoom.get() }, focus: toFocus(focalX, focalY) }))
    .onUpdate(({ scale, focalX, focalY, numberOfPointers }) => {
      // The focal point jumps to the remaining finger when the other one lifts.
      if (numberOfPointers < 2) return;
      const start = pinchStart.get();
      zoom.set(constrainZoom(scaleZoom(start.zoom, scale, start.focus, toFocus(focalX, focalY)), frame, aspectRatio));
    })
    .onEnd(() => scheduleOnRN(onZoomChange, zoom.get().scale > 1));

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set(constrainZoom({ scale, x: x + changeX, y: y + changeY }, frame, aspectRatio));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onStart(({ x, y }) => {
      scheduleOnRN(onZoomChange, !isZoomed);
      if (isZoomed) return;
      const zoomedIn = scaleZoom(NO_ZOOM, DOUBLE_TAP_SCALE, toFocus(x, y), toFocus(x, y));
      zoom.set(withTiming({ ...constrainZoom(zoomedIn, frame, aspectRatio) }, TIMING));
    });

  const style = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return { gesture: Gesture.Simultaneous(pinch, pan, doubleTap), style };
}
