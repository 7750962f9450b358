import { randomUUID } from 'node:crypto';
import type { Pool } from 'pg';
import { resolveLocation } from '../campgrounds/location.js';
import { runCatalogWrite } from '../catalog/versions.js';
import { createNotFoundError } from '../http/errors.js';
import type { UploadedFile } from '../http/upload.js';
import { normalizeText } from '../input-files/parse-values.js';
import type { ParsedCampground } from './parse-row.js';
import { planImport, type ImportPlan } from './plan-import.js';
import { deleteUntouchedDrafts, hasImport, insertImport, type Draft } from './queries.js';
import type { ImportResult, ImportRow } from './schemas.js';

export async function previewImport(pool: Pool, file: UploadedFile): Promise<ImportResult> {
  return buildResult(await planImport(pool, file.content), null);
}

/** Plans under the catalog lock, so that two concurrent imports of one file cannot both find its rows new. */
export function importCampgrounds(pool: Pool, file: UploadedFile): Promise<ImportResult> {
  return runCatalogWrite(pool, async (client, version) => {
    const plan = await planImport(client, file.content);
    if (plan.newCampgrounds.length === 0) return buildResult(plan, null);
    const importId = await insertImport(client, normalizeText(file.name), plan.newCampgrounds.map(buildDraft), version);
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

function buildDraft(campground: ParsedCampground): Draft {
  const location = resolveLocation({ ...campground, region: campground.region ?? '' });
  return { ...campground, ...location, id: randomUUID(), town: campground.town ?? '' };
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
