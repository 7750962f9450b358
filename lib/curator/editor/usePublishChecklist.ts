import { useWatch } from 'react-hook-form';
import type { ApiSchemas } from '@/lib/api/types';
import { hasErrorCode } from '@/lib/curator/api/hasErrorCode';
import { useFormCoordinates } from '@/lib/curator/location/formCoordinates';
import type { CampgroundFormValues } from './campgroundForm';

export type EditorSection = 'basics' | 'location' | 'trails';

type PublishErrorCode = ApiSchemas['PublishError']['code'];

/** Where the curator resolves each refusal to publish. */
const SECTION_BY_ERROR_CODE: Record<PublishErrorCode, EditorSection> = {
  hookup_required: 'basics',
  coordinates_required: 'location',
  trail_required: 'trails',
  ride_access_required: 'trails',
};

interface ChecklistItem {
  isMet: boolean;
  metLabel: string;
  unmetLabel: string;
  section: EditorSection;
}

/** Returns the section that resolves `error`, or undefined unless it is a refusal to publish. */
export function findSectionForError(error: unknown): EditorSection | undefined {
  return Object.entries(SECTION_BY_ERROR_CODE).find(([code]) => hasErrorCode(error, code))?.[1];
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
