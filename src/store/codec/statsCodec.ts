import dropRightWhile from 'lodash/dropRightWhile';
import { z } from 'zod';
import {
  CONNECTION_COUNTS,
  PLAYER_COUNTS,
  POINT_COUNTS,
  rowKey,
  rowPlayers,
  TEAM_COUNTS,
  withLazyTables,
  type Counts,
  type Stats,
  type Table,
} from '../../engine/counts';
import { Dictionary, readDictionary, type LookUp } from './dictionary';

// Counts are stored in the order of their names, less trailing zeros: "3,0,1".
// A table is its rows joined by ";", each the players' dictionary numbers, ":" and the counts.

const tableField = z.string().regex(/^[\d,:;]*$/);

const statsSchema = z.object({
  dictionary: z.array(z.string()),
  team: tableField,
  unknown: tableField,
  players: tableField,
  connections: tableField,
  lines: tableField,
});

function packCounts<N extends readonly string[]>(names: N, counts: Counts<N>): string {
  const values = names.map((name: N[number]) => counts[name]);
  return dropRightWhile(values, (value) => value === 0).join(',');
}

function unpackCounts<N extends readonly string[]>(names: N, text: string): Counts<N> {
  const values = text.split(',');
  const counts: Record<string, number> = {};
  names.forEach((name, at) => (counts[name] = Number(values[at] ?? 0)));
  return counts as Counts<N>;
}

function packTable<N extends readonly string[]>(
  names: N,
  table: Table<Counts<N>>,
  dictionary: Dictionary,
): string {
  const rows = Object.entries(table).map(([key, counts]) => {
    const players = rowPlayers(key).map((id) => dictionary.numberOf(id));
    return `${players.join(',')}:${packCounts(names, counts)}`;
  });
  return rows.join(';');
}

function unpackTable<N extends readonly string[]>(names: N, text: string, lookUp: LookUp): Table<Counts<N>> {
  const table: Table<Counts<N>> = {};
  for (const row of text ? text.split(';') : []) {
    const [players = '', counts = ''] = row.split(':');
    table[rowKey(players.split(',').map((number) => lookUp(Number(number))))] = unpackCounts(names, counts);
  }
  return table;
}

export function encodeStats(stats: Stats): string {
  const dictionary = new Dictionary();
  return JSON.stringify({
    team: packCounts(TEAM_COUNTS, stats.team),
    unknown: packCounts(PLAYER_COUNTS, stats.unknown),
    players: packTable(PLAYER_COUNTS, stats.players, dictionary),
    connections: packTable(CONNECTION_COUNTS, stats.connections, dictionary),
    lines: packTable(POINT_COUNTS, stats.lines, dictionary),
    dictionary: dictionary.packed,
  });
}

export function decodeStats(data: unknown): Stats {
  const stored = statsSchema.parse(data);
  const lookUp = readDictionary(stored.dictionary);
  const counts = {
    team: unpackCounts(TEAM_COUNTS, stored.team),
    unknown: unpackCounts(PLAYER_COUNTS, stored.unknown),
    players: unpackTable(PLAYER_COUNTS, stored.players, lookUp),
  };
  return withLazyTables(
    counts,
    () => unpackTable(CONNECTION_COUNTS, stored.connections, lookUp),
    () => unpackTable(POINT_COUNTS, stored.lines, lookUp),
  );
}
