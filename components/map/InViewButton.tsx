import { router } from 'expo-router';
import { useMemo } from 'react';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { CatalogEntry } from '@/lib/catalog/types';
import { getVisibleBounds } from '@/lib/map/camera';
import { isInBounds } from '@/lib/map/geometry';
import { useSettledCamera } from '@/lib/map/mapStore';
import type { Size } from '@/lib/map/types';
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/lib/theme/tokens';
import { createThemedStyles } from '@/lib/theme/useTheme';

/** Counts the campgrounds on screen, and opens the List tab. */
export function InViewButton({ entries, mapSize }: { entries: CatalogEntry[]; mapSize: Size }) {
  const styles = useStyles();
  const camera = useSettledCamera();
  const label = useMemo(() => {
    const bounds = getVisibleBounds(camera, mapSize);
    const count = entries.filter((entry) => isInBounds(entry.campground, bounds)).length;
    return `${count.toLocaleString('en-US')} in view`;
  }, [camera, entries, mapSize]);

  return (
    <Touchable aria-label={`${label}, show list`} onPress={() => router.navigate('/list')} style={styles.button}>
      <Icon name="list" size={18} />
      <Text variant="supportStrong" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    boxShadow: FLOATING_SHADOW,
    flexDirection: 'row',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.lg,
  },
}));
