import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { getData } from '@/lib/api/client';
import { hasErrorCode } from '@/lib/curator/api/hasErrorCode';
import { useCuratorApi } from '@/lib/curator/api/useCuratorApi';
import { showWriteError, useCuratorMutation } from '@/lib/curator/api/useCuratorMutation';
import { rebaseForm } from '@/lib/curator/forms/rebaseForm';
import { showSubmitError } from '@/lib/curator/forms/showSubmitError';
import { showToast } from '@/lib/feedback/toast';
import { goBack } from '@/lib/navigation/goBack';
import { useUnits } from '@/lib/preferences/preferencesStore';
import { useCacheTrail, useTrailQuery } from './queries';
import { toTrailFormValues, useTrailForm } from './trailForm';
import { createTrail, fetchTrail, updateTrail } from './trailRequests';
import type { CuratorTrail, TrailFields } from './types';

/** The form and the writes of the trail editor. `initialTrail` is null for a new trail. */
export function useTrailEditor(initialTrail: CuratorTrail | null) {
  const api = useCuratorApi();
  const units = useUnits();
  const cacheTrail = useCacheTrail();
  const form = useTrailForm(initialTrail ?? {});
  const [id] = useState(() => initialTrail?.id ?? randomUUID());
  // The version that the form was filled from. `trail` also follows later route and link changes.
  const [baseTrail, setBaseTrail] = useState(initialTrail);
  const trail = useTrailQuery(baseTrail && id).data ?? baseTrail;
  const [conflictMessage, setConflictMessage] = useState<string | null>(null);
  const [isFinished, setIsFinished] = useState(false);

  useEffect(() => {
    if (isFinished) goBack();
  }, [isFinished]);

  function updateBaseTrail(latestTrail: CuratorTrail) {
    cacheTrail(latestTrail);
    setBaseTrail(latestTrail);
  }

  async function rebaseOnLatestTrail(message: string) {
    const latestTrail = await fetchTrail(api, id);
    updateBaseTrail(latestTrail);
    rebaseForm(form, toTrailFormValues(latestTrail, units));
    setConflictMessage(message);
  }

  function discardEdits() {
    form.reset();
    setConflictMessage(null);
  }

  const saveMutation = useCuratorMutation({
    mutationFn: (fields: TrailFields) =>
      baseTrail ? updateTrail(api, baseTrail, fields) : createTrail(api, id, fields),
    onMutate: () => setConflictMessage(null),
    onSuccess: updateBaseTrail,
    async onError(error) {
      if (hasErrorCode(error, 'stale_revision')) await rebaseOnLatestTrail(error.message).catch(showWriteError);
      else showSubmitError(error, form);
    },
  });

  const deleteMutation = useCuratorMutation({
    mutationFn: () => getData(api.DELETE('/curator/trails/{id}', { params: { path: { id } } })),
    onSuccess() {
      showToast('Trail deleted');
      setIsFinished(true);
    },
  });

  function submitForm(onSaved: (savedTrail: CuratorTrail) => void) {
    const submittedValues = form.getValues();
    function onSuccess(savedTrail: CuratorTrail) {
      // Keeps whatever was typed while the request was running.
      rebaseForm(form, toTrailFormValues(savedTrail, units), submittedValues);
      showToast('Trail saved');
      onSaved(savedTrail);
    }
    void form.handleSubmit((fields) => saveMutation.mutate(fields, { onSuccess }))();
  }

  return {
    form,
    trail,
    conflictMessage,
    hasChanges: form.formState.isDirty && !isFinished,
    isSaving: saveMutation.isPending,
    isDeleting: deleteMutation.isPending,
    saveTrail: () => submitForm(() => setIsFinished(true)),
    discardEdits,
    deleteTrail: () => deleteMutation.mutate(),
    /** Runs an action that needs a stored trail, after saving a new one. */
    runWithSavedTrail: (action: (savedTrail: CuratorTrail) => void) => (trail ? action(trail) : submitForm(action)),
  };
}
