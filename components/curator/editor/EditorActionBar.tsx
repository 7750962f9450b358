import { useFormContext } from 'react-hook-form';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { ButtonRow } from '@/components/curator/forms/ButtonRow';
import { ConflictNotice } from '@/components/curator/forms/ConflictNotice';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { getErrorMessage } from '@/lib/api/ApiError';
import { hasErrorCode } from '@/lib/curator/api/hasErrorCode';
import { usePublishChecklist } from '@/lib/curator/editor/usePublishChecklist';
import type { CampgroundSave } from '@/lib/curator/editor/useSaveCampground';

/** Save and Publish, with the outcome of their last request. */
export function EditorActionBar({ save, canPublish }: { save: CampgroundSave; canPublish: boolean }) {
  const { reset } = useFormContext();
  const { error, pendingIntent, submitForm } = save;
  const message = getErrorMessage(error);
  const hasConflict = hasErrorCode(error, 'stale_revision');
  const needsReconfirmation = hasErrorCode(error, 'reconfirmation_required');
  const hasOtherError =
    error !== null && !hasConflict && !needsReconfirmation && !hasErrorCode(error, 'sign_in_required');

  const isComplete = usePublishChecklist().every((item) => item.isMet);
  // Above the keyboard, a taller bar would cover the focused field.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  function discardEdits() {
    reset();
    save.dismissError();
  }

  return (
    <ActionBar>
      {hasConflict && <ConflictNotice message={message} onDiscard={discardEdits} />}
      {hasOtherError && <Notice tone="error" message={message} />}
      {canPublish && isComplete && !isKeyboardVisible && (
        <Button
          label="Publish and add another"
          variant="text"
          icon="duplicate-outline"
          disabled={pendingIntent !== null}
          onPress={() => submitForm('publishAndAddAnother')}
        />
      )}
      <ButtonRow>
        <Button
          label="Save"
          variant={canPublish ? 'secondary' : 'primary'}
          isLoading={pendingIntent === 'save'}
          disabled={pendingIntent !== null}
          onPress={() => submitForm('save')}
        />
        {canPublish && (
          <Button
            label="Publish"
            isLoading={pendingIntent !== null && pendingIntent !== 'save'}
            disabled={pendingIntent !== null}
            onPress={() => submitForm('publish')}
          />
        )}
      </ButtonRow>
      <ConfirmSheet
        isOpen={needsReconfirmation}
        title="Still no rack needed?"
        message="The location or the trails changed since ride access was verified. Can riders still cycle straight onto the trail?"
        confirmLabel="Yes, they can"
        cancelLabel="Keep editing"
        onConfirm={save.reconfirmRideAccess}
        onClose={save.dismissError}
      />
    </ActionBar>
  );
}
