import Slider from '@react-native-community/slider';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { playLightHaptic } from '@/lib/feedback/haptics';
import { ANY_LABEL } from '@/lib/filters/describeFilters';
import { CONNECTED_MILES_LIMIT, CONNECTED_MILES_STEP } from '@/lib/filters/filterStore';
import { formatDistance } from '@/lib/format/distance';
import { useUnits } from '@/lib/preferences/preferencesStore';
import { MIN_TOUCH_SIZE, SPACING } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';

const LABEL = 'Minimum connected length';
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Its labels follow the units preference, while its steps are always CONNECTED_MILES_STEP miles. */
export function TrailLengthSlider({ miles, onChange }: { miles: number; onChange: (miles: number) => void }) {
  const { colors } = useTheme();
  const units = useUnits();
  const valueText = miles > 0 ? formatDistance(miles, units) : ANY_LABEL;

  function handleChange(value: number) {
    const nextMiles = Math.min(Math.max(Math.round(value), 0), CONNECTED_MILES_LIMIT);
    if (nextMiles === miles) return;
    playLightHaptic();
    onChange(nextMiles);
  }

  function handleAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
    handleChange(miles + (actionName === 'increment' ? CONNECTED_MILES_STEP : -CONNECTED_MILES_STEP));
  }

  return (
    <View>
      <Row aria-hidden style={styles.labels}>
        <Text variant="bodyLarge" style={styles.label}>
          {LABEL}
        </Text>
        <Text variant="figure" color="accent">
          {valueText}
        </Text>
      </Row>
      {/* The native slider announces a percentage, so this view takes its place for screen readers. */}
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={LABEL}
        aria-valuemin={0}
        aria-valuemax={CONNECTED_MILES_LIMIT}
        aria-valuenow={miles}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
      >
        <View aria-hidden>
          <Slider
            testID="trail-length-slider"
            value={miles}
            maximumValue={CONNECTED_MILES_LIMIT}
            step={CONNECTED_MILES_STEP}
            tapToSeek
            thumbSize={SPACING.xl}
            thumbTintColor={colors.accentFill}
            minimumTrackTintColor={colors.accentFill}
            maximumTrackTintColor={colors.border}
            onValueChange={handleChange}
            style={styles.slider}
          />
        </View>
      </View>
      <Row aria-hidden style={[styles.labels, styles.scale]}>
        <Text variant="caption" color="textMuted">
          {ANY_LABEL}
        </Text>
        <Text variant="caption" color="textMuted">
          {formatDistance(CONNECTED_MILES_LIMIT, units)}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { justifyContent: 'space-between' },
  label: { flex: 1 },
  slider: { height: MIN_TOUCH_SIZE },
  scale: { marginTop: -SPACING.sm, pointerEvents: 'none' },
});
