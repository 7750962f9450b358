import { QueryClientProvider } from '@tanstack/react-query';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { BackgroundTasks } from '@/components/navigation/BackgroundTasks';
import { RootNavigator } from '@/components/navigation/RootNavigator';
import { SheetProvider } from '@/components/ui/SheetProvider';
import { ToastHost } from '@/components/ui/ToastHost';
import { createQueryClient } from '@/lib/api/createQueryClient';
import { useIsAppReady } from '@/lib/lifecycle/useIsAppReady';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/CrashScreen';

// A screen opened by a deep link gets the tabs beneath it, so Back leads to the map.
export const unstable_settings = { anchor: '(tabs)' };

void preventAutoHideAsync();

export default function RootLayout() {
  const [queryClient] = useState(createQueryClient);
  if (!useIsAppReady()) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <SheetProvider>
            <RootNavigator />
          </SheetProvider>
          <BackgroundTasks />
          <ToastHost />
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
