import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import type { Size } from '@/lib/map/types';
import { goBack } from '@/lib/navigation/goBack';
import { describePhoto } from '@/lib/photos/describePhoto';
import type { Photo } from '@/lib/photos/types';
import { useViewerSwipe } from '@/lib/photos/useViewerSwipe';
import { ZoomablePhoto } from './ZoomablePhoto';

interface ViewerPagerProps {
  photos: Photo[];
  index: number;
  frame: Size;
  onIndexChange: (index: number) => void;
}

/** The row of zoomable photos. Only the current one and its neighbors are mounted, which bounds memory. */
export function ViewerPager({ photos, index, frame, onIndexChange }: ViewerPagerProps) {
  const [zoomedIndex, setZoomedIndex] = useState<number | null>(null);
  if (zoomedIndex !== null && zoomedIndex !== index) setZoomedIndex(null);

  const { gesture, style } = useViewerSwipe({
    index,
    photoCount: photos.length,
    pageWidth: frame.width,
    isEnabled: zoomedIndex === null,
    onIndexChange,
    onClose: goBack,
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[styles.row, { width: frame.width * photos.length }, style]}>
          {photos.map((photo, photoIndex) =>
            Math.abs(photoIndex - index) > 1 ? (
              <View key={photo.id} style={frame} />
            ) : (
              <ZoomablePhoto
                key={photo.id}
                photoId={photo.id}
                label={describePhoto(photos, photoIndex)}
                frame={frame}
                isCurrent={photoIndex === index}
                isZoomed={photoIndex === zoomedIndex}
                onZoomChange={(isZoomed) => setZoomedIndex(isZoomed ? photoIndex : null)}
              />
            ),
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  row: { flexDirection: 'row' },
});
