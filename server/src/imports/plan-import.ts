import type { Queryable } from '../db/pool.js';
import { InputFileError } from '../input-files/input-file-error.js';
import { quoteValue } from '../input-files/parse-values.js';
import { readCsv } from '../input-files/read-csv.js';
import { CAMPGROUND_COLUMNS } from './columns.js';
import { completeLocations, type Draft } from './complete-locations.js';
import { DuplicateIndex, type NamedPoint } from './duplicate-index.js';
import { createNameKey } from './name-key.js';
import { parseRow, type ParsedCampground, type TrailIdsByName } from './parse-row.js';
import { findCampgroundPoints, findTrailNames } from './queries.js';
import type { ImportRow } from './schemas.js';

const MAX_ROW_COUNT = 20_000;

export interface ImportPlan {
  ignoredColumns: string[];
  rows: ImportRow[];
  drafts: Draft[];
}

/** Classifies every row of `file` as new, duplicate or invalid. Writes nothing. */
export async function planImport(db: Queryable, file: Buffer): Promise<ImportPlan> {
  const { ignoredColumns, csvRows } = await readCampgroundRows(file);
  const trailIdsByName = await loadTrailIdsByName(db);
  const duplicateIndex = await loadDuplicateIndex(db);
  const newCampgrounds: ParsedCampground[] = [];

  const rows = csvRows.map(({ line, values, error }): ImportRow => {
    const row = { line, name: values.name, warnings: [] };
    const parsed = error ? { error } : parseRow(values, trailIdsByName);
    if ('error' in parsed) return { ...row, status: 'invalid', cause: parsed.error };

    const campground = parsed.value;
    const duplicate = duplicateIndex.findDuplicate(campground);
    if (duplicate) return { ...row, status: 'duplicate', cause: duplicate.cause };

    duplicateIndex.addEntry({ ...campground, cause: `Same campground as line ${line}.` });
    newCampgrounds.push(campground);
    return { ...row, status: 'new', cause: null };
  });

  const drafts = await completeLocations(db, newCampgrounds);
  const newRows = rows.filter((row) => row.status === 'new');
  for (const [index, row] of newRows.entries()) row.warnings = drafts[index]?.warnings ?? [];
  return { ignoredColumns, rows, drafts };
}

async function readCampgroundRows(file: Buffer) {
  const { ignoredColumns, rows } = readCsv(file, CAMPGROUND_COLUMNS);
  const csvRows = [];
  for await (const row of rows) {
    if (csvRows.length === MAX_ROW_COUNT) {
      const limit = MAX_ROW_COUNT.toLocaleString('en-US');
      throw new InputFileError(`This file has more than ${limit} rows. Split it and import each part.`);
    }
    csvRows.push(row);
  }
  if (csvRows.length === 0) throw new InputFileError('This file has no rows below its header.');
  return { ignoredColumns, csvRows };
}

async function loadTrailIdsByName(db: Queryable): Promise<TrailIdsByName> {
  const trailIdsByName: TrailIdsByName = new Map();
  for (const { id, name } of await findTrailNames(db)) {
    const key = createNameKey(name);
    trailIdsByName.set(key, [...(trailIdsByName.get(key) ?? []), id]);
  }
  return trailIdsByName;
}

async function loadDuplicateIndex(db: Queryable) {
  const duplicateIndex = new DuplicateIndex<NamedPoint & { cause: string }>();
  for (const { currentName, ...point } of await findCampgroundPoints(db)) {
    duplicateIndex.addEntry({ ...point, cause: `Already in the catalog as ${quoteValue(currentName)}.` });
  }
  return duplicateIndex;
}
