import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/lib/theme/icons';
import { SPACING } from '@/lib/theme/tokens';

const BENEFITS: { icon: IconName; label: string }[] = [
  { icon: 'images-outline', label: 'Every photo and rider review' },
  { icon: 'time-outline', label: 'Hours, seasons, phones and websites' },
  { icon: 'compass-outline', label: 'Food, groceries and bike shops nearby' },
  { icon: 'cloud-offline-outline', label: 'Full details with no signal' },
];

export function BenefitList() {
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ icon, label }) => (
        <Row key={icon} gap="md">
          <Icon name={icon} color="accent" />
          <Text style={styles.label}>{label}</Text>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  label: { flex: 1 },
});
