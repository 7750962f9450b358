import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { CatalogEntry } from '@/lib/catalog/types';
import { usePremiumStatus } from '@/lib/entitlements/usePremiumStatus';
import { formatDistanceValue } from '@/lib/format/distance';
import { usePhoto } from '@/lib/photos/usePhoto';
import { useUnits } from '@/lib/preferences/preferencesStore';
import { RADIUS } from '@/lib/theme/tokens';
import { createThemedStyles } from '@/lib/theme/useTheme';

/** The picture of a card: its estimated connected trail length, on the first photo once a premium user has that. */
export function CampgroundTile({ entry }: { entry: CatalogEntry }) {
  const styles = useStyles();
  const units = useUnits();
  const isPremium = usePremiumStatus() === 'premium';
  const photoId = isPremium ? entry.campground.photos?.[0]?.id : undefined;
  const length = `~${formatDistanceValue(entry.connectedMiles, units)}`;

  return (
    <View style={styles.tile}>
      <Icon name="bicycle" size={18} color="accent" />
      <Text variant="figure" color="accent" maxFontSizeMultiplier={1}>
        {length}
      </Text>
      <Text variant="captionStrong" color="accent" maxFontSizeMultiplier={1} style={styles.unit}>
        trail {units}
      </Text>
      {photoId && <TilePhoto photoId={photoId} label={`${length} trail ${units}`} />}
    </View>
  );
}

function TilePhoto({ photoId, label }: { photoId: string; label: string }) {
  const styles = useStyles();
  const { data: uri } = usePhoto({ photoId, size: 'thumbnail' });
  if (!uri) return null;
  return (
    <View aria-hidden style={styles.photo}>
      <Image
        source={{ uri }}
        accessibilityLabel=""
        recyclingKey={photoId}
        cachePolicy="memory"
        style={StyleSheet.absoluteFill}
      />
      <Text
        variant="title"
        color="onAccent"
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        style={styles.photoLabel}
      >
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    alignItems: 'center',
    backgroundColor: colors.accentTint,
    borderRadius: RADIUS.field,
    height: 86,
    justifyContent: 'center',
    overflow: 'hidden',
    width: 74,
  },
  unit: { marginTop: -3 },
  photo: { ...StyleSheet.absoluteFill, backgroundColor: colors.accentTint, justifyContent: 'flex-end' },
  photoLabel: { backgroundColor: colors.scrim, fontSize: 13, lineHeight: 20 },
}));
