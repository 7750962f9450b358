import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { CONTROL_HEIGHT, SPACING } from '@/lib/theme/tokens';

/** The text button in the last row of a card. */
export function TextActionRow(props: { label: string; onPress: () => void }) {
  return <Button variant="text" style={styles.row} {...props} />;
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-start', minHeight: CONTROL_HEIGHT, paddingHorizontal: SPACING.lg },
});
