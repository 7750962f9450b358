import { Appearance } from 'react-native';
import { create } from 'zustand';

/** Whether the system uses dark mode. One subscription serves every component, of which a screen has hundreds. */
export const useSystemSchemeStore = create(() => ({ isDark: Appearance.getColorScheme() === 'dark' }));

Appearance.addChangeListener(({ colorScheme }) => useSystemSchemeStore.setState({ isDark: colorScheme === 'dark' }));
