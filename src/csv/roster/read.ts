import { CsvError } from '../errors';
import { cellAt, fieldCount, readTable, type Columns, type TableFormat, type TableRow } from '../table';
import { inferLayout, type RosterLayout } from './headerless';
import { readJersey, ROSTER_HEADINGS, type RosterColumn } from './words';

const MAX_ROSTER_ROWS = 200;

/** A player as typed. Every field stays text, so that a preview can show it and have it fixed in place. */
export interface RosterRow {
  row: number;
  name: string;
  number: string;
  position: string;
  line: string;
  genderMatch: string;
}

const ROSTER_FORMAT: TableFormat<RosterColumn> = {
  headings: ROSTER_HEADINGS,
  // A player's row can hold a heading's word ("no", "player"), and then its jersey number gives it away.
  isHeader: (candidate) =>
    candidate.cells.some((cell) => cell.length <= 3 && readJersey(cell) !== null)
      ? fieldCount(candidate) > 1 && candidate.cells.some((cell) => /name|number|jersey/i.test(cell))
      : fieldCount(candidate) > 1 || hasName(candidate.columns),
  maxRows: MAX_ROSTER_ROWS,
};

/** The rows of a roster file or of pasted text. Throws a `CsvError` only for a fault of the whole text. */
export function readRoster(text: string): RosterRow[] {
  const { rows, columns } = readLayout(text);
  return rows.map((row) => ({
    row: row.row,
    name: fullName(row, columns).replace(/\s+/g, ' '),
    number: cellAt(row, columns.number),
    position: cellAt(row, columns.position),
    line: cellAt(row, columns.line),
    genderMatch: cellAt(row, columns.genderMatch),
  }));
}

function readLayout(text: string): RosterLayout {
  const { header, rows, separator } = readTable(text, ROSTER_FORMAT);
  // A lone "Players" heads a list, and says nothing about the columns below it.
  if (!header || header.cells.filter(Boolean).length === 1) return inferLayout(rows, separator);
  if (!hasName(header.columns))
    throw new CsvError({ code: 'missingColumn', row: header.row, column: 'Name' });
  // A spreadsheet pads the header to the widest row, so a wider row was typed, perhaps with a comma in a name.
  const wide = separator === ',' && rows.find(({ cells }) => cells.slice(header.cells.length).some(Boolean));
  if (wide) throw new CsvError({ code: 'extraCell', row: wide.row });
  return { rows, columns: header.columns };
}

function hasName({ name, firstName, lastName }: Columns<RosterColumn>): boolean {
  return (name ?? firstName ?? lastName) !== undefined;
}

function fullName(row: TableRow, columns: Columns<RosterColumn>): string {
  const name = cellAt(row, columns.name);
  const first = cellAt(row, columns.firstName);
  const last = cellAt(row, columns.lastName);
  if (first && last) return `${first} ${last}`;
  // Beside only one of the two, "Name" holds either the whole name or its other part.
  const isWhole = ` ${name} `.includes(` ${first || last} `);
  return isWhole ? name : [first, name, last].filter(Boolean).join(' ');
}
