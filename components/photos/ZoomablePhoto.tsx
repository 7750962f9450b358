import { Image } from 'expo-image';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import type { Size } from '@/lib/map/types';
import { useFullPhoto } from '@/lib/photos/useFullPhoto';
import { usePhotoZoom } from '@/lib/photos/usePhotoZoom';
import { COLORS } from '@/lib/theme/colors';
import { PhotoFailure } from './PhotoFailure';

interface ZoomablePhotoProps {
  photoId: string;
  label: string;
  frame: Size;
  isCurrent: boolean;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

/** One page of the photo viewer. */
export function ZoomablePhoto({ photoId, label, isCurrent, ...zoomOptions }: ZoomablePhotoProps) {
  const { uri, isLoading, hasFailed, retry } = useFullPhoto(photoId, isCurrent);
  const [aspectRatio, setAspectRatio] = useState(1);
  const { gesture, style } = usePhotoZoom({ aspectRatio, ...zoomOptions });

  return (
    <View aria-hidden={!isCurrent} style={[styles.page, zoomOptions.frame]}>
      {uri && (
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={StyleSheet.absoluteFill}>
            <Animated.View style={[styles.photo, style]}>
              <Image
                source={{ uri }}
                accessible
                accessibilityLabel={label}
                contentFit="contain"
                cachePolicy="memory"
                // Zooming needs more pixels than the frame has.
                allowDownscaling={false}
                onLoad={({ source }) => setAspectRatio(source.width / source.height)}
                style={styles.photo}
              />
            </Animated.View>
          </View>
        </GestureDetector>
      )}
      {isLoading && <ActivityIndicator aria-label="Loading photo" size="large" color={COLORS.dark.text} />}
      {hasFailed && <PhotoFailure onRetry={retry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  photo: { flex: 1, pointerEvents: 'none' },
});
