import { router } from 'expo-router';
import { FormProvider } from 'react-hook-form';
import { ConflictNotice } from '@/components/curator/forms/ConflictNotice';
import { ContactFields } from '@/components/curator/forms/ContactFields';
import { FormTextField } from '@/components/curator/forms/FormTextField';
import { UnsavedChangesGuard } from '@/components/navigation/UnsavedChangesGuard';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Section } from '@/components/ui/Section';
import type { CuratorTrail } from '@/lib/curator/trails/types';
import { useTrailEditor } from '@/lib/curator/trails/useTrailEditor';
import { DeleteTrailButton } from './DeleteTrailButton';
import { LengthSuggestions } from './LengthSuggestions';
import { LinksSection } from './LinksSection';
import { RouteSection } from './RouteSection';
import { LengthField, SurfaceField } from './TrailFormFields';

/** `initialTrail` is null for a new trail. */
export function TrailEditor({ initialTrail }: { initialTrail: CuratorTrail | null }) {
  const editor = useTrailEditor(initialTrail);
  const { trail, conflictMessage, runWithSavedTrail } = editor;

  return (
    <FormProvider {...editor.form}>
      <ScreenScrollView>
        <Section title="Basics">
          <FormTextField name="name" label="Name" autoCapitalize="words" />
          <FormTextField name="description" label="Description" multiline />
          <LengthField hint="One way, end to end. Travelers see it as an estimate." />
          <LengthSuggestions />
          <SurfaceField />
        </Section>
        <RouteSection trail={trail} runWithSavedTrail={runWithSavedTrail} />
        <LinksSection
          trail={trail}
          onEditLinks={() => runWithSavedTrail(({ id }) => router.push(`/curator/trail/${id}/links`))}
        />
        <Section title="Contact">
          <ContactFields />
        </Section>
        {trail && <DeleteTrailButton trail={trail} isDeleting={editor.isDeleting} onDelete={editor.deleteTrail} />}
      </ScreenScrollView>
      <ActionBar>
        {conflictMessage && <ConflictNotice message={conflictMessage} onDiscard={editor.discardEdits} />}
        <Button label="Save trail" isLoading={editor.isSaving} onPress={editor.saveTrail} />
      </ActionBar>
      <UnsavedChangesGuard hasChanges={editor.hasChanges} />
    </FormProvider>
  );
}
