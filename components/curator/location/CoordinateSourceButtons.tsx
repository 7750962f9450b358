import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { ButtonRow } from '@/components/curator/forms/ButtonRow';
import { Button } from '@/components/ui/Button';
import { useSetFormCoordinates } from '@/lib/curator/location/formCoordinates';
import { parseCoordinatePair } from '@/lib/curator/location/parseCoordinatePair';
import { showToast } from '@/lib/feedback/toast';
import { locateDevice, LOCATION_FAILURE_MESSAGES } from '@/lib/location/locationStore';

/** Fills the coordinates from the phone's position or from the clipboard. */
export function CoordinateSourceButtons() {
  const setCoordinates = useSetFormCoordinates();
  const [isLocating, setIsLocating] = useState(false);

  async function fillFromPosition() {
    setIsLocating(true);
    const result = await locateDevice({ isPrecise: true }).finally(() => setIsLocating(false));
    if (result.failure) showToast(LOCATION_FAILURE_MESSAGES[result.failure], { tone: 'error' });
    else setCoordinates({ lon: result.position[0], lat: result.position[1] });
  }

  async function fillFromClipboard() {
    const coordinates = parseCoordinatePair(await getStringAsync().catch(() => ''));
    if (coordinates) setCoordinates(coordinates);
    else showToast('Copy coordinates like 43.7167, -91.9771 from a maps app, then paste.', { tone: 'error' });
  }

  return (
    <ButtonRow>
      <Button
        label="I’m here now"
        aria-label="I’m here now: use my location"
        variant="secondary"
        icon="navigate-outline"
        isLoading={isLocating}
        onPress={fillFromPosition}
      />
      <Button
        label="Paste"
        aria-label="Paste coordinates"
        variant="secondary"
        icon="clipboard-outline"
        onPress={fillFromClipboard}
      />
    </ButtonRow>
  );
}
