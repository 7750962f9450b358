import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { CatalogEntry } from '@/lib/catalog/types';
import { formatDistanceValue } from '@/lib/format/distance';
import { useUnits } from '@/lib/preferences/preferencesStore';
import { RADIUS } from '@/lib/theme/tokens';
import { createThemedStyles } from '@/lib/theme/useTheme';

/** The picture of a card: its estimated connected trail length. */
export function CampgroundTile({ entry }: { entry: CatalogEntry }) {
  const styles = useStyles();
  const units = useUnits();
  return (
    <View style={styles.tile}>
      <Icon name="bicycle" size={18} color="accent" />
      <Text variant="figure" color="accent" maxFontSizeMultiplier={1}>
        ~{formatDistanceValue(entry.connectedMiles, units)}
      </Text>
      <Text variant="captionStrong" color="accent" maxFontSizeMultiplier={1} style={styles.unit}>
        trail {units}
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
    width: 74,
  },
  unit: { marginTop: -3 },
}));
