import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { SPACING } from '@/lib/theme/tokens';

/** The links to Terms and Privacy, after any `children`. */
export function PaywallLinks({ children }: { children?: ReactNode }) {
  return (
    <Row wrap gap="lg" style={styles.links}>
      {children}
      <Button variant="text" label="Terms" onPress={() => router.push('/terms')} />
      <Button variant="text" label="Privacy" onPress={() => router.push('/privacy')} />
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'center', marginVertical: -SPACING.sm, rowGap: 0 },
});
