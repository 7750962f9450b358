import { View } from 'react-native';
import { RADIUS } from '@/lib/theme/tokens';
import { createThemedStyles } from '@/lib/theme/useTheme';

/** Shows `fraction`, from 0 to 1, of a running task. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { backgroundColor: colors.border, borderRadius: RADIUS.pill, height: 6, overflow: 'hidden' },
  fill: { backgroundColor: colors.accent, flex: 1 },
}));
