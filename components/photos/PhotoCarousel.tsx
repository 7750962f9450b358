import { Image } from 'expo-image';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useIsOnline } from '@/lib/network/connectivity';
import { describePhoto } from '@/lib/photos/describePhoto';
import type { Photo } from '@/lib/photos/types';
import { useFullPhoto } from '@/lib/photos/useFullPhoto';
import { clamp } from '@/lib/photos/viewerGeometry';
import { DURATION_MS } from '@/lib/theme/tokens';
import { createThemedStyles } from '@/lib/theme/useTheme';
import { PhotoPill } from './PhotoPill';

/** Swipeable photos that fill their parent. A tap opens the viewer. `fallback` replaces a photo that failed. */
export function PhotoCarousel({ photos, fallback }: { photos: Photo[]; fallback: ReactNode }) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const [scrolledIndex, setScrolledIndex] = useState(0);
  const index = clamp(scrolledIndex, 0, photos.length - 1);

  return (
    <>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setScrolledIndex(Math.round(nativeEvent.contentOffset.x / width))}
      >
        {photos.map((photo, photoIndex) => (
          <Touchable
            key={photo.id}
            aria-label={describePhoto(photos, photoIndex)}
            onPress={() => router.push(`/campground/${photo.campgroundId}/photos?index=${photoIndex}`)}
            style={[styles.page, { width }]}
          >
            {Math.abs(photoIndex - index) <= 1 && (
              <CarouselPhoto photoId={photo.id} isCurrent={photoIndex === index} fallback={fallback} />
            )}
          </Touchable>
        ))}
      </ScrollView>
      <View style={styles.statusBarScrim} />
      {photos.length > 1 && <PhotoPill label={`${index + 1} / ${photos.length}`} />}
    </>
  );
}

function CarouselPhoto({ photoId, isCurrent, fallback }: { photoId: string; isCurrent: boolean; fallback: ReactNode }) {
  const isOnline = useIsOnline();
  const { uri, hasFailed } = useFullPhoto(photoId, isCurrent);
  if (uri) {
    return (
      <Image
        source={{ uri }}
        accessibilityLabel=""
        cachePolicy="memory"
        transition={DURATION_MS.transition}
        style={StyleSheet.absoluteFill}
      />
    );
  }
  if (!hasFailed) return <Icon name="image-outline" size={32} color="textMuted" />;
  return (
    <>
      {fallback}
      {isOnline ? (
        <PhotoPill side="left" icon="refresh" label="Photo didn’t load" />
      ) : (
        <PhotoPill side="left" icon="cloud-offline" label="Photo needs a connection" />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { alignItems: 'center', backgroundColor: colors.surfaceMuted, flexGrow: 1, justifyContent: 'center' },
  // The shadow is a soft gradient that keeps the status bar legible on any photo.
  statusBarScrim: {
    boxShadow: `0 0 48px 56px ${colors.background}`,
    height: 1,
    left: 0,
    opacity: 0.55,
    position: 'absolute',
    right: 0,
    top: -1,
  },
}));
