import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { countActiveFilters } from '@/lib/filters/describeFilters';
import { useFilterStore } from '@/lib/filters/filterStore';
import { CONTROL_HEIGHT, RADIUS } from '@/lib/theme/tokens';
import { createThemedStyles } from '@/lib/theme/useTheme';

export function FiltersButton({ isFloating, onPress }: { isFloating: boolean; onPress: () => void }) {
  const styles = useStyles();
  const activeCount = useFilterStore(countActiveFilters);
  return (
    <View>
      <IconButton
        icon="options-outline"
        label={activeCount > 0 ? `Filters, ${activeCount} active` : 'Filters'}
        variant={isFloating ? 'floating' : 'plain'}
        onPress={onPress}
        style={styles.button}
      />
      {activeCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="captionStrong" color="onAccent" maxFontSizeMultiplier={1}>
            {activeCount}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    height: CONTROL_HEIGHT,
    width: CONTROL_HEIGHT,
  },
  badge: {
    alignItems: 'center',
    backgroundColor: colors.accentFill,
    borderRadius: RADIUS.pill,
    height: 20,
    justifyContent: 'center',
    pointerEvents: 'none',
    position: 'absolute',
    right: -2,
    top: -2,
    width: 20,
  },
}));
