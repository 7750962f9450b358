import { StyleSheet } from 'react-native';
import { usePreferencesStore } from '@/lib/preferences/preferencesStore';
import { COLORS, type ColorScheme, type Colors } from './colors';
import { useSystemSchemeStore } from './systemScheme';

/** Returns the color scheme in effect: the user's override, or else the system setting. */
export function useTheme(): { scheme: ColorScheme; colors: Colors } {
  const preference = usePreferencesStore((state) => state.theme);
  const systemScheme = useSystemSchemeStore((state) => (state.isDark ? 'dark' : 'light'));
  const scheme = preference === 'system' ? systemScheme : preference;
  return { scheme, colors: COLORS[scheme] };
}

/** Creates one style sheet per color scheme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(COLORS.light)),
    dark: StyleSheet.create(buildStyles(COLORS.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
