import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { DURATION_MS } from '@/lib/theme/tokens';
import { clamp, getPageStep, isCloseSwipe } from './viewerGeometry';

const TIMING = { duration: DURATION_MS.transition };
const ACTIVATION_OFFSET: [number, number] = [-12, 12];
/** How far, in pages, a drag can pull past the first and the last photo. */
const OVERSCROLL_PAGES = 0.15;

interface ViewerSwipeOptions {
  index: number;
  photoCount: number;
  pageWidth: number;
  isEnabled: boolean;
  onIndexChange: (index: number) => void;
  onClose: () => void;
}

/** Returns the gesture that pages horizontally and closes vertically, and the style of the row of pages. */
export function useViewerSwipe(options: ViewerSwipeOptions) {
  const { index, photoCount, pageWidth, isEnabled, onIndexChange, onClose } = options;
  const position = useSharedValue(index);
  const offsetY = useSharedValue(0);

  useEffect(() => position.set(withTiming(index, TIMING)), [index, position]);

  const pageSwipe = Gesture.Pan()
    .withTestId('viewer-page-swipe')
    .enabled(isEnabled)
    .maxPointers(1)
    .activeOffsetX(ACTIVATION_OFFSET)
    .onUpdate(({ translationX }) =>
      position.set(clamp(index - translationX / pageWidth, -OVERSCROLL_PAGES, photoCount - 1 + OVERSCROLL_PAGES)),
    )
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const step = isCompleted ? getPageStep(translationX, velocityX, pageWidth) : 0;
      const nextIndex = clamp(index + step, 0, photoCount - 1);
      position.set(withTiming(nextIndex, TIMING));
      scheduleOnRN(onIndexChange, nextIndex);
    });

  const closeSwipe = Gesture.Pan()
    .withTestId('viewer-close-swipe')
    .enabled(isEnabled)
    .maxPointers(1)
    .activeOffsetY(ACTIVATION_OFFSET)
    .onUpdate(({ translationY }) => offsetY.set(translationY))
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      if (isCompleted && isCloseSwipe(translationY, velocityY)) scheduleOnRN(onClose);
      else offsetY.set(withTiming(0, TIMING));
    });

  const style = useAnimatedStyle(() => ({
    opacity: 1 - Math.min(Math.abs(offsetY.get()) / pageWidth, 0.6),
    transform: [{ translateX: -position.get() * pageWidth }, { translateY: offsetY.get() }],
  }));

  return { gesture: Gesture.Race(pageSwipe, closeSwipe), style };
}
