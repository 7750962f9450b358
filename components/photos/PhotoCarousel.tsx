import { Image } from 'expo-image';
import { router } from 'expo-router';
import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { describePhoto } from '@/lib/photos/describePhoto';
import type { Photo } from '@/lib/photos/types';
import { useFullPhoto } from '@/lib/photos/useFullPhoto';
import { clamp } from '@/lib/photos/viewerGeometry';
import { DURATION_MS, SPACING } from '@/lib/theme/tokens';
import { createThemedStyles } from '@/lib/theme/useTheme';
import { PhotoPill } from './PhotoPill';

/** Swipeable photos that fill their parent. A tap opens the viewer. */
export function PhotoCarousel({ photos }: { photos: Photo[] }) {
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
            {Math.abs(photoIndex - index) <= 1 && <CarouselPhoto photoId={photo.id} isCurrent={photoIndex === index} />}
          </Touchable>
        ))}
      </ScrollView>
      <View style={styles.statusBarVeil} />
      {photos.length > 1 && <PhotoPill label={`${index + 1} / ${photos.length}`} />}
    </>
  );
}

function CarouselPhoto({ photoId, isCurrent }: { photoId: string; isCurrent: boolean }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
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
  return (
    <View style={[styles.placeholder, { marginTop: top }]}>
      <Icon name={hasFailed ? 'cloud-offline-outline' : 'image-outline'} size={32} color="textMuted" />
      {hasFailed && (
        <Text variant="support" color="textSecondary" align="center" maxFontSizeMultiplier={1.4}>
          Photo didn’t load. Tap to try again.
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { backgroundColor: colors.surfaceMuted, flexGrow: 1, justifyContent: 'center' },
  placeholder: { alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.xl },
  // The shadow is a soft gradient that keeps the status bar legible on any photo.
  statusBarVeil: {
    boxShadow: `0 0 48px 56px ${colors.background}`,
    height: 1,
    left: 0,
    opacity: 0.55,
    position: 'absolute',
    right: 0,
    top: -1,
  },
}));
