import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import type { Campground } from '@/lib/catalog/types';
import { useDirections } from '@/lib/directions/useDirections';
import { usePremiumStatus } from '@/lib/entitlements/usePremiumStatus';
import { DirectionsSheet } from './DirectionsSheet';

/** Detail's action bar. */
export function CampgroundActions({ campground }: { campground: Campground }) {
  const isLocked = usePremiumStatus() !== 'premium';
  const { requestDirections, chooser } = useDirections();
  return (
    <>
      <ActionBar>
        <Row wrap>
          <Button
            label="Nearby"
            aria-label={isLocked ? 'Nearby, a Premium feature' : 'Nearby'}
            variant="secondary"
            icon={isLocked ? 'lock-closed-outline' : 'compass-outline'}
            onPress={() => router.push(`/campground/${campground.id}/nearby`)}
            style={styles.nearby}
          />
          <Button
            label="Directions"
            icon="navigate"
            onPress={() => requestDirections(campground)}
            style={styles.directions}
          />
        </Row>
      </ActionBar>
      <DirectionsSheet {...chooser} />
    </>
  );
}

const styles = StyleSheet.create({
  nearby: { flexGrow: 1 },
  directions: { flexGrow: 6 },
});
