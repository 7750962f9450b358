import { useEffect, useState } from 'react';
import { useAppFonts } from '@/lib/theme/useAppFonts';
import { loadStoredState } from './loadStoredState';

/** Returns true once the fonts and the stored state have loaded, so that the first frame has the right theme. */
export function useIsAppReady(): boolean {
  const areFontsReady = useAppFonts();
  const [isStateLoaded, setIsStateLoaded] = useState(false);
  useEffect(() => {
    void loadStoredState().then(() => setIsStateLoaded(true));
  }, []);
  return areFontsReady && isStateLoaded;
}
