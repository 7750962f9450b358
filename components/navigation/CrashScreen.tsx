import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { reportError } from '@/lib/crashReports/crashReports';

/** Replaces the app after a rendering error. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  useEffect(() => hideSplashScreen(), []);
  useEffect(() => reportError(error), [error]);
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
