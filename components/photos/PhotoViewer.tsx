import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useLayoutSize } from '@/lib/map/useLayoutSize';
import { goBack } from '@/lib/navigation/goBack';
import type { Photo } from '@/lib/photos/types';
import { clamp } from '@/lib/photos/viewerGeometry';
import { COLORS } from '@/lib/theme/colors';
import { GUTTER, MIN_TOUCH_SIZE, SPACING } from '@/lib/theme/tokens';
import { ThumbnailStrip } from './ThumbnailStrip';
import { ViewerPager } from './ViewerPager';

interface PhotoViewerProps {
  title: string;
  /** Must not be empty. */
  photos: Photo[];
  initialIndex: number;
}

/** The full-screen gallery. It is dark in both themes. */
export function PhotoViewer({ title, photos, initialIndex }: PhotoViewerProps) {
  const insets = useSafeAreaInsets();
  const [frame, handleLayout] = useLayoutSize();
  const [requestedIndex, setIndex] = useState(initialIndex);
  // A link can name any index, and a sync can remove photos while the viewer is open.
  const index = clamp(requestedIndex, 0, photos.length - 1);
  const caption = photos[index]?.caption;

  return (
    <View onAccessibilityEscape={goBack} onLayout={handleLayout} style={styles.screen}>
      <StatusBar style="light" />
      {frame && <ViewerPager photos={photos} index={index} frame={frame} onIndexChange={setIndex} />}
      <Row style={[styles.header, { paddingTop: insets.top + SPACING.xs }]}>
        <IconButton icon="close" label="Close photos" color="onAccent" onPress={goBack} />
        <View style={styles.labels}>
          <Text role="heading" variant="headline" color="onAccent" numberOfLines={1} align="center">
            {title}
          </Text>
          <Text accessibilityLiveRegion="polite" variant="caption" color="onAccent" align="center">
            {index + 1} of {photos.length}
          </Text>
        </View>
      </Row>
      <View style={[styles.footer, { paddingBottom: insets.bottom + SPACING.md }]}>
        {caption && (
          <Text color="onAccent" align="center" style={styles.caption}>
            {caption}
          </Text>
        )}
        {photos.length > 1 && <ThumbnailStrip photos={photos} index={index} onIndexChange={setIndex} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: COLORS.dark.background, flex: 1, justifyContent: 'space-between' },
  header: { backgroundColor: COLORS.dark.scrim, padding: SPACING.xs },
  labels: { flex: 1, marginRight: MIN_TOUCH_SIZE + SPACING.sm },
  footer: { backgroundColor: COLORS.dark.scrim, gap: SPACING.md, paddingTop: SPACING.md },
  caption: { paddingHorizontal: GUTTER },
});
