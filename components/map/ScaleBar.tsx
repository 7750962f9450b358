import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useSettledCamera } from '@/lib/map/mapStore';
import { calculateScaleBar } from '@/lib/map/scale';
import { useUnits } from '@/lib/preferences/preferencesStore';
import { createThemedStyles } from '@/lib/theme/useTheme';

export function ScaleBar() {
  const styles = useStyles();
  const { label, width } = calculateScaleBar(useSettledCamera(), useUnits());
  return (
    <View accessible role="img" aria-label={`Map scale: ${label}`} style={styles.scale}>
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1}>
        {label}
      </Text>
      <View style={[styles.bar, { width }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scale: { pointerEvents: 'none' },
  bar: { borderColor: colors.textSecondary, borderTopWidth: 0, borderWidth: 1.5, height: 5 },
}));
