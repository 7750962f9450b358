import { useLocalSearchParams } from 'expo-router';
import { MissingRecordScreen } from '@/components/detail/MissingRecordScreen';
import { NearbyPlaces } from '@/components/nearby/NearbyPlaces';
import { PremiumGate } from '@/components/paywall/PremiumGate';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useSavedEntry } from '@/lib/bookmarks/useSavedEntry';
import { SPACING } from '@/lib/theme/tokens';

export default function NearbyScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const savedEntry = useSavedEntry(id);
  if (!savedEntry) return <MissingRecordScreen key={id} kind="campground" />;
  return (
    <Screen>
      <ScreenHeader title="Nearby" />
      <ScreenScrollView contentContainerStyle={{ gap: SPACING.md }}>
        <PremiumGate
          title="See what’s a short ride away"
          message="Premium shows the attractions, restaurants, groceries and bike shops around every campground."
        >
          <NearbyPlaces entry={savedEntry.entry} />
        </PremiumGate>
      </ScreenScrollView>
    </Screen>
  );
}
