import { screen } from 'expo-router/testing-library';
import type { ImportRow, PastImport } from '@/lib/curator/imports/types';
import { advanceTime } from '../support/createTestApp';
import { createCuratorApp, signIn, STORED_TOKEN, UNAUTHORIZED_FAULT } from '../support/curator';
import { setPickedDocument } from '../support/pickDocument';
import { press } from '../support/press';

jest.mock('expo-document-picker');

const ROWS: ImportRow[] = [
  { line: 2, name: 'Aspen Camp', status: 'new', cause: null, warnings: ['The phone was left out.'] },
  { line: 3, name: 'Aspen Campground', status: 'duplicate', cause: 'Same campground as line 2.', warnings: [] },
  { line: 4, name: 'Bluff Camp', status: 'invalid', cause: 'The latitude is missing.', warnings: [] },
];

async function openImport({ rows = ROWS, imports = [] as PastImport[] } = {}) {
  const app = createCuratorApp();
  const countRows = (status: string) => rows.filter((row) => row.status === status).length;
  app.api.handle('get', '/curator/imports', () => ({ imports }));
  app.api.handle('delete', '/curator/imports/{id}/drafts', () => ({ removedCount: 12 }));
  app.api.handle('post', '/curator/imports', () => ({
    importId: null,
    newCount: countRows('new'),
    duplicateCount: countRows('duplicate'),
    invalidCount: countRows('invalid'),
    ignoredColumns: ['Elevation', 'Fee', 'Agency', 'Sites', 'Source'],
    rows,
  }));
  await app.launch('/curator/import');
  const listDryRunValues = () => app.api.getRequests('post', '/curator/imports').map(({ query }) => query.dryRun);
  return { ...app, listDryRunValues };
}

async function chooseFile(size?: number) {
  setPickedDocument('parks.csv', size);
  await press('button', 'Choose a CSV file');
}

it('previews each row with its line, cause and warnings', async () => {
  await openImport();

  await chooseFile();

  expect(screen.getByText('The phone was left out.')).toBeOnTheScreen();
  expect(screen.getByText('Line 3 · Same campground as line 2.')).toBeOnTheScreen();
  expect(screen.getByText('Line 4 · The latitude is missing.')).toBeOnTheScreen();
});

it('sends the bearer token, and leaves the content type to the uploader', async () => {
  const app = await openImport();

  await chooseFile();

  expect(app.services.uploader.upload.mock.calls[0][0].headers).toEqual({ authorization: `Bearer ${STORED_TOKEN}` });
});

it('names every ignored column on request', async () => {
  await openImport();
  await chooseFile();

  await press('button', '1 more');

  expect(screen.getByText('Ignored columns: Elevation, Fee, Agency, Sites, Source')).toBeOnTheScreen();
});

it('filters the preview to the invalid rows', async () => {
  await openImport();
  await chooseFile();

  await press('radio', 'Invalid 1');

  expect(screen.getAllByText(/^Line \d/)).toHaveLength(1);
});

it('renders only a window of 20,000 rows', async () => {
  await openImport({ rows: Array.from({ length: 20_000 }, (_, index) => ({ ...ROWS[0], line: index + 2 })) });

  await chooseFile();

  expect(screen.getAllByText('Aspen Camp').length).toBeLessThan(50);
});

it('saves only after the confirmation', async () => {
  const app = await openImport();
  await chooseFile();

  await press('button', 'Import 1 draft');

  expect(app.listDryRunValues()).toEqual(['true', 'false']);
  expect(screen.getByText('1 draft added')).toBeOnTheScreen();
});

it('leads to the console after an import', async () => {
  await openImport();
  await chooseFile();
  await press('button', 'Import 1 draft');

  await press('button', 'Done');

  expect(screen).toHavePathname('/curator');
});

it('offers no import when no row is new', async () => {
  await openImport({ rows: ROWS.slice(1) });

  await chooseFile();

  expect(screen.getByText('This file has no new campgrounds.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Import \d/ })).toBeNull();
});

it('refuses a file over 10 MB without uploading it', async () => {
  const app = await openImport();

  await chooseFile(11 * 1024 * 1024);

  expect(screen.getByText('parks.csv is larger than 10 MB.')).toBeOnTheScreen();
  expect(app.listDryRunValues()).toEqual([]);
});

it('shows the progress of the upload', async () => {
  const app = await openImport();
  app.api.setFault('post', '/curator/imports', { delayMs: 5000 });

  await chooseFile();

  expect(screen.getByRole('progressbar', { name: 'Uploading… 50%' })).toBeOnTheScreen();
});

it('retries a stalled upload with the same file', async () => {
  const app = await openImport();
  app.api.setFault('post', '/curator/imports', { delayMs: 60_000 });
  await chooseFile();
  await advanceTime(10_000);
  app.api.setFault('post', '/curator/imports', {});

  await press('button', 'Try again');

  expect(screen.getByRole('heading', { name: 'parks.csv' })).toBeOnTheScreen();
});

it('keeps the preview across a 401 and a new sign-in', async () => {
  const app = await openImport();
  await chooseFile();
  app.api.setFault('post', '/curator/imports', UNAUTHORIZED_FAULT);
  await press('button', 'Import 1 draft');
  app.api.setFault('post', '/curator/imports', {});
  await signIn();

  await press('button', 'Import 1 draft');

  expect(screen.getByText('1 draft added')).toBeOnTheScreen();
});

it('removes the untouched drafts of a past import after a confirmation', async () => {
  const createdAt = '2026-06-15T12:00:00.000Z';
  await openImport({
    imports: [{ id: 'a', fileName: 'old.csv', createdAt, importedCount: 15, untouchedDraftCount: 12 }],
  });
  await press('button', 'Undo import of old.csv');

  await press('button', 'Remove 12 drafts');

  expect(screen.getByText('12 drafts removed')).toBeOnTheScreen();
});
