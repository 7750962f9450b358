import { useState } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { PickerUnit } from '@/lib/curator/hours/pickerOptions';
import { RADIUS, SPACING } from '@/lib/theme/tokens';
import { createThemedStyles } from '@/lib/theme/useTheme';
import { OptionGrid } from './OptionGrid';

interface RangeBoundary {
  label: string;
  formattedValue: string;
  /** The coarse unit first, such as the hour before the minute. */
  units: PickerUnit[];
  onChange: (value: string) => void;
}

/** The start and the end of a range, side by side. Tapping one expands its options below. */
export function RangePicker({ boundaries }: { boundaries: RangeBoundary[] }) {
  const styles = useStyles();
  const [expandedLabel, setExpandedLabel] = useState<string | null>(null);
  const expanded = boundaries.find(({ label }) => label === expandedLabel);
  return (
    <View style={styles.picker}>
      <Row>
        {boundaries.map(({ label, formattedValue }) => {
          const isExpanded = label === expandedLabel;
          return (
            <Touchable
              key={label}
              aria-label={`${label}: ${formattedValue}`}
              aria-expanded={isExpanded}
              onPress={() => setExpandedLabel(isExpanded ? null : label)}
              style={[styles.boundary, isExpanded && styles.expanded]}
            >
              <View style={styles.labels}>
                <Text variant="caption" color="textMuted">
                  {label}
                </Text>
                <Text variant="title">{formattedValue}</Text>
              </View>
              <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textMuted" />
            </Touchable>
          );
        })}
      </Row>
      {expanded?.units.map((unit) => (
        <OptionGrid key={unit.label} {...unit} onSelect={expanded.onChange} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  picker: { gap: SPACING.md },
  boundary: {
    alignItems: 'center',
    borderColor: colors.border,
    borderRadius: RADIUS.field,
    borderWidth: 1.5,
    flex: 1,
    flexDirection: 'row',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  expanded: { borderColor: colors.accent },
  labels: { flex: 1 },
}));
