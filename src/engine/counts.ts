import once from 'lodash/once';
import { TAGS } from '../types/records';

// Stats are plain counts, so games add up. Rates and other derived values are in figures.ts.

export const PLAY_COUNTS = [
  'goals',
  'assists',
  'hockeyAssists',
  'blocks',
  'completions',
  'catches',
  'throwaways',
  'drops',
  'stalls',
  'hucksCompleted',
  'hucksThrownAway',
  ...TAGS,
] as const;

/** A decided point is one that someone scored. */
export const POINT_COUNTS = ['oPoints', 'dPoints', 'oDecided', 'dDecided', 'holds', 'breaks'] as const;

export const PLAYER_COUNTS = [...POINT_COUNTS, ...PLAY_COUNTS] as const;

/** Tracked holds and breaks leave out score-only points, as possessions do. */
export const TEAM_COUNTS = [
  ...PLAYER_COUNTS,
  'trackedHolds',
  'trackedBreaks',
  'cleanHolds',
  'breakChances',
  'oPossessions',
  'dPossessions',
  'theirTurns',
  'timedPulls',
  'hangMs',
] as const;

export const CONNECTION_COUNTS = ['completions', 'goals'] as const;

export type Counts<Names extends readonly string[]> = Record<Names[number], number>;
export type PlayCount = (typeof PLAY_COUNTS)[number];
export type PointCounts = Counts<typeof POINT_COUNTS>;
export type PlayerCounts = Counts<typeof PLAYER_COUNTS>;
export type TeamCounts = Counts<typeof TEAM_COUNTS>;
export type ConnectionCounts = Counts<typeof CONNECTION_COUNTS>;

/** Counts by `rowKey` of the players concerned. A row of nothing but zeros is left out. */
export type Table<Row> = Record<string, Row>;

/** The counts of one game, or of several added up. */
export interface Stats {
  team: TeamCounts;
  /** Plays credited to an unknown player. */
  unknown: PlayerCounts;
  players: Table<PlayerCounts>;
  /** By thrower, then receiver. */
  connections: Table<ConnectionCounts>;
  /** By everyone who played a point together, sorted. */
  lines: Table<PointCounts>;
}

/** Connections and lines are most of the numbers and few screens show them, so they are made on first use. */
export function withLazyTables(
  { team, unknown, players }: Pick<Stats, 'team' | 'unknown' | 'players'>,
  makeConnections: () => Stats['connections'],
  makeLines: () => Stats['lines'],
): Stats {
  const connections = once(makeConnections);
  const lines = once(makeLines);
  return {
    team,
    unknown,
    players,
    get connections() {
      return connections();
    },
    get lines() {
      return lines();
    },
  };
}

export function rowKey(playerIds: readonly string[]): string {
  return playerIds.join(' ');
}

export function rowPlayers(key: string): string[] {
  return key.split(' ');
}

function zeroed<Names extends readonly string[]>(names: Names): () => Counts<Names> {
  const zeros = Object.fromEntries(names.map((name) => [name, 0])) as Counts<Names>;
  return () => ({ ...zeros });
}

export const noPointCounts = zeroed(POINT_COUNTS);
export const noPlayerCounts = zeroed(PLAYER_COUNTS);
export const noConnectionCounts = zeroed(CONNECTION_COUNTS);
const noTeamCounts = zeroed(TEAM_COUNTS);

export function noStats(): Stats {
  return { team: noTeamCounts(), unknown: noPlayerCounts(), players: {}, connections: {}, lines: {} };
}
