import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '@/lib/theme/useTheme';

/** The background of a screen, inset below the status bar. */
export function Screen({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return <View style={[useStyles().screen, { paddingTop: insets.top }]}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  screen: { backgroundColor: colors.background, flex: 1 },
}));
