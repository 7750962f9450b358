import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { getData } from '@/lib/api/client';
import { useCuratorApi } from '@/lib/curator/api/useCuratorApi';
import { useCuratorMutation } from '@/lib/curator/api/useCuratorMutation';
import { pickFile } from '@/lib/curator/uploads/pickFile';
import type { LocalFile } from '@/lib/curator/uploads/types';
import { useFileRequest } from '@/lib/curator/uploads/useFileRequest';

export const MAX_CSV_MEGABYTES = 10;

/** A file at the row limit takes the server about 8 s, and longer under load. */
const PROCESSING_MS = 50_000;

/** A file is sent twice: `preview` is the dry run, and `confirmation` creates the drafts. */
export function useCsvImport() {
  const api = useCuratorApi();
  const buildFileRequest = useFileRequest();
  const [fraction, setFraction] = useState(0);

  function sendFile(file: LocalFile, dryRun: 'true' | 'false') {
    const request = buildFileRequest(file, { onProgress: setFraction, processingMs: PROCESSING_MS });
    return getData(api.POST('/curator/imports', { params: { query: { dryRun } }, ...request }));
  }

  const preview = useMutation({
    mutationFn: (file: LocalFile) => sendFile(file, 'true'),
    onMutate: () => setFraction(0),
  });

  const confirmation = useCuratorMutation({
    mutationFn: (file: LocalFile) => sendFile(file, 'false'),
    onMutate: () => setFraction(0),
    // The preview's action bar shows the error.
    onError: undefined,
  });

  async function chooseFile() {
    const file = await pickFile(MAX_CSV_MEGABYTES);
    if (!file) return;
    confirmation.reset();
    preview.mutate(file);
  }

  function startOver() {
    preview.reset();
    confirmation.reset();
  }

  return { preview, confirmation, fraction, chooseFile, startOver };
}

export type CsvImport = ReturnType<typeof useCsvImport>;
