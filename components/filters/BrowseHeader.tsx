import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { HookupGuideSheet } from '@/components/campground/HookupGuideSheet';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { HOOKUP_TYPES, HOOKUPS } from '@/lib/catalog/hookups';
import { toggleHookup, updateFilters, useFilterStore } from '@/lib/filters/filterStore';
import { SPACING } from '@/lib/theme/tokens';

/** The top of the Map and List tabs. Its hookup chips filter at once and double as the map's legend. */
export function BrowseHeader({ isFloating = false }: { isFloating?: boolean }) {
  const hookups = useFilterStore((state) => state.hookups);
  const [isGuideOpen, setIsGuideOpen] = useState(false);
  return (
    <View style={[styles.header, isFloating && styles.floating]}>
      <ChipRow>
        {HOOKUP_TYPES.map((type) => (
          <Chip
            key={type}
            label={type === 'none' ? HOOKUPS[type].label : HOOKUPS[type].shortLabel}
            aria-label={HOOKUPS[type].label}
            icon={HOOKUPS[type].icon}
            iconColor={HOOKUPS[type].tone}
            isSelected={hookups.includes(type)}
            onPress={() => updateFilters({ hookups: toggleHookup(hookups, type) })}
          />
        ))}
        <Chip role="button" label="Hookup guide" icon="help-circle-outline" onPress={() => setIsGuideOpen(true)} />
      </ChipRow>
      <HookupGuideSheet isOpen={isGuideOpen} onClose={() => setIsGuideOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs, paddingVertical: SPACING.sm },
  floating: { pointerEvents: 'box-none' },
});
