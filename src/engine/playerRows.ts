import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import type { Player, PlayerRef } from '../types/records';
import type { PlayersById } from '../types/views';
import { nameOrder } from '../utils/nameOrder';
import type { PlayerCounts, Stats } from './counts';
import { plusMinus } from './figures';
import { PLAYER_STATS, playerFigure, type Basis, type PlayerStat } from './measures';
import { rank, type Direction, type Ranked } from './ranking';

export interface PlayerRow {
  id: PlayerRef;
  /** Undefined for the unknown player, and for one whose record has not reached this device. */
  player: Player | undefined;
  counts: PlayerCounts;
}

export interface NamedRow extends PlayerRow {
  player: Player;
}

/** Everyone who played, by number, then the unknown player if any play is theirs. */
export function playerRows({ players, unknown }: Stats, roster: PlayersById): PlayerRow[] {
  const rows = sortBy(
    Object.entries(players).map(([id, counts]) => ({ id, player: roster.get(id), counts })),
    [({ player }) => player?.number, ({ player }) => player?.name],
  );
  const hasUnknown = Object.values(unknown).some(Boolean);
  return hasUnknown ? [...rows, { id: null, player: undefined, counts: unknown }] : rows;
}

export function isNamed(row: PlayerRow): row is NamedRow {
  return row.player !== undefined;
}

/** Those who have any of a stat, best first. */
export function leaders(rows: readonly PlayerRow[], stat: PlayerStat): Ranked<NamedRow>[] {
  const ranked = rank(rows.filter(isNamed), ({ counts }) => PLAYER_STATS[stat](counts));
  return ranked.filter(({ figure }) => (figure.value ?? 0) > 0);
}

/** The three best by plus-minus among those with a goal, an assist or a block. */
export function topPerformers(rows: readonly PlayerRow[]): NamedRow[] {
  const bigPlays = ({ counts }: PlayerRow): number => counts.goals + counts.assists + counts.blocks;
  return orderBy(
    rows.filter(isNamed).filter((row) => bigPlays(row) > 0),
    [({ counts }) => plusMinus(counts), bigPlays, ({ counts }) => counts.completions],
    ['desc', 'desc', 'desc'],
  ).slice(0, 3);
}

export interface Sort {
  by: PlayerStat | 'name';
  direction: Direction;
}

export type SortedRow = Pick<Ranked<PlayerRow>, 'item' | 'isSmallSample'>;

/** The player table's order. The unknown player stays last. */
export function sortRows(rows: readonly PlayerRow[], { by, direction }: Sort, basis: Basis): SortedRow[] {
  const [named, unnamed] = partition(rows, isNamed);
  const unranked = (item: PlayerRow): SortedRow => ({ item, isSmallSample: false });
  const sorted =
    by === 'name'
      ? orderBy(named, ({ player }) => nameOrder(player.name), direction).map(unranked)
      : rank(named, ({ counts }) => playerFigure(by, counts, basis), direction);
  return [...sorted, ...unnamed.map(unranked)];
}
