import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

/** Replaces the app after a rendering error. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  useEffect(() => hideSplashScreen(), []);
  return (
    <Screen>
      <EmptyState
        illustration="night"
        title="We hit a bump"
        message="Something went wrong on this screen. Your bookmarks and downloads are safe."
        action={{ label: 'Try again', onPress: () => void retry() }}
      />
    </Screen>
  );
}
