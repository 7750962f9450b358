import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { UnsavedChangesGuard } from '@/components/navigation/UnsavedChangesGuard';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { CuratorCampground } from '@/lib/curator/campgrounds/states';
import { carryOverValues, toFormValues } from '@/lib/curator/editor/campgroundForm';
import { useCampgroundActions } from '@/lib/curator/editor/useCampgroundActions';
import { useCampgroundForm, type EditorTarget } from '@/lib/curator/editor/useCampgroundForm';
import { useSaveCampground } from '@/lib/curator/editor/useSaveCampground';
import { showToast } from '@/lib/feedback/toast';
import { goBack } from '@/lib/navigation/goBack';
import { EditorActionBar } from './EditorActionBar';
import { EditorMenu } from './EditorMenu';
import { EditorSections } from './EditorSections';

interface EditorFormProps {
  target: EditorTarget;
  onAddAnother: (published: CuratorCampground) => void;
}

function EditorForm({ target, onAddAnother }: EditorFormProps) {
  const campgroundForm = useCampgroundForm(target);
  const { id, form, campground } = campgroundForm;
  const canPublish = campground?.allowedActions.includes('publish') ?? true;

  const [isFinished, setIsFinished] = useState(false);
  useEffect(() => {
    if (isFinished) goBack();
  }, [isFinished]);

  const actions = useCampgroundActions(campgroundForm, () => setIsFinished(true));
  const save = useSaveCampground(campgroundForm, (saved, intent) => {
    showToast(intent === 'save' ? 'Saved.' : `${saved.name} is published.`);
    if (intent === 'publish') setIsFinished(true);
    if (intent === 'publishAndAddAnother') onAddAnother(saved);
  });

  const isBusy = actions.isPending || save.pendingIntent !== null;
  return (
    <Screen>
      <ScreenHeader
        title={campground ? 'Edit campground' : 'New campground'}
        action={campground && <EditorMenu campground={campground} actions={actions} disabled={isBusy} />}
      />
      <FormProvider {...form}>
        <EditorSections id={id} campground={campground} save={save} />
        <EditorActionBar save={save} canPublish={canPublish} />
      </FormProvider>
      <UnsavedChangesGuard hasChanges={form.formState.isDirty && !isFinished} />
    </Screen>
  );
}

/** Edits `campground`, or a new one without it. "Publish and add another" continues on the same screen. */
export function CampgroundEditor({ campground }: { campground?: CuratorCampground }) {
  const [target, setTarget] = useState<EditorTarget>(() => ({
    id: campground?.id ?? randomUUID(),
    campground,
    initialValues: toFormValues(campground ?? {}),
  }));
  return (
    <EditorForm
      key={target.id}
      target={target}
      onAddAnother={(published) => setTarget({ id: randomUUID(), initialValues: carryOverValues(published) })}
    />
  );
}
