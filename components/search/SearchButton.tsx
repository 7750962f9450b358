import { router } from 'expo-router';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { CONTROL_HEIGHT, FLOATING_SHADOW, RADIUS, SPACING } from '@/lib/theme/tokens';
import { createThemedStyles } from '@/lib/theme/useTheme';

export const SEARCH_PLACEHOLDER = 'Campground, trail or town';

/** Looks like the search field, and opens the Search screen. */
export function SearchButton({ isFloating }: { isFloating: boolean }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label="Search"
      accessibilityHint={SEARCH_PLACEHOLDER}
      onPress={() => router.navigate('/search')}
      style={[styles.button, isFloating && styles.floating]}
    >
      <Icon name="search" />
      <Text variant="bodyLarge" color="textMuted" numberOfLines={1} style={styles.placeholder}>
        {SEARCH_PLACEHOLDER}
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
    flex: 1,
    flexDirection: 'row',
    gap: 10,
    minHeight: CONTROL_HEIGHT,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  floating: { boxShadow: FLOATING_SHADOW },
  placeholder: { flex: 1 },
}));
