import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { ANY_LABEL } from '@/lib/filters/describeFilters';
import { setSectionOpen, useFilterSectionStore, type FilterSectionId } from '@/lib/filters/sectionStore';
import { DURATION_MS, SPACING } from '@/lib/theme/tokens';

interface FilterSectionProps {
  id: FilterSectionId;
  title: string;
  /** The section's current values, which stay visible while it is collapsed. */
  summary: string;
  children: ReactNode;
}

export function FilterSection({ id, title, summary, children }: FilterSectionProps) {
  const isOpen = useFilterSectionStore((state) => state.openSections.includes(id));
  const chevronStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: withTiming(isOpen ? '180deg' : '0deg', { duration: DURATION_MS.transition }) }],
  }));
  return (
    <View>
      <Touchable
        aria-label={`${title}, ${summary}`}
        aria-expanded={isOpen}
        onPress={() => setSectionOpen(id, !isOpen)}
        style={styles.header}
      >
        <View style={styles.labels}>
          <Text variant="headline">{title}</Text>
          <Text variant="caption" color={summary === ANY_LABEL ? 'textMuted' : 'accent'}>
            {summary}
          </Text>
        </View>
        <Animated.View style={chevronStyle}>
          <Icon name="chevron-down" color="textMuted" />
        </Animated.View>
      </Touchable>
      {isOpen && <View style={styles.content}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md },
  labels: { flex: 1, gap: 1 },
  content: { gap: SPACING.md, paddingBottom: SPACING.lg },
});
