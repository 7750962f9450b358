import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE, SPACING } from '@/lib/theme/tokens';

/** The height of the paywall's title, benefits, offers and action bar at the default text size. */
const CONTENT_HEIGHT = 575;
const MIN_SCENE_HEIGHT = MIN_TOUCH_SIZE + SPACING.md;

/** Gives the paywall's scene the height that the content leaves. `isCompact` means that the content must scroll. */
export function useSceneHeight() {
  const insets = useSafeAreaInsets();
  const { width, height, fontScale } = useWindowDimensions();
  const spareHeight = height - insets.top - insets.bottom - CONTENT_HEIGHT * fontScale;
  return {
    sceneHeight: Math.max(MIN_SCENE_HEIGHT, Math.min(spareHeight, width / 2)),
    isCompact: spareHeight < MIN_SCENE_HEIGHT,
  };
}
