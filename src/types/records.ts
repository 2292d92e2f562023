import { z } from 'zod';
import { idField, nameField, noteField, timeField } from './fields';

export const DIVISIONS = ['open', 'women', 'mixed'] as const;
export const POSITIONS = ['handler', 'cutter', 'hybrid'] as const;
export const LINES = ['O', 'D', 'none'] as const;
export const GENDER_MATCHES = ['mmp', 'fmp', 'none'] as const;
export const MAJORITIES = ['mmp', 'fmp'] as const;
export const RATIO_RULES = ['A', 'B', 'none'] as const;
export const SESSION_TYPES = ['practice', 'game', 'tournament'] as const;
export const MARK_STATUSES = ['present', 'late', 'absent'] as const;
export const PULL_OUTCOMES = ['caught', 'landed', 'brick', 'none'] as const;
export const SIDES = ['us', 'them'] as const;
export const TAGS = ['huck', 'layout', 'sky', 'greatest', 'callahan'] as const;
export const ACTION_TYPES = [
  'pass',
  'goal',
  'throwaway',
  'drop',
  'stall',
  'block',
  'callahan',
  'opp_turn',
  'opp_goal',
] as const;

export const MAX_JERSEY_NUMBER = 99;
export const MAX_GAME_TO = 25;
export const MIN_LINE_SIZE = 4;
export const MAX_LINE_SIZE = 7;
export const MAX_SUBS = 21;
export const MAX_HANG_MS = 15_000;

/** What every synced record carries. The greater `(deleted, updatedAt, deviceId)` is the newer version. */
const stampSchema = z.object({
  id: idField,
  teamId: idField,
  deleted: z.boolean(),
  updatedAt: timeField,
  deviceId: idField,
});

export const teamSchema = stampSchema.extend({
  name: nameField,
  division: z.enum(DIVISIONS),
  /** The month in which the team's season begins, from 1. */
  seasonStartMonth: z.int().min(1).max(12),
  ownerId: idField,
  createdAt: timeField,
});

export const playerSchema = stampSchema.extend({
  name: nameField,
  number: z.int('numberRange').min(0, 'numberRange').max(MAX_JERSEY_NUMBER, 'numberRange'),
  position: z.enum(POSITIONS),
  line: z.enum(LINES),
  genderMatch: z.enum(GENDER_MATCHES),
  active: z.boolean(),
});

export const sessionSchema = stampSchema.extend({
  /** A calendar date, the same day in every time zone. */
  date: z.iso.date(),
  type: z.enum(SESSION_TYPES),
  note: noteField,
  createdAt: timeField,
});

export const markSchema = stampSchema.extend({
  sessionId: idField,
  playerId: idField,
  status: z.enum(MARK_STATUSES),
});

export const gameToField = z.int('gameToRange').min(1, 'gameToRange').max(MAX_GAME_TO, 'gameToRange');

export const gameSchema = stampSchema.extend({
  opponent: nameField,
  tournament: nameField.nullable(),
  /** Null for an imported game, which only ends by hand. */
  gameTo: gameToField.nullable(),
  playersOnField: z.int().min(MIN_LINE_SIZE).max(MAX_LINE_SIZE),
  startOffense: z.boolean(),
  ratioRule: z.enum(RATIO_RULES),
  firstMajority: z.enum(MAJORITIES),
  /** The score that brings half-time. It stays as first set when game-to changes; null switches it off. */
  halfAtScore: gameToField.nullable(),
  /** Half-time as called or moved by hand: after the points up to this `index`. Overrides `halfAtScore`. */
  halfAfterIndex: z.number().nullable(),
  /** The device that is tracking the game. */
  trackerId: idField.nullable(),
  startedAt: timeField,
  /** Set only when the game was ended by hand. Reaching game-to is derived. */
  endedAt: timeField.nullable(),
});

const substitutionSchema = z.object({
  inId: idField,
  /** Null when an import does not say who left. */
  outId: idField.nullable(),
  /** The `seq` of the last play before the change, or 0. */
  afterSeq: z.number(),
});

export const pointSchema = stampSchema.extend({
  gameId: idField,
  /** A sort key: whole when logged live, a midpoint when inserted later. */
  index: z.number(),
  startedOnOffense: z.boolean(),
  lineup: z.array(idField).max(MAX_LINE_SIZE),
  subs: z.array(substitutionSchema).max(MAX_SUBS),
  /** The gender match in the majority on this point of a mixed game. */
  majority: z.enum(MAJORITIES).nullable(),
  pullerId: idField.nullable(),
  pullHangMs: z.int().min(0).max(MAX_HANG_MS).nullable(),
  pullOutcome: z.enum(PULL_OUTCOMES),
  /** Who won a point that was entered without its plays. */
  scoreOnly: z.enum(SIDES).nullable(),
  /** The clock or End game stopped the point before anyone scored. */
  cutShort: z.boolean(),
  createdAt: timeField,
});

export const actionSchema = stampSchema.extend({
  gameId: idField,
  pointId: idField,
  /** A sort key within the point: whole when logged live, a midpoint when inserted later. */
  seq: z.number(),
  type: z.enum(ACTION_TYPES),
  /** The thrower or defender. Null is an unknown player, or nobody where the type has no such part. */
  actorId: idField.nullable(),
  receiverId: idField.nullable(),
  tags: z.array(z.enum(TAGS)).max(TAGS.length),
  /** The device that first logged the play. Unlike `deviceId` it survives edits, so it tells two runs apart. */
  loggedBy: idField,
  createdAt: timeField,
});

export type Stamp = z.infer<typeof stampSchema>;
export type Team = z.infer<typeof teamSchema>;
export type Player = z.infer<typeof playerSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type Mark = z.infer<typeof markSchema>;
export type Game = z.infer<typeof gameSchema>;
export type Substitution = z.infer<typeof substitutionSchema>;
export type Point = z.infer<typeof pointSchema>;
export type Action = z.infer<typeof actionSchema>;

export type ActionType = Action['type'];
export type Tag = (typeof TAGS)[number];
export type Side = (typeof SIDES)[number];
export type Majority = (typeof MAJORITIES)[number];

/** A player's id, or null for an unknown player. */
export type PlayerRef = string | null;

/** Each kind of synced record, by the name of its Firestore collection. */
export interface Records {
  teams: Team;
  players: Player;
  sessions: Session;
  marks: Mark;
  games: Game;
  points: Point;
  actions: Action;
}

export type Kind = keyof Records;

/** In the order of upload. A session, a point or a game follows its parts, so that nobody sees it half there. */
export const KINDS: readonly Kind[] = ['teams', 'players', 'marks', 'sessions', 'actions', 'points', 'games'];

/** The kinds that are read by the thousand are compiled. */
export const recordSchemas: { [K in Kind]: z.ZodType<Records[K]> } = {
  teams: teamSchema,
  players: playerSchema,
  sessions: sessionSchema,
  marks: z.compile(markSchema),
  games: gameSchema,
  points: pointSchema,
  actions: z.compile(actionSchema),
};

/** A record's own fields, without its stamp. */
export type Fields<K extends Kind> = Omit<Records[K], keyof Stamp>;
