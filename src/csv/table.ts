import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';
import { parse } from 'papaparse';
import { headingKey } from './cells';
import { CsvError, type CsvFailure } from './errors';
import { checkSize } from './file';

// A comma comes last because it also occurs inside names.
const SEPARATORS = ['\t', ';', '|', ','];
const HEADER_SEARCH_ROWS = 30;
const HEADER_SEARCH_CHARS = 32_768;

export interface TableRow {
  /** As a spreadsheet numbers it: from 1, counting title rows and empty rows. */
  row: number;
  /** Trimmed, and never all empty. */
  cells: string[];
}

/** Where each field is among a row's cells. */
export type Columns<Field extends string> = Partial<Record<Field, number>>;

export interface Header<Field extends string> extends TableRow {
  columns: Columns<Field>;
}

export interface TableFormat<Field extends string> {
  /** The headings that name each field. Where a file has several of them, the earliest here wins. */
  headings: Record<Field, readonly string[]>;
  /** Whether a row with at least one known heading is a header, and not a title or data that resembles one. */
  isHeader(candidate: Header<Field>): boolean;
  maxRows?: number;
  /** Refuses a text that has no header, before the rest of it is split. */
  withoutHeader?: CsvFailure;
}

export interface Table<Field extends string> {
  header: Header<Field> | null;
  /** The rows below the header, or every row where there is none. Never empty. */
  rows: TableRow[];
  separator: string;
}

/** Splits text into rows by whichever separator reveals the header, leaving out the title rows above it. */
export function readTable<Field extends string>(source: string, format: TableFormat<Field>): Table<Field> {
  checkSize(source.length);
  // UTF-16 and binary files can be valid UTF-8, but no CSV holds a NUL.
  if (source.includes('\0')) throw new CsvError({ code: 'undecodable' });
  const text = source.replace(/\r\n?/g, '\n').normalize();
  const { separator, header } = findLayout(text.slice(0, HEADER_SEARCH_CHARS), format);
  if (!header && format.withoutHeader && /\S/.test(text)) throw new CsvError(format.withoutHeader);

  const max = format.maxRows ?? Infinity;
  const split = splitRows(text, separator, max + HEADER_SEARCH_ROWS + 1);
  if (split.badQuoteRow) throw new CsvError({ code: 'badQuote', row: split.badQuoteRow });
  const below = split.rows.filter(({ row }) => row > (header?.row ?? 0));
  if (below.length > max) throw new CsvError({ code: 'tooManyRows', max });

  // Files joined end to end repeat their header.
  const rows = header ? below.filter((row) => !repeatsHeader(row, header)) : below;
  if (rows.length === 0) throw new CsvError({ code: header ? 'noRows' : 'empty' });
  if (header) checkDistinctColumns(header);
  if (text.includes('\uFFFD')) checkNotGarbled(rows);
  return { header, rows, separator };
}

export function cellAt({ cells }: TableRow, column: number | undefined): string {
  return column === undefined ? '' : (cells[column] ?? '');
}

function splitRows(
  text: string,
  separator: string,
  limit: number,
): { rows: TableRow[]; badQuoteRow?: number } {
  const rows: TableRow[] = [];
  let row = 0;
  let badQuoteRow: number | undefined;
  parse<string[]>(text, {
    delimiter: separator,
    newline: '\n',
    step: ({ data, errors }, parser) => {
      row += 1;
      if (errors.length > 0) badQuoteRow ??= row;
      const cells = data.map((cell) => cell.trim());
      if (cells.some(Boolean)) rows.push({ row, cells });
      if (rows.length >= limit) parser.abort();
    },
  });
  return { rows, badQuoteRow };
}

/** The separator that shows the most known headings; failing that, the one that splits the most rows. */
function findLayout<Field extends string>(
  head: string,
  format: TableFormat<Field>,
): Omit<Table<Field>, 'rows'> {
  const trials = sortBy(
    SEPARATORS.map((separator) => ({ separator, ...splitRows(head, separator, HEADER_SEARCH_ROWS) })),
    ({ rows }) => -rows.filter(({ cells }) => cells.length > 1).length,
  );
  const findColumns = columnFinder(format.headings);
  const candidates = trials.flatMap(({ separator, rows }) =>
    rows
      .map((row) => ({ separator, header: { ...row, columns: findColumns(row.cells) } }))
      .filter(({ header }) => fieldCount(header) > 0 && format.isHeader(header)),
  );
  const best = maxBy(candidates, ({ header }) => fieldCount(header));
  return best ?? { separator: trials[0]?.separator ?? ',', header: null };
}

function columnFinder<Field extends string>(
  headings: Record<Field, readonly string[]>,
): (cells: string[]) => Columns<Field> {
  const wanted = (Object.keys(headings) as Field[]).flatMap((field) =>
    headings[field].map((heading) => ({ field, key: headingKey(heading) })),
  );
  return (cells) => {
    const found = new Map(cells.map((cell, column) => [headingKey(cell), column]));
    const columns: Columns<Field> = {};
    for (const { field, key } of wanted) if (found.has(key)) columns[field] ??= found.get(key);
    return columns;
  };
}

export function fieldCount(header: Header<string>): number {
  return Object.keys(header.columns).length;
}

function repeatsHeader({ cells }: TableRow, header: TableRow): boolean {
  return header.cells.every((heading, column) => heading === (cells[column] ?? ''));
}

function checkDistinctColumns(header: Header<string>): void {
  const keys = header.cells.map(headingKey);
  for (const index of Object.values(header.columns)) {
    const column = cellAt(header, index);
    if (keys.indexOf(headingKey(column)) !== keys.lastIndexOf(headingKey(column))) {
      throw new CsvError({ code: 'repeatedColumn', row: header.row, column });
    }
  }
}

/** U+FFFD marks a letter that some other program has already lost. */
function checkNotGarbled(rows: TableRow[]): void {
  const garbled = rows.find(({ cells }) => cells.some((cell) => cell.includes('\uFFFD')));
  if (garbled) throw new CsvError({ code: 'garbled', row: garbled.row });
}
