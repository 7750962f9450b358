import type { ImportRow } from './types';

interface RowFilter {
  label: string;
  matches: (row: ImportRow) => boolean;
}

/** Problems come first, since the preview is there to catch them. */
const ROW_FILTERS: RowFilter[] = [
  { label: 'Invalid', matches: (row) => row.status === 'invalid' },
  { label: 'Warnings', matches: (row) => row.warnings.length > 0 },
  { label: 'Duplicate', matches: (row) => row.status === 'duplicate' },
  { label: 'New', matches: (row) => row.status === 'new' },
];

/** Returns all rows, then each filter that matches at least one. */
export function groupImportRows(rows: ImportRow[]): { label: string; rows: ImportRow[] }[] {
  const groups = ROW_FILTERS.map(({ label, matches }) => ({ label, rows: rows.filter(matches) }));
  return [{ label: 'All', rows }, ...groups.filter((group) => group.rows.length > 0)];
}
