import { StyleSheet, View } from 'react-native';
import { TONES, type Tone } from '@/lib/theme/colors';
import type { IconName } from '@/lib/theme/icons';
import { RADIUS } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';
import { Icon } from './Icon';

/** An icon on a tinted square, for the leading edge of a row. */
export function IconTile({ icon, tone = 'neutral' }: { icon: IconName; tone?: Tone }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors[TONES[tone].background] }]}>
      <Icon name={icon} color={TONES[tone].foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', borderRadius: RADIUS.field, height: 40, justifyContent: 'center', width: 40 },
});
