import { useEffect, useRef } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Touchable } from '@/components/ui/Touchable';
import type { Photo } from '@/lib/photos/types';
import { GUTTER, RADIUS, SPACING } from '@/lib/theme/tokens';
import { createThemedStyles } from '@/lib/theme/useTheme';
import { ServerPhoto } from './ServerPhoto';

const ITEM_SIZE = 56;

interface ThumbnailStripProps {
  photos: Photo[];
  index: number;
  onIndexChange: (index: number) => void;
}

/** Selects a photo without a swipe, and keeps the selected one centered. */
export function ThumbnailStrip({ photos, index, onIndexChange }: ThumbnailStripProps) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const centeredOffset = Math.max(0, GUTTER + index * (ITEM_SIZE + SPACING.xs) + (ITEM_SIZE - width) / 2);
  useEffect(() => scrollRef.current?.scrollTo({ x: centeredOffset }), [centeredOffset]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollRef.current?.scrollTo({ x: centeredOffset, animated: false })}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {photos.map((photo, photoIndex) => (
        <Touchable
          key={photo.id}
          role="radio"
          aria-checked={photoIndex === index}
          aria-label={`Show photo ${photoIndex + 1}`}
          onPress={() => onIndexChange(photoIndex)}
          style={[styles.item, photoIndex === index && styles.selected]}
        >
          <ServerPhoto photoId={photo.id} size="thumbnail" style={styles.thumbnail} />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { flexGrow: 0 },
  content: { flexGrow: 1, gap: SPACING.xs, justifyContent: 'center', paddingHorizontal: GUTTER },
  item: {
    borderColor: 'transparent',
    borderRadius: RADIUS.field,
    borderWidth: 2,
    height: ITEM_SIZE,
    padding: 2,
    width: ITEM_SIZE,
  },
  selected: { borderColor: colors.onAccent },
  thumbnail: { borderRadius: SPACING.sm, flex: 1 },
}));
