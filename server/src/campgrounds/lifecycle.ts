import { HttpError } from '../http/errors.js';
import type { CampgroundAction, CampgroundState, CuratorCampground, PublishError } from './schemas.js';

/** A draft offers `publish` although it cannot succeed yet: the refusal tells the curator what is missing. */
export const ACTIONS_BY_STATE: Record<CampgroundState, CampgroundAction[]> = {
  draft: ['verify', 'publish', 'delete'],
  verified: ['verify', 'publish'],
  published: ['verify', 'unpublish'],
  unpublished: ['verify', 'publish', 'delete'],
};

type NameAndState = Pick<CuratorCampground, 'name' | 'state'>;
type PublishConditionFields = Pick<CuratorCampground, 'trailIds' | 'rideAccessVerified' | 'lat' | 'hookup'>;

/** Returns the unmet publish conditions, in the order in which the curator is told about them. */
export function findPublishErrors({
  trailIds,
  rideAccessVerified,
  lat,
  hookup,
}: PublishConditionFields): PublishError[] {
  const errors: PublishError[] = [];
  if (trailIds.length === 0) errors.push({ code: 'trail_required', message: 'Add at least one trail.' });
  if (!rideAccessVerified) errors.push({ code: 'ride_access_required', message: 'Verify ride access.' });
  if (lat === null) errors.push({ code: 'coordinates_required', message: 'Set the location.' });
  if (hookup === null) errors.push({ code: 'hookup_required', message: 'Choose a hookup type.' });
  return errors;
}

/** Returns the state that follows from ticking or unticking ride access. */
export function getStateForRideAccess(state: CampgroundState, rideAccessVerified: boolean): CampgroundState {
  if (!rideAccessVerified) return 'draft';
  return state === 'draft' ? 'verified' : state;
}

export function assertActionAllowed({ name, state }: NameAndState, action: CampgroundAction): void {
  if (ACTIONS_BY_STATE[state].includes(action)) return;
  const deletionAdvice = state === 'published' ? 'Unpublish it first.' : 'Untick ride access first.';
  const message = action === 'delete' ? `${name} is ${state}. ${deletionAdvice}` : `${name} is not published.`;
  throw new HttpError(409, 'action_not_allowed', message);
}

/** Refuses an edit after which a published campground would no longer meet the publish conditions. */
export function assertStaysPublishable(stored: NameAndState, edited: PublishConditionFields): void {
  const [error] = stored.state === 'published' ? findPublishErrors(edited) : [];
  if (error) {
    const message = `${stored.name} is published. ${error.message} Or unpublish it first.`;
    throw new HttpError(409, 'breaks_published_campground', message);
  }
}
