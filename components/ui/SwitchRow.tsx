import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { DURATION_MS, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/lib/theme/tokens';
import { createThemedStyles } from '@/lib/theme/useTheme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;

/** A labeled switch whose whole row is the touch target. */
export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: DURATION_MS.press }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.labels}>
        <Text variant="bodyLarge">{label}</Text>
        {hint ? (
          <Text variant="caption" color="textMuted">
            {hint}
          </Text>
        ) : null}
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md, minHeight: MIN_TOUCH_SIZE },
  labels: { flex: 1, gap: 2 },
  track: {
    backgroundColor: colors.borderStrong,
    borderRadius: RADIUS.pill,
    padding: TRACK_PADDING,
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
  },
  trackOn: { backgroundColor: colors.accentFill },
  thumb: { backgroundColor: colors.onAccent, borderRadius: RADIUS.pill, height: THUMB_SIZE, width: THUMB_SIZE },
}));
