import type { Membership, User } from '../types/account';
import type { Kind, Records } from '../types/records';
import type { ServiceError } from './errors';
import type { Unsubscribe } from './platform';

export interface RecordRef {
  kind: Kind;
  id: string;
  teamId: string;
  /** Points and actions lie under their game. */
  gameId?: string;
}

/** Merged into the cloud's copy of the record. */
export interface CloudWrite {
  ref: RecordRef;
  fields: object;
}

export interface CloudPage {
  /** Only what the server holds, never this device's pending writes. */
  records: Records[Kind][];
  /** The latest `syncedAt` among them, in microseconds, or 0. */
  newest: number;
}

export interface CloudSnapshot extends CloudPage {
  /** The listener has now delivered everything that the server has. False while offline. */
  isCurrent: boolean;
}

export interface Watcher<T> {
  next(value: T): void;
  /** The listener has ended. */
  error(error: ServiceError): void;
}

/** Offline, reads reject and writes never settle. `after` is a `syncedAt` in microseconds. */
export interface CloudService {
  /** All or nothing. Rejects with the code `permission-denied` when the rules refuse any of them. */
  write(writes: readonly CloudWrite[]): Promise<void>;
  read(ref: RecordRef): Promise<Records[Kind] | null>;
  count(kind: Kind, teamId: string, after: number): Promise<number>;
  readPage(kind: Kind, teamId: string, after: number, size: number): Promise<CloudPage>;
  watchRecords(kind: Kind, teamId: string, after: number, watcher: Watcher<CloudSnapshot>): Unsubscribe;
  readMembership(teamId: string, userId: string): Promise<Membership | null>;
  /** This and the next two report only what the server says, and so nothing while offline. */
  watchMemberships(userId: string, watcher: Watcher<Membership[]>): Unsubscribe;
  watchMembers(teamId: string, watcher: Watcher<Membership[]>): Unsubscribe;
  watchInviteCode(teamId: string, watcher: Watcher<string | null>): Unsubscribe;
  saveUser(user: User): Promise<void>;
  /** Connects afresh, without waiting out the SDK's own backoff. */
  reconnect(): Promise<void>;
}
