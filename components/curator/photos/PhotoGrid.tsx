import { useState } from 'react';
import { View } from 'react-native';
import { ServerPhoto } from '@/components/photos/ServerPhoto';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getBearerHeaders } from '@/lib/curator/session/sessionStore';
import { joinDetails } from '@/lib/format/joinDetails';
import type { Photo } from '@/lib/photos/types';
import { RADIUS, SPACING } from '@/lib/theme/tokens';
import { createThemedStyles } from '@/lib/theme/useTheme';
import { PhotoDetails } from './PhotoDetails';

interface PhotoGridProps {
  photos: Photo[];
  /** Omitted when the campground has no room for more photos. */
  onAdd?: () => void;
}

const COLUMN_COUNT = 3;

export function PhotoGrid({ photos, onAdd }: PhotoGridProps) {
  const styles = useStyles();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedPhoto = photos.find(({ id }) => id === selectedId);

  const cells = photos.map(({ id, caption }, index) => (
    <Touchable
      key={id}
      aria-label={joinDetails([`Photo ${index + 1} of ${photos.length}`, caption], ': ')}
      aria-expanded={id === selectedId}
      onPress={() => setSelectedId(id === selectedId ? null : id)}
      style={[styles.cell, id === selectedId && styles.selectedCell]}
    >
      <ServerPhoto photoId={id} size="thumbnail" headers={getBearerHeaders()} style={styles.tile} />
      {index === 0 && (
        <Text variant="captionStrong" color="onAccent" maxFontSizeMultiplier={1.3} style={styles.coverLabel}>
          Cover
        </Text>
      )}
    </Touchable>
  ));

  if (onAdd) {
    cells.push(
      <Touchable key="add" aria-label="Add photos" onPress={onAdd} style={styles.cell}>
        <View style={[styles.tile, styles.addTile]}>
          <Icon name="images-outline" size={24} color="accent" />
          <Text variant="captionStrong" color="accent" align="center" maxFontSizeMultiplier={1.3}>
            Add photos
          </Text>
        </View>
      </Touchable>,
    );
  }

  if (selectedPhoto) {
    // Directly below the photo's row, because the end of a long gallery is off the screen.
    const nextRowIndex = Math.floor(photos.indexOf(selectedPhoto) / COLUMN_COUNT) + 1;
    const details = (
      <View key={`details-${selectedPhoto.id}`} style={styles.details}>
        <PhotoDetails photo={selectedPhoto} photos={photos} />
      </View>
    );
    cells.splice(nextRowIndex * COLUMN_COUNT, 0, details);
  }

  return <View style={styles.grid}>{cells}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { borderColor: 'transparent', borderRadius: RADIUS.field + 4, borderWidth: 2, padding: 2, width: '33.33%' },
  details: { padding: SPACING.xs, width: '100%' },
  selectedCell: { borderColor: colors.accent },
  tile: { aspectRatio: 1, borderRadius: RADIUS.field, width: '100%' },
  addTile: { alignItems: 'center', backgroundColor: colors.accentTint, gap: SPACING.xs, justifyContent: 'center' },
  coverLabel: {
    backgroundColor: colors.scrim,
    borderRadius: RADIUS.field,
    bottom: SPACING.sm,
    left: SPACING.sm,
    overflow: 'hidden',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    position: 'absolute',
  },
}));
