import round from 'lodash/round';
import type { Stats } from '../../engine/counts';
import { PLAYER_COLUMNS, PLAYER_STATS, TAG_STATS, type Figure } from '../../engine/measures';
import { playerRows } from '../../engine/playerRows';
import { TAGS } from '../../types/records';
import type { PlayersById } from '../../types/views';
import type { ExportWords } from './words';
import { writeCsv, type Cell } from './write';

const COLUMNS = [...PLAYER_COLUMNS, ...TAGS];
const STATS = { ...PLAYER_STATS, ...TAG_STATS };

/** A percentage is a number from 0 to 100, or empty with nothing to divide by. */
function cellOf({ unit, value }: Figure): Cell {
  return unit === 'percent' && value !== null ? round(value * 100, 1) : value;
}

/** A row for each player, with the player table's columns and the tag counts. */
export function playerStatsCsv(stats: Stats, roster: PlayersById, words: ExportWords): string {
  return writeCsv([
    [words.column('number'), words.column('player'), ...COLUMNS.map((stat) => words.stat(stat))],
    ...playerRows(stats, roster).map(({ player, counts }) => [
      player?.number ?? null,
      player?.name ?? words.unknownPlayer,
      ...COLUMNS.map((stat) => cellOf(STATS[stat](counts))),
    ]),
  ]);
}
