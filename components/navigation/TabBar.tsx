import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { Platform, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { IconName } from '@/lib/theme/icons';
import { RADIUS, SPACING } from '@/lib/theme/tokens';
import { createThemedStyles } from '@/lib/theme/useTheme';

const TABS: { routeName: string; label: string; icon: IconName; selectedIcon: IconName }[] = [
  { routeName: 'index', label: 'Map', icon: 'map-outline', selectedIcon: 'map' },
  { routeName: 'list', label: 'List', icon: 'list-outline', selectedIcon: 'list' },
  { routeName: 'bookmarks', label: 'Bookmarks', icon: 'bookmark-outline', selectedIcon: 'bookmark' },
  { routeName: 'settings', label: 'Settings', icon: 'settings-outline', selectedIcon: 'settings' },
];

// The inset of the iOS home indicator has spare room, while Android's navigation buttons fill theirs.
const INSET_OVERLAP = Platform.OS === 'android' ? 0 : SPACING.sm;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const selectedRouteName = state.routes[state.index]?.name;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom - INSET_OVERLAP, SPACING.xs) }]}>
      {TABS.map(({ routeName, label, icon, selectedIcon }) => {
        const isSelected = routeName === selectedRouteName;
        const color = isSelected ? 'accent' : 'textMuted';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            <Icon name={isSelected ? selectedIcon : icon} size={23} color={color} />
            <Text variant="captionStrong" color={color} maxFontSizeMultiplier={1.1} numberOfLines={1}>
              {label}
            </Text>
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { backgroundColor: colors.surface, borderTopColor: colors.border, borderTopWidth: 1, flexDirection: 'row' },
  tab: { alignItems: 'center', flex: 1, gap: 1, paddingTop: SPACING.sm },
  indicator: { borderRadius: RADIUS.pill, height: 3, marginTop: 1, width: 18 },
  selectedIndicator: { backgroundColor: colors.accent },
}));
