import { z } from 'zod';
import { ROLES } from '../types/account';
import { KINDS, type Kind, type Records } from '../types/records';

// A ledger is what is stored under one key: a team with its players, a team's attendance, or one game.
// Records and their unsent marks share the value, since only a single write is atomic everywhere.

export type LedgerKey = `${'team' | 'attendance' | 'game'}/${string}`;

export const teamKey = (teamId: string): LedgerKey => `team/${teamId}`;
export const attendanceKey = (teamId: string): LedgerKey => `attendance/${teamId}`;
export const gameKey = (gameId: string): LedgerKey => `game/${gameId}`;
export const isTeamKey = (key: LedgerKey): boolean => key.startsWith('team/');

export const unsentSchema = z.object({
  /** The record's first `updatedAt`, until the cloud is known to have the record. */
  createdAs: z.number().optional(),
  /** The fields edited since the cloud last had the record. */
  fields: z.array(z.string()).optional(),
  /** The server refused the change. It is kept, and sent again only on request. */
  rejected: z.literal(true).optional(),
});

export const notesSchema = z.object({
  /** A team: the user's role. Absent once they are removed, when only their unsent work is left. */
  role: z.enum(ROLES).optional(),
  /** A team: the player that the user is linked to. */
  playerId: z.string().nullish(),
  inviteCode: z.string().optional(),
  /** A team: its history is on the device. */
  downloaded: z.boolean().optional(),
  /** A game: it stays on the device until the user uploads it. */
  localOnly: z.boolean().optional(),
  /** A game: who picked the disc up, and when, which no action says until they throw. */
  pickup: z
    .object({
      pointId: z.string(),
      afterId: z.string().nullable(),
      afterSubs: z.int(),
      playerId: z.string().nullable(),
    })
    .optional(),
  /** A game: the cap went on during this point, when the game was to `gameTo`. */
  cap: z.object({ pointId: z.string(), gameTo: z.number().nullable() }).optional(),
});

export type Unsent = z.infer<typeof unsentSchema>;

/** What only this device knows about a ledger. */
export type Notes = z.infer<typeof notesSchema>;

export type Stored<K extends Kind = Kind> = Records[K] & { unsent?: Unsent };

/** A record with its kind. */
export type Entry<K extends Kind = Kind> = { [P in K]: { kind: P; record: Stored<P> } }[K];

/** Actions are grouped by point and marks by session; other kinds have one group. */
type Groups<K extends Kind = Kind> = Readonly<Record<string, readonly Stored<K>[]>>;

/** Immutable. A change replaces only the groups that it touches, so work on the others can be remembered. */
export interface Ledger {
  key: LedgerKey;
  teamId: string;
  records: { readonly [K in Kind]: Groups<K> };
  notes: Notes;
}

const ONLY_GROUP = 'all';
const NONE: readonly never[] = [];
const NO_RECORDS = { teams: {}, players: {}, sessions: {}, marks: {}, games: {}, points: {}, actions: {} };

export function emptyLedger(key: LedgerKey, teamId: string): Ledger {
  return { key, teamId, records: NO_RECORDS, notes: {} };
}

export function entryOf<K extends Kind>(kind: K, record: Stored<K>): Entry {
  return { kind, record } as Entry;
}

export function ledgerKeyOf({ kind, record }: Entry): LedgerKey {
  if (kind === 'teams' || kind === 'players') return teamKey(record.teamId);
  if (kind === 'sessions' || kind === 'marks') return attendanceKey(record.teamId);
  return gameKey(kind === 'games' ? record.id : record.gameId);
}

function groupOf({ kind, record }: Entry): string {
  if (kind === 'actions') return record.pointId;
  return kind === 'marks' ? record.sessionId : ONLY_GROUP;
}

/** A kind's records, deleted ones included. Actions and marks need their point's or session's id. */
export function recordsIn<K extends Kind>(ledger: Ledger, kind: K, group = ONLY_GROUP): readonly Stored<K>[] {
  return ledger.records[kind][group] ?? NONE;
}

/** The ledger's own version of a record. */
export function findVersion(ledger: Ledger, entry: Entry): Stored | undefined {
  return recordsIn(ledger, entry.kind, groupOf(entry)).find(({ id }) => id === entry.record.id);
}

export function groupsIn(ledger: Ledger, kind: Kind): (readonly Stored[])[] {
  return Object.values<readonly Stored[]>(ledger.records[kind]);
}

/** In the order of upload. */
export function unsentEntries(ledger: Ledger): Entry[] {
  return KINDS.flatMap((kind) =>
    groupsIn(ledger, kind).flatMap((group) =>
      group.filter(({ unsent }) => unsent).map((record) => entryOf(kind, record)),
    ),
  );
}

export function isDeletedGame(ledger: Ledger): boolean {
  return recordsIn(ledger, 'games')[0]?.deleted ?? false;
}

/** Adds or replaces records by id. A deleted game keeps only its tombstone. */
export function withEntries(ledger: Ledger, entries: readonly Entry[]): Ledger {
  if (entries.length === 0) return ledger;
  let { records } = ledger;
  for (const kind of KINDS) {
    const touched = new Map<string, Map<string, Stored>>();
    for (const entry of entries) {
      if (entry.kind !== kind) continue;
      const name = groupOf(entry);
      const group =
        touched.get(name) ?? new Map(recordsIn(ledger, kind, name).map((kept) => [kept.id, kept]));
      touched.set(name, group.set(entry.record.id, entry.record));
    }
    if (touched.size === 0) continue;
    const groups = Object.fromEntries([...touched].map(([name, group]) => [name, [...group.values()]]));
    records = { ...records, [kind]: { ...records[kind], ...groups } };
  }
  const changed = { ...ledger, records };
  return isDeletedGame(changed) ? { ...ledger, records: { ...NO_RECORDS, games: records.games } } : changed;
}

/** Leaves no tombstone, so it suits only a record that the cloud never had. */
export function withoutEntry(ledger: Ledger, entry: Entry): Ledger {
  const { kind, record } = entry;
  const { [groupOf(entry)]: group = NONE, ...others } = ledger.records[kind];
  const kept = group.filter(({ id }) => id !== record.id).map((each) => entryOf(kind, each));
  return withEntries({ ...ledger, records: { ...ledger.records, [kind]: others } }, kept);
}

export function withNotes(ledger: Ledger, notes: Notes): Ledger {
  const isSame = (Object.keys(notes) as (keyof Notes)[]).every((name) => notes[name] === ledger.notes[name]);
  return isSame ? ledger : { ...ledger, notes: { ...ledger.notes, ...notes } };
}

/** The team was made on this device, and the server does not have it yet. */
export function awaitsCreation(team: Ledger | undefined): boolean {
  return !!team && recordsIn(team, 'teams')[0]?.unsent?.createdAs !== undefined;
}
