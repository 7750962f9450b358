import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { BarlowCondensed_700Bold } from '@expo-google-fonts/barlow-condensed/700Bold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { useFonts } from 'expo-font';

/** Loads the bundled fonts. Returns true once they have loaded or failed, since system fonts beat no app. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    BarlowCondensed_700Bold,
    Inter_400Regular,
    Inter_600SemiBold,
    ...Ionicons.font,
    ...MaterialCommunityIcons.font,
  });
  return isLoaded || error !== null;
}
