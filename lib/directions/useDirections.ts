import { useState } from 'react';
import { showToast } from '@/lib/feedback/toast';
import { updatePreferences, usePreferencesStore } from '@/lib/preferences/preferencesStore';
import { useServices } from '@/lib/services/ServicesContext';
import { MAPS_APP_OPTIONS, type MapsApp } from './mapsApps';
import { openDirections, type Destination } from './openDirections';

export interface DirectionsChooser {
  isOpen: boolean;
  destinationName: string;
  onChoose: (mapsApp: MapsApp, shouldRemember: boolean) => void;
  onClose: () => void;
}

/** `requestDirections` opens the default maps app, or else the chooser, which the caller renders with `chooser`. */
export function useDirections() {
  const { linkOpener } = useServices();
  const defaultMapsApp = usePreferencesStore((state) => state.mapsApp);
  // The destination outlives `isOpen`, so the sheet keeps its text while it slides away.
  const [destination, setDestination] = useState<Destination | null>(null);
  const [isOpen, setIsOpen] = useState(false);

  function openMapsApp(mapsApp: MapsApp, target: Destination) {
    openDirections(linkOpener, mapsApp, target).catch(() =>
      showToast(`Couldn’t open ${MAPS_APP_OPTIONS[mapsApp].label}.`, {
        tone: 'error',
        action: { label: 'Choose another', onPress: () => setIsOpen(true) },
      }),
    );
  }

  function requestDirections(target: Destination) {
    setDestination(target);
    if (defaultMapsApp === 'ask') setIsOpen(true);
    else openMapsApp(defaultMapsApp, target);
  }

  const chooser: DirectionsChooser = {
    isOpen,
    destinationName: destination?.name ?? '',
    onClose: () => setIsOpen(false),
    onChoose(mapsApp, shouldRemember) {
      setIsOpen(false);
      if (shouldRemember) updatePreferences({ mapsApp });
      if (destination) openMapsApp(mapsApp, destination);
    },
  };

  return { requestDirections, chooser };
}
