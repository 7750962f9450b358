import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { useTheme } from '@/lib/theme/useTheme';

export function RootNavigator() {
  const { scheme, colors } = useTheme();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;

  useEffect(() => hideSplashScreen(), []);
  useEffect(() => void setBackgroundColorAsync(colors.background), [colors.background]);

  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {/* No route uses a native modal presentation, which would cover the sheets and toasts at the root. */}
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
      </Stack>
    </ThemeProvider>
  );
}
