import { UploadErrorNotice } from '@/components/curator/uploads/UploadErrorNotice';
import { UploadProgress } from '@/components/curator/uploads/UploadProgress';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Section } from '@/components/ui/Section';
import { MAX_CSV_MEGABYTES, type CsvImport } from '@/lib/curator/imports/useCsvImport';
import { PastImports } from './PastImports';

export function ImportStart({ csvImport: { preview, fraction, chooseFile } }: { csvImport: CsvImport }) {
  return (
    <>
      <ScreenScrollView>
        <Section title="Campgrounds from a spreadsheet">
          <Card layout="rows">
            <ListRow
              title="Name, latitude and longitude"
              titleVariant="headline"
              subtitle="The three columns it needs. Town, state, hookup, phone, website and trail are read too."
              leading={<IconTile icon="grid-outline" tone="accent" />}
            />
            <ListRow
              title="Saved as CSV UTF-8"
              titleVariant="headline"
              subtitle={`Up to 20,000 rows and ${MAX_CSV_MEGABYTES} MB.`}
              leading={<IconTile icon="document-text-outline" tone="accent" />}
            />
            <ListRow
              title="You see every row first"
              titleVariant="headline"
              subtitle="New campgrounds arrive as drafts. Duplicates are skipped, and nothing is published."
              leading={<IconTile icon="eye-outline" tone="accent" />}
            />
          </Card>
        </Section>
        <PastImports />
      </ScreenScrollView>
      <ActionBar>
        {preview.isPending && <UploadProgress fraction={fraction} processingLabel="Checking every row…" />}
        {preview.isError && (
          <UploadErrorNotice error={preview.error} onRetry={() => preview.mutate(preview.variables)} />
        )}
        <Button
          label="Choose a CSV file"
          icon="document-attach-outline"
          isLoading={preview.isPending}
          onPress={chooseFile}
        />
      </ActionBar>
    </>
  );
}
