import { router } from 'expo-router';
import { ButtonRow } from '@/components/curator/forms/ButtonRow';
import { UploadProgress } from '@/components/curator/uploads/UploadProgress';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { getErrorMessage } from '@/lib/api/ApiError';
import { useCsvImport } from '@/lib/curator/imports/useCsvImport';
import { formatCount } from '@/lib/format/count';
import { ImportRowList } from './ImportRowList';
import { ImportStart } from './ImportStart';

function ImportDone({ newCount, onStartOver }: { newCount: number; onStartOver: () => void }) {
  // The count is 0 when an earlier attempt succeeded and its response was lost.
  const title = newCount > 0 ? `${formatCount(newCount, 'draft')} added` : 'Already imported';
  return (
    <>
      <ScreenScrollView>
        <EmptyState
          illustration="autumn"
          title={title}
          message="Travelers see a campground once you’ve checked its ride access and published it."
        />
      </ScreenScrollView>
      <ActionBar>
        <ButtonRow>
          <Button label="Import another" variant="secondary" onPress={onStartOver} />
          <Button label="Done" onPress={() => router.dismissTo('/curator')} />
        </ButtonRow>
      </ActionBar>
    </>
  );
}

/** The steps of a CSV import: choose a file, check its preview, and confirm. */
export function ImportFlow() {
  const csvImport = useCsvImport();
  const { preview, confirmation, fraction, startOver } = csvImport;

  if (confirmation.isSuccess) return <ImportDone newCount={confirmation.data.newCount} onStartOver={startOver} />;
  if (!preview.isSuccess) return <ImportStart csvImport={csvImport} />;

  const { data: result, variables: file } = preview;
  return (
    <>
      <ImportRowList fileName={file.name} result={result} />
      <ActionBar>
        {confirmation.isPending && <UploadProgress fraction={fraction} processingLabel="Adding the drafts…" />}
        {confirmation.isError && <Notice tone="error" message={getErrorMessage(confirmation.error)} />}
        {result.newCount === 0 ? (
          <>
            <Notice message="This file has no new campgrounds." />
            <Button label="Choose another file" onPress={csvImport.chooseFile} />
          </>
        ) : (
          <ButtonRow>
            <Button label="Cancel" variant="secondary" disabled={confirmation.isPending} onPress={startOver} />
            <Button
              label={`Import ${formatCount(result.newCount, 'draft')}`}
              isLoading={confirmation.isPending}
              onPress={() => confirmation.mutate(file)}
            />
          </ButtonRow>
        )}
      </ActionBar>
    </>
  );
}
