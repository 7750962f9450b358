import { StyleSheet, View } from 'react-native';
import { IconTile } from '@/components/ui/IconTile';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { HOOKUP_TYPES, HOOKUPS } from '@/lib/catalog/hookups';
import { SPACING } from '@/lib/theme/tokens';

/** Explains the three hookup types. */
export function HookupGuideSheet(props: { isOpen: boolean; onClose: () => void }) {
  return (
    <Sheet title="Hookup types" {...props}>
      {HOOKUP_TYPES.map((type) => {
        const { label, summary, explanation, icon, tone } = HOOKUPS[type];
        return (
          <Row key={type} gap="md" style={styles.row}>
            <IconTile icon={icon} tone={tone} />
            <View style={styles.labels}>
              <Text variant="headline">{label}</Text>
              <Text variant="support" color="textSecondary">
                {summary}. {explanation}
              </Text>
            </View>
          </Row>
        );
      })}
      <Notice message="Each campground shows the best type it offers. Some of its sites may have less, so ask when you book." />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingVertical: SPACING.xs },
  labels: { flex: 1, gap: 2 },
});
