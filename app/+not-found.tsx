import { router } from 'expo-router';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export default function NotFoundScreen() {
  return (
    <Screen>
      <EmptyState
        illustration="desert"
        title="The trail ends here"
        message="That link doesn’t lead anywhere in Rackless."
        action={{ label: 'Explore the map', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
