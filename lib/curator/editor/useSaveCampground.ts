import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { getData } from '@/lib/api/client';
import { hasErrorCode } from '@/lib/curator/api/hasErrorCode';
import { useCuratorApi } from '@/lib/curator/api/useCuratorApi';
import { useCuratorMutation } from '@/lib/curator/api/useCuratorMutation';
import { fetchCampground } from '@/lib/curator/campgrounds/queries';
import type { CuratorCampground } from '@/lib/curator/campgrounds/states';
import { applyFieldErrors } from '@/lib/curator/forms/showSubmitError';
import { showToast } from '@/lib/feedback/toast';
import { toFormValues, type CampgroundBody } from './campgroundForm';
import type { CampgroundForm } from './useCampgroundForm';

type SaveIntent = 'save' | 'publish' | 'publishAndAddAnother';

interface SaveRequest {
  intent: SaveIntent;
  body: CampgroundBody;
  rideAccessReconfirmed?: boolean;
}

/** Saves the form and then, if `intent` asks for it, publishes. A refused publish leaves the campground saved. */
export function useSaveCampground(
  { id, form, baseRevision, rebaseOnCampground }: CampgroundForm,
  onSaved: (campground: CuratorCampground, intent: SaveIntent) => void,
) {
  const api = useCuratorApi();
  const params = { path: { id } };
  const { isDirty } = form.formState;
  const [hasTriedPublishing, setHasTriedPublishing] = useState(false);

  function sendFields({ body, rideAccessReconfirmed }: SaveRequest): Promise<CuratorCampground> {
    if (baseRevision === undefined) return getData(api.POST('/curator/campgrounds', { body: { ...body, id } }));
    if (!isDirty) return fetchCampground(api, id);
    const update = { ...body, revision: baseRevision, rideAccessReconfirmed };
    return getData(api.PUT('/curator/campgrounds/{id}', { params, body: update }));
  }

  async function saveFields(request: SaveRequest): Promise<CuratorCampground> {
    const submittedValues = structuredClone(form.getValues());
    try {
      const campground = await sendFields(request);
      rebaseOnCampground(campground, submittedValues);
      return campground;
    } catch (error) {
      if (hasErrorCode(error, 'stale_revision')) rebaseOnCampground(await fetchCampground(api, id));
      throw error;
    }
  }

  const mutation = useCuratorMutation({
    async mutationFn(request: SaveRequest) {
      const saved = await saveFields(request);
      if (request.intent === 'save') return saved;
      setHasTriedPublishing(true);
      const published = await getData(api.POST('/curator/campgrounds/{id}/publish', { params }));
      rebaseOnCampground(published, toFormValues(saved));
      return published;
    },
    onSuccess: (campground, { intent }) => onSaved(campground, intent),
    onError: (error) => applyFieldErrors(error, form),
  });

  // The next edit dismisses a failure.
  const { error, isPending, variables, mutate, reset } = mutation;
  const { getValues, subscribe } = form;
  useEffect(() => {
    if (!error) return;
    // The subscription also fires for a submit, whose values are unchanged.
    const rejectedValues = JSON.stringify(getValues());
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => JSON.stringify(values) !== rejectedValues && reset(),
    });
  }, [error, getValues, reset, subscribe]);

  function submitForm(intent: SaveIntent): Promise<void> {
    return form.handleSubmit(
      (body) => {
        Keyboard.dismiss();
        mutate({ intent, body });
      },
      () => showToast('Check the marked fields.', { tone: 'error' }),
    )();
  }

  return {
    error,
    dismissError: reset,
    hasTriedPublishing,
    pendingIntent: isPending ? variables.intent : null,
    submitForm,
    /** Repeats the request that was refused with `reconfirmation_required`. */
    reconfirmRideAccess: () => variables && mutate({ ...variables, rideAccessReconfirmed: true }),
  };
}

export type CampgroundSave = ReturnType<typeof useSaveCampground>;
