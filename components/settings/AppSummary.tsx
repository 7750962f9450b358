import Constants from 'expo-constants';
import { StyleSheet, View } from 'react-native';
import { Illustration } from '@/components/ui/Illustration';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/lib/theme/tokens';

export function AppSummary() {
  return (
    <View style={styles.summary}>
      <Illustration name="river" contentPosition="bottom" style={styles.illustration} />
      <Row wrap style={styles.heading}>
        <Text role="heading" variant="display">
          Rackless
        </Text>
        <Text variant="support" color="textMuted">
          Version {Constants.expoConfig?.version}
        </Text>
      </Row>
      <Text color="textSecondary">
        Camp where the bike path starts. A curator checks that you can ride from each campground straight onto a path.
        Trail lengths are estimates and a guide only.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.xs },
  illustration: { borderRadius: RADIUS.card, height: 150, marginBottom: SPACING.md },
  heading: { alignItems: 'baseline', justifyContent: 'space-between' },
});
