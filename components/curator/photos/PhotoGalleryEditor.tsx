import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { CuratorCampground } from '@/lib/curator/campgrounds/states';
import { MAX_PHOTOS, usePhotoUploads } from '@/lib/curator/photos/usePhotoUploads';
import { SPACING } from '@/lib/theme/tokens';
import { PhotoGrid } from './PhotoGrid';
import { PhotoUploadRow } from './PhotoUploadRow';

/** A campground's gallery. Each change takes effect at once, apart from the campground form. */
export function PhotoGalleryEditor({ campground }: { campground: CuratorCampground }) {
  const { photos } = campground;
  const { uploads, canAddPhotos, addPhotos, retryUpload } = usePhotoUploads(campground);

  return (
    <View style={styles.editor}>
      <PhotoGrid photos={photos} onAdd={canAddPhotos ? addPhotos : undefined} />
      {uploads.length > 0 && (
        <Card layout="rows">
          {uploads.map((upload) => (
            <PhotoUploadRow key={upload.id} upload={upload} onRetry={() => retryUpload(upload)} />
          ))}
        </Card>
      )}
      <Text variant="caption" color="textMuted">
        {photos.length > 0
          ? `${photos.length} of ${MAX_PHOTOS} photos. Tap one to caption, move or remove it. Changes save right away.`
          : 'Show the sites and the way to the trail. The first photo is the cover.'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: SPACING.md },
});
