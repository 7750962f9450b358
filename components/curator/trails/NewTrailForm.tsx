import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { ButtonRow } from '@/components/curator/forms/ButtonRow';
import { FormTextField } from '@/components/curator/forms/FormTextField';
import { UnsavedChangesGuard } from '@/components/navigation/UnsavedChangesGuard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useCuratorApi } from '@/lib/curator/api/useCuratorApi';
import { useCuratorMutation } from '@/lib/curator/api/useCuratorMutation';
import { showSubmitError } from '@/lib/curator/forms/showSubmitError';
import { useTrailForm } from '@/lib/curator/trails/trailForm';
import { createTrail } from '@/lib/curator/trails/trailRequests';
import type { CuratorTrail, TrailFields } from '@/lib/curator/trails/types';
import { LengthField, SurfaceField } from './TrailFormFields';

interface NewTrailFormProps {
  initialName: string;
  onCreate: (trail: CuratorTrail) => void;
  onCancel: () => void;
}

/** Creates a trail from its required fields, inside another form. */
export function NewTrailForm({ initialName, onCreate, onCancel }: NewTrailFormProps) {
  const api = useCuratorApi();
  const form = useTrailForm({ name: initialName });
  // While the outer form has changes, its own guard asks.
  const { isDirty: isOuterFormDirty } = useFormState();
  const [id] = useState(randomUUID);
  const { mutate, isPending } = useCuratorMutation({
    mutationFn: (fields: TrailFields) => createTrail(api, id, fields),
    onSuccess: (trail) => onCreate(trail),
    onError: (error) => showSubmitError(error, form),
  });

  return (
    <FormProvider {...form}>
      <Card>
        <FormTextField
          name="name"
          label="Trail name"
          autoFocus
          autoCapitalize="words"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('lengthMiles')}
        />
        <LengthField />
        <SurfaceField />
        <ButtonRow>
          <Button label="Cancel" aria-label="Cancel new trail" variant="secondary" onPress={onCancel} />
          <Button
            label="Add trail"
            variant="tinted"
            isLoading={isPending}
            onPress={() => void form.handleSubmit((fields) => mutate(fields))()}
          />
        </ButtonRow>
      </Card>
      <UnsavedChangesGuard hasChanges={form.formState.isDirty && !isOuterFormDirty} />
    </FormProvider>
  );
}
