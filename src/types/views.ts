import type { Role } from './account';
import type { Player, Team } from './records';

export type PlayersById = ReadonlyMap<string, Player>;

/** A team as the signed-in user has it. */
export interface TeamView {
  team: Team;
  role: Role;
  /** The player that the user is linked to. */
  playerId: string | null;
  /** Known to owners and editors, once the server has made the team. */
  inviteCode: string | null;
  /** Active and archived, by number. */
  players: readonly Player[];
  playersById: PlayersById;
}

export type SyncState = 'local' | 'uploading' | 'synced' | 'failed';

/** Why an upload has stopped. */
export type SyncFailure = 'unreachable' | 'rejected' | 'notEditor';

/** Something that is read from the device on demand. */
export type Loadable<T> =
  | { state: 'ready'; value: T }
  | { state: 'loading' }
  | { state: 'missing' }
  | { state: 'failed'; retry: () => void };
