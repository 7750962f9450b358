import type { Pool } from 'pg';
import { runCatalogWrite } from '../catalog/version-queries.js';
import { createNotFoundError } from '../http/errors.js';
import type { UploadedFile } from '../http/upload.js';
import { normalizeText } from '../input-files/parse-values.js';
import { planImport, type ImportPlan } from './plan-import.js';
import { deleteUntouchedDrafts, hasImport, insertImport } from './queries.js';
import type { ImportResult, ImportRow } from './schemas.js';

export async function previewImport(pool: Pool, file: UploadedFile): Promise<ImportResult> {
  return buildResult(await planImport(pool, file.content), null);
}

/** Plans under the catalog lock, so that two concurrent imports of one file cannot both find its rows new. */
export function importCampgrounds(pool: Pool, file: UploadedFile): Promise<ImportResult> {
  return runCatalogWrite(pool, async (client, version) => {
    const plan = await planImport(client, file.content);
    if (plan.drafts.length === 0) return buildResult(plan, null);
    const importId = await insertImport(client, normalizeText(file.name), plan.drafts, version);
    return buildResult(plan, importId);
  });
}

/** Drafts were never published, so they need no tombstones. */
export function removeUntouchedDrafts(pool: Pool, importId: string): Promise<number> {
  return runCatalogWrite(pool, async (client) => {
    if (!(await hasImport(client, importId))) throw createNotFoundError('import');
    return deleteUntouchedDrafts(client, importId);
  });
}

function buildResult({ ignoredColumns, rows }: ImportPlan, importId: string | null): ImportResult {
  const countRows = (status: ImportRow['status']) => rows.filter((row) => row.status === status).length;
  return {
    importId,
    newCount: countRows('new'),
    duplicateCount: countRows('duplicate'),
    invalidCount: countRows('invalid'),
    ignoredColumns,
    rows,
  };
}
