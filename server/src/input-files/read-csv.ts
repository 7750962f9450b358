import { isUtf8 } from 'node:buffer';
import { Readable } from 'node:stream';
import { parse, type Options } from 'csv-parse';
import { parse as parseSync } from 'csv-parse/sync';
import { selectHeader, type CsvColumns, type CsvHeader } from './csv-header.js';
import { InputFileError } from './input-file-error.js';
import { normalizeText } from './parse-values.js';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_RECORD_NUMBER = 20;
const CHUNK_BYTES = 64 * 1024;
const LINE_BREAK = /\r\n|\r|\n/g;
/** What R, SQL clients and spreadsheets write for a missing value. */
const MISSING_VALUE = /^(NA|#?N\/A|n\/a|NULL|null|NaN|\\N|[-–—])$/;
const PARSER_OPTIONS: Options = {
  bom: true,
  ltrim: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  skip_records_with_error: true,
};

interface CsvRecord {
  /** The 1-based line on which the record starts. */
  line: number;
  cells: string[];
}

export interface CsvRow<Field extends string> {
  line: number;
  /** Trimmed text by field; an absent column and a missing value are both `''`. */
  values: Record<Field, string>;
  /** Set when the cells do not line up with the header, so `values` cannot be trusted. */
  error?: string;
}

interface CsvTable<Field extends string> {
  ignoredColumns: string[];
  /** Every non-blank row below the header, parsed on demand. */
  rows: AsyncGenerator<CsvRow<Field>>;
}

/** Locates the header of a UTF-8 CSV file and maps each row to the fields of `columns`. */
export function readCsv<Field extends string>(file: Buffer, columns: CsvColumns<Field>): CsvTable<Field> {
  if (!isUtf8(file)) {
    throw new InputFileError('This file isn’t UTF-8 text. Save it as “CSV UTF-8” and try again.');
  }
  const candidates = DELIMITERS.flatMap((delimiter) => {
    const records = parseSync(file.subarray(0, CHUNK_BYTES), {
      ...PARSER_OPTIONS,
      delimiter,
      to: MAX_HEADER_RECORD_NUMBER,
    });
    return records.map((cells, recordIndex) => ({ delimiter, recordIndex, cells }));
  });
  const header = selectHeader(candidates, columns);
  return { ignoredColumns: header.ignoredColumns, rows: readRows(file, header) };
}

async function* readRows<Field extends string>(file: Buffer, header: CsvHeader<Field>) {
  let recordIndex = 0;
  for await (const record of readRecords(file, header.delimiter)) {
    const isBelowHeader = recordIndex > header.recordIndex;
    if (isBelowHeader && record.cells.some((cell) => cell.trim() !== '')) {
      yield buildRow(record, header);
    }
    recordIndex += 1;
  }
}

async function* readRecords(file: Buffer, delimiter: string): AsyncGenerator<CsvRecord> {
  const parser = parse({ ...PARSER_OPTIONS, delimiter });
  // The only error that PARSER_OPTIONS leave is a quote that is still open at the end of the file.
  let hasUnclosedQuote = false;
  parser.on('skip', () => (hasUnclosedQuote = true));

  let line = 1;
  for await (const cells of Readable.from(splitIntoChunks(file)).pipe(parser) as AsyncIterable<string[]>) {
    // With relax_quotes, a stray opening quote stays in its cell and absorbs the rows up to the next quote.
    if (cells.some((cell) => /^"[^\r\n]*[\r\n]/.test(cell))) throw buildQuoteError(line);
    yield { line, cells };
    line += 1 + (cells.join(delimiter).match(LINE_BREAK)?.length ?? 0);
  }
  if (hasUnclosedQuote) throw buildQuoteError(line);
}

function buildQuoteError(line: number): InputFileError {
  return new InputFileError(`Line ${line} has a quotation mark (") that isn’t closed properly.`);
}

/** Chunking applies backpressure: the parser would otherwise buffer every record of the file. */
function* splitIntoChunks(file: Buffer): Generator<Buffer> {
  for (let offset = 0; offset < file.length; offset += CHUNK_BYTES) {
    yield file.subarray(offset, offset + CHUNK_BYTES);
  }
}

function buildRow<Field extends string>({ line, cells }: CsvRecord, header: CsvHeader<Field>): CsvRow<Field> {
  const values = {} as Record<Field, string>;
  for (const { field, cellIndexes } of header.fields) {
    values[field] = cellIndexes.map((index) => normalizeCell(cells[index])).find(Boolean) ?? '';
  }
  if (cells.slice(header.cells.length).every((cell) => cell.trim() === '')) return { line, values };
  const error =
    `This row has ${cells.length} values but the header has ${header.cells.length}. ` +
    `Put quotation marks around any value that contains “${header.delimiter}”.`;
  return { line, values, error };
}

function normalizeCell(cell = ''): string {
  // With relax_quotes, a quoted value keeps its quotes when a space follows it.
  const text = normalizeText(cell.replace(/^"(.*)" +$/, '$1'));
  return MISSING_VALUE.test(text) ? '' : text;
}
