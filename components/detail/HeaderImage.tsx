import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { PhotoCarousel } from '@/components/photos/PhotoCarousel';
import { PhotoPill } from '@/components/photos/PhotoPill';
import { Illustration } from '@/components/ui/Illustration';
import { Touchable } from '@/components/ui/Touchable';
import type { Campground } from '@/lib/catalog/types';
import { useDetailsAccess } from '@/lib/detail/useDetailsAccess';
import { formatCount } from '@/lib/format/count';
import type { IllustrationName } from '@/lib/theme/illustrations';
import { useTheme } from '@/lib/theme/useTheme';

// The desert scene is left out, because it would misrepresent most campgrounds.
const DAY_SCENES: IllustrationName[] = ['river', 'lake', 'autumn', 'alpine'];

/** The campground's photos, or an illustration when there are none to show. */
export function HeaderImage({ campground, isListed }: { campground: Campground; isListed: boolean }) {
  const access = useDetailsAccess();
  const { scheme } = useTheme();
  const { id, photos = [], photoCount } = campground;
  const scene = scheme === 'dark' ? 'night' : DAY_SCENES[parseInt(id.slice(-2), 16) % DAY_SCENES.length];
  const illustration = <Illustration name={scene ?? 'river'} style={StyleSheet.absoluteFill} />;

  if (access === 'ready' && photos.length > 0) return <PhotoCarousel photos={photos} fallback={illustration} />;
  if (!isListed) return illustration;

  const countLabel = formatCount(photoCount, 'photo');
  if (photoCount === 0 || access !== 'locked') {
    return (
      <>
        {illustration}
        <PhotoPill icon="images" label={photoCount === 0 ? 'No photos yet' : countLabel} />
      </>
    );
  }
  return (
    <Touchable aria-label={`Unlock ${countLabel}`} onPress={() => router.push('/paywall')} style={styles.fill}>
      {illustration}
      <PhotoPill icon="lock-closed" label={countLabel} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
