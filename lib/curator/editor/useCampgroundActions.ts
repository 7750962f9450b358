import { getData } from '@/lib/api/client';
import { useCuratorApi } from '@/lib/curator/api/useCuratorApi';
import { useCuratorMutation } from '@/lib/curator/api/useCuratorMutation';
import { showToast } from '@/lib/feedback/toast';
import type { CampgroundForm } from './useCampgroundForm';

const SUCCESS_MESSAGES = {
  verify: 'Ride access verified today.',
  unpublish: 'Unpublished. Travelers no longer see it.',
};

/** The actions on the saved campground. They leave unsaved edits in the form. */
export function useCampgroundActions(
  { id, form, baseRevision = 0, rebaseOnCampground }: CampgroundForm,
  onDeleted: () => void,
) {
  const api = useCuratorApi();
  const params = { path: { id } };

  const stateChange = useCuratorMutation({
    mutationFn: (action: 'verify' | 'unpublish') =>
      getData(api.POST(`/curator/campgrounds/{id}/${action}`, { params })),
    onSuccess(campground, action) {
      // The action adds one revision. More means another curator's edit, which the next save must report as a conflict.
      const isConflict = form.formState.isDirty && campground.revision > baseRevision + 1;
      if (!isConflict) rebaseOnCampground(campground);
      showToast(SUCCESS_MESSAGES[action]);
    },
  });

  const deletion = useCuratorMutation({
    mutationFn: () => getData(api.DELETE('/curator/campgrounds/{id}', { params })),
    onSuccess() {
      showToast('Campground deleted.');
      onDeleted();
    },
  });

  return {
    isPending: stateChange.isPending || deletion.isPending,
    changeState: stateChange.mutate,
    deleteCampground: deletion.mutate,
  };
}

export type CampgroundActions = ReturnType<typeof useCampgroundActions>;
