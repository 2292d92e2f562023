import range from 'lodash/range';
import mapValues from 'lodash/mapValues';
import { MAX_LINE_SIZE, MAX_SUBS } from '../../types/records';
import { CsvError } from '../errors';
import { fieldCount, readTable, type Columns, type TableFormat, type TableRow } from '../table';

export const REQUIRED_HEADINGS = {
  start: 'Date/Time',
  opponent: 'Opponent',
  line: 'Line',
  us: 'Our Score - End of Point',
  them: 'Their Score - End of Point',
  eventType: 'Event Type',
  action: 'Action',
  passer: 'Passer',
  receiver: 'Receiver',
  defender: 'Defender',
  player0: 'Player 0',
} as const;

export type RequiredColumn = keyof typeof REQUIRED_HEADINGS;
export type SeasonColumn = RequiredColumn | 'tournament' | 'hangTime' | 'elapsed' | `player${number}`;

export const PLAYER_COLUMNS = range(MAX_LINE_SIZE + MAX_SUBS).map((place): SeasonColumn => `player${place}`);

/** With fewer known headings than this it is some other file, not an export that lacks a column. */
const MIN_HEADINGS = 5;

const SEASON_FORMAT: TableFormat<SeasonColumn> = {
  headings: {
    ...Object.fromEntries(PLAYER_COLUMNS.map((column) => [column, [column]])),
    ...mapValues(REQUIRED_HEADINGS, (heading) => [heading]),
    // The first is how UltiAnalytics spells it.
    tournament: ['Tournamemnt', 'Tournament'],
    hangTime: ['Hang Time', 'Hang Time secs'],
    elapsed: ['Elapsed Time', 'Elapsed Time secs'],
  },
  isHeader: (candidate) => fieldCount(candidate) >= MIN_HEADINGS,
  withoutHeader: { code: 'notSeason' },
};

export interface SeasonTable {
  columns: Columns<SeasonColumn>;
  rows: TableRow[];
}

/** The rows of an export that has every column the import needs and a whole last row. */
export function readSeasonTable(text: string): SeasonTable {
  const { header, rows } = readTable(text, SEASON_FORMAT);
  if (!header) throw new CsvError({ code: 'notSeason' });
  const missing = Object.entries(REQUIRED_HEADINGS).find(([field]) => !(field in header.columns));
  if (missing) throw new CsvError({ code: 'missingColumn', row: header.row, column: missing[1] });

  // Whole rows differ in length too, so a cut one is known by being shortest of all and unterminated.
  const last = rows.at(-1);
  const others = rows.length > 1 ? rows.slice(0, -1) : [header];
  const isTerminated = text.endsWith('\n') || text.endsWith('\r');
  if (last && !isTerminated && others.every(({ cells }) => cells.length > last.cells.length)) {
    throw new CsvError({ code: 'cutOff', row: last.row });
  }
  return { columns: header.columns, rows };
}
