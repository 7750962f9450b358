import { format } from 'date-fns';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { useRemoveUntouchedDrafts } from '@/lib/curator/imports/pastImports';
import type { PastImport } from '@/lib/curator/imports/types';
import { formatCount } from '@/lib/format/count';
import { joinDetails } from '@/lib/format/joinDetails';

export function PastImportRow({ pastImport }: { pastImport: PastImport }) {
  const { id, fileName, createdAt, importedCount, untouchedDraftCount } = pastImport;
  const removal = useRemoveUntouchedDrafts(id);
  const [isConfirming, setIsConfirming] = useState(false);
  const untouchedDrafts = formatCount(untouchedDraftCount, 'untouched draft');
  const undoButton = (
    <Button
      label="Undo"
      aria-label={`Undo import of ${fileName}`}
      variant="text"
      isLoading={removal.isPending}
      onPress={() => setIsConfirming(true)}
    />
  );

  return (
    <>
      <ListRow
        title={fileName}
        titleVariant="headline"
        subtitle={joinDetails([
          format(createdAt, 'MMM d, yyyy'),
          `${importedCount.toLocaleString('en-US')} added`,
          `${untouchedDraftCount.toLocaleString('en-US')} untouched`,
        ])}
        trailing={untouchedDraftCount > 0 && undoButton}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title="Undo this import?"
        message={`This removes ${untouchedDrafts} from ${fileName}. A campground that was edited, verified, reviewed or given a photo stays.`}
        confirmLabel={`Remove ${formatCount(untouchedDraftCount, 'draft')}`}
        isDestructive
        onConfirm={() => removal.mutate()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
