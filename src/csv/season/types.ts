import type { ActionType, Side, Tag } from '../../types/records';

export const DATE_ORDERS = ['day-first', 'month-first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** A name from `Season.names`, or null for an unknown player. */
export type NameRef = string | null;

export interface SeasonPlay {
  type: ActionType;
  actor: NameRef;
  receiver: NameRef;
  tags: Tag[];
}

export interface SeasonPull {
  puller: NameRef;
  outcome: 'landed' | 'brick';
  hangMs: number | null;
}

export interface SeasonPoint {
  startedOnOffense: boolean;
  /** Everyone who played the point, substitutes last. */
  players: string[];
  pull: SeasonPull | null;
  plays: SeasonPlay[];
  scoreOnly: Side | null;
  cutShort: boolean;
}

export interface SeasonGame {
  /** What identifies the game in any copy of the file: its start and its opponent's uncut name. */
  key: string;
  /** The wall-clock start, `yyyy-MM-dd HH:mm`, in no time zone. */
  start: string;
  durationMs: number;
  opponent: string;
  tournament: string | null;
  score: Record<Side, number>;
  points: SeasonPoint[];
  /** How many points came before the Halftime row, where there is one. */
  pointsBeforeHalf: number | null;
}

/** Something in the file that was left out or changed. */
export type SeasonNote = { row: number } & (
  | { code: 'phantomScore' }
  | { code: 'unexplainedScore'; us: number; them: number }
  | { code: 'unknownAction'; eventType: string; action: string }
  | { code: 'repeatedPull' }
  | { code: 'badHangTime'; value: string; maxSeconds: number }
  | { code: 'nameCut'; value: string; name: string }
);

export interface Season {
  /** In order of start. */
  games: SeasonGame[];
  /** Every player that the games refer to, sorted. */
  names: string[];
  /** In order of row. */
  notes: SeasonNote[];
}
