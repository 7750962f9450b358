import { useWatch } from 'react-hook-form';
import { useFormCoordinates } from '@/lib/curator/location/formCoordinates';
import type { CampgroundFormValues } from './campgroundForm';

export type EditorSection = 'basics' | 'location' | 'trails';

export interface ChecklistItem {
  isMet: boolean;
  metLabel: string;
  unmetLabel: string;
  /** Where the curator resolves the item. */
  section: EditorSection;
}

/** Previews the publish conditions on the unsaved form. The server checks them again, and its answer is final. */
export function usePublishChecklist(): ChecklistItem[] {
  const [hookup, trailIds, isVerified] = useWatch<CampgroundFormValues, ['hookup', 'trailIds', 'rideAccessVerified']>({
    name: ['hookup', 'trailIds', 'rideAccessVerified'],
  });
  const hasLocation = useFormCoordinates() !== null;
  return [
    { isMet: hookup !== null, metLabel: 'Hookup type chosen', unmetLabel: 'Choose a hookup type', section: 'basics' },
    { isMet: hasLocation, metLabel: 'Location set', unmetLabel: 'Set the location', section: 'location' },
    { isMet: trailIds.length > 0, metLabel: 'Trail added', unmetLabel: 'Add at least one trail', section: 'trails' },
    { isMet: isVerified, metLabel: 'Ride access verified', unmetLabel: 'Verify ride access', section: 'trails' },
  ];
}
