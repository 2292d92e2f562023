import range from 'lodash/range';
import { CsvError } from '../errors';
import { cellAt, type Columns, type TableRow } from '../table';
import { CHOICE_FIELDS, readChoice, readJersey, type RosterColumn } from './words';

const MAX_COLUMNS = 30;
const NUMBER_THEN_NAME = /^(#? ?\d+)[\s.,:)\-–—]+(.+)$/;
const NUMBER_AT_END = /[\s,:\-–—]{1,8}\(?(#? ?\d+)\)?$/;
const NOT_A_NAME = /[\d@{}<>=]|^(?:y|n|yes|no|true|false|paid|unpaid|captain|coach|x*[sl])$/i;

export interface RosterLayout {
  columns: Columns<RosterColumn>;
  rows: TableRow[];
}

/** Tells a roster's columns apart by what they hold. Where that would be a guess, it asks for a header. */
export function inferLayout(rows: TableRow[], separator: string): RosterLayout {
  if (mostly(rows, ({ cells }) => cells.length > 1)) return { rows, columns: inferColumns(rows) };
  const split = rows.map(({ row, cells }, index) => ({
    row,
    cells: splitTypedLine(cells.filter(Boolean).join(`${separator} `), index + 1),
  }));
  if (!mostly(split, (row) => isName(cellAt(row, 0)))) throw new CsvError({ code: 'needsHeader' });
  return { rows: split, columns: { name: 0, number: 1 } };
}

/** The name and number in a line such as "#7 Ada Moss" or "Ada Moss (7)". A list's own "1." is no jersey. */
function splitTypedLine(line: string, place: number): [name: string, number: string] {
  const text = line.replace(new RegExp(`^(?:[-*•]|${place}[.)])\\s+`), '');
  const [, number, name] = NUMBER_THEN_NAME.exec(text) ?? [];
  if (number && name) return [name, number];
  const end = NUMBER_AT_END.exec(text);
  return end?.[1] ? [text.slice(0, end.index), end[1]] : [text, ''];
}

function inferColumns(rows: TableRow[]): Columns<RosterColumn> {
  const width = Math.max(...rows.map(({ cells }) => cells.length));
  if (width > MAX_COLUMNS) throw new CsvError({ code: 'needsHeader' });
  const columnsOf = (test: (cell: string) => boolean): number[] =>
    range(width).filter((column) => mostly(rows.map((row) => cellAt(row, column)).filter(Boolean), test));

  const numbers = columnsOf((cell) => readJersey(cell) !== null && !/\d{4}/.test(cell));
  const columns: Columns<RosterColumn> = { number: numbers[0] };
  const isFree = (column: number): boolean => !Object.values(columns).includes(column);
  for (const field of CHOICE_FIELDS) {
    columns[field] = columnsOf((cell) => readChoice(field, cell) !== undefined).find(isFree);
  }

  const [first, second] = columnsOf(isName).filter(isFree);
  if (first === undefined || numbers.length > 1) throw new CsvError({ code: 'needsHeader' });
  const isSplit = second === first + 1 && columnsOf((cell) => !cell.includes(' ')).includes(first);
  return isSplit ? { ...columns, firstName: first, lastName: second } : { ...columns, name: first };
}

function isName(cell: string): boolean {
  return !NOT_A_NAME.test(cell);
}

/** Half is enough, so that one mistyped cell does not hide a short roster's column. */
function mostly<Item>(items: Item[], test: (item: Item) => boolean): boolean {
  return items.length > 0 && items.filter(test).length * 2 >= items.length;
}
