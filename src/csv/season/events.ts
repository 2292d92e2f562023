import memoize from 'lodash/memoize';
import uniq from 'lodash/uniq';
import type { Side } from '../../types/records';
import { wholeNumber, wordKey } from '../cells';
import { CsvError } from '../errors';
import { cellAt, type TableRow } from '../table';
import {
  PLAYER_COLUMNS,
  REQUIRED_HEADINGS,
  type RequiredColumn,
  type SeasonColumn,
  type SeasonTable,
} from './format';
import type { NameFitter } from './names';
import type { NameRef } from './types';

const MAX_SCORE = 99;
const UNKNOWN_PLAYER = /^anonymous$/i;

type Phase = 'offense' | 'defense';

const PHASES = new Map<string, Phase>([
  ['o', 'offense'],
  ['offense', 'offense'],
  ['offence', 'offense'],
  ['d', 'defense'],
  ['defense', 'defense'],
  ['defence', 'defense'],
]);

/** One row of the export, with its cells checked. */
export interface SeasonEvent {
  row: number;
  /** As the file spells it. */
  start: string;
  opponent: string;
  tournament: string;
  /** The score at the end of the row's point. */
  score: Record<Side, number>;
  /** Null on a row that ends a period. */
  phase: Phase | null;
  eventType: string;
  action: string;
  actionKey: string;
  passer: NameRef;
  receiver: NameRef;
  defender: NameRef;
  hangTime: string;
  elapsedSeconds: number;
  /** Every row repeats its point's line, so it is read only on demand. */
  readLine(): { startedOnOffense: boolean; players: string[] };
}

export function readEvents({ columns, rows }: SeasonTable, fitName: NameFitter): SeasonEvent[] {
  // A season repeats a few dozen words and scores thousands of times.
  const keyOf = memoize(wordKey);
  const scoreOf = memoize(wholeNumber);

  function required(row: TableRow, field: RequiredColumn): string {
    const value = cellAt(row, columns[field]);
    if (!value) throw new CsvError({ code: 'missingValue', row: row.row, column: REQUIRED_HEADINGS[field] });
    return value;
  }

  function score(row: TableRow, side: Side): number {
    const value = required(row, side);
    const goals = scoreOf(value);
    if (goals !== null && goals <= MAX_SCORE) return goals;
    throw new CsvError({
      code: 'badScore',
      row: row.row,
      column: REQUIRED_HEADINGS[side],
      value,
      max: MAX_SCORE,
    });
  }

  function player(row: TableRow, field: SeasonColumn): NameRef {
    const name = cellAt(row, columns[field]);
    return name === '' || UNKNOWN_PLAYER.test(name) ? null : fitName(name, row.row);
  }

  function line(row: TableRow): ReturnType<SeasonEvent['readLine']> {
    const value = required(row, 'line');
    const phase = PHASES.get(keyOf(value));
    if (!phase) throw new CsvError({ code: 'badLine', row: row.row, value });
    const players = PLAYER_COLUMNS.map((field) => player(row, field)).filter((name) => name !== null);
    return { startedOnOffense: phase === 'offense', players: uniq(players) };
  }

  return rows.map((row) => ({
    row: row.row,
    start: required(row, 'start'),
    opponent: required(row, 'opponent'),
    tournament: cellAt(row, columns.tournament),
    score: { us: score(row, 'us'), them: score(row, 'them') },
    phase: PHASES.get(keyOf(required(row, 'eventType'))) ?? null,
    eventType: cellAt(row, columns.eventType),
    action: cellAt(row, columns.action),
    actionKey: keyOf(cellAt(row, columns.action)),
    passer: player(row, 'passer'),
    receiver: player(row, 'receiver'),
    defender: player(row, 'defender'),
    hangTime: cellAt(row, columns.hangTime),
    elapsedSeconds: wholeNumber(cellAt(row, columns.elapsed)) ?? 0,
    readLine: () => line(row),
  }));
}
