import { InputFileError } from './input-file-error.js';

interface CsvColumn {
  /** Accepted header names as lower-case words. A row takes the first that has a value. */
  names: string[];
  isRequired?: boolean;
}

export type CsvColumns<Field extends string> = Record<Field, CsvColumn>;

interface HeaderCandidate {
  delimiter: string;
  recordIndex: number;
  cells: string[];
}

export interface CsvHeader<Field extends string> extends HeaderCandidate {
  fields: { field: Field; cellIndexes: number[] }[];
  ignoredColumns: string[];
}

export const COORDINATE_COLUMNS: CsvColumns<'lat' | 'lon'> = {
  lat: { names: ['latitude', 'lat', 'y', 'facility latitude', 'point y'], isRequired: true },
  lon: {
    names: ['longitude', 'lon', 'lng', 'long', 'x', 'facility longitude', 'point x'],
    isRequired: true,
  },
};

/** Returns the first candidate that has every required column, which skips titles above it. */
export function selectHeader<Field extends string>(
  candidates: HeaderCandidate[],
  columns: CsvColumns<Field>,
): CsvHeader<Field> {
  const [best] = candidates
    .filter(({ cells }) => cells.some((cell) => cell.trim() !== ''))
    .map((candidate) => ({ candidate, missing: findMissingColumns(candidate.cells, columns) }))
    .sort((first, second) => first.missing.length - second.missing.length);
  if (!best) throw new InputFileError('This file is empty.');
  if (best.missing.length > 0) {
    throw new InputFileError(best.missing.map(describeMissingColumn).join(' '));
  }

  const { cells } = best.candidate;
  const fields = (Object.keys(columns) as Field[]).map((field) => ({
    field,
    cellIndexes: findCellIndexes(cells, columns[field]),
  }));
  const usedIndexes = new Set(fields.flatMap(({ cellIndexes }) => cellIndexes));
  const ignoredColumns = cells
    .filter((_cell, index) => !usedIndexes.has(index))
    .map((cell) => cell.trim())
    .filter(Boolean);
  return { ...best.candidate, fields, ignoredColumns };
}

function findMissingColumns(cells: string[], columns: CsvColumns<string>): CsvColumn[] {
  return Object.values(columns).filter((column) => column.isRequired && findCellIndexes(cells, column).length === 0);
}

function findCellIndexes(cells: string[], column: CsvColumn): number[] {
  const headerNames = cells.map(normalizeHeaderName);
  return column.names.flatMap((name) =>
    headerNames.flatMap((headerName, index) => (headerName === name ? [index] : [])),
  );
}

/** `FacilityName`, `facility_name` and `Facility Name (required)` all become `facility name`. */
function normalizeHeaderName(cell: string): string {
  return cell
    .replace(/\([^()]*\)/g, '')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

function describeMissingColumn({ names }: CsvColumn): string {
  const examples = names.slice(0, 3).map((name) => `“${name}”`);
  const exampleList = new Intl.ListFormat('en-US', { type: 'disjunction' }).format(examples);
  return `This file has no ${names[0]} column. Add a header named ${exampleList}.`;
}
