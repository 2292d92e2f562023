import {
  collection,
  collectionGroup,
  disableNetwork,
  doc,
  enableNetwork,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
  waitForPendingWrites,
  where,
  writeBatch,
  type DocumentData,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  type Query,
} from 'firebase/firestore';
import { membershipSchema, type Membership } from '../../types/account';
import { recordSchemas, type Kind } from '../../types/records';
import type { CloudPage, CloudService, RecordRef, Watcher } from '../cloud';
import type { Unsubscribe } from '../platform';
import { rethrow, toServiceError } from './errors';

const WITH_METADATA = { includeMetadataChanges: true };

/** Leaves out this device's pending writes, and any document that is not a valid record. */
function toPage(kind: Kind, documents: readonly DocumentSnapshot[]): CloudPage {
  const page: CloudPage = { records: [], newest: 0 };
  for (const document of documents) {
    const data = document.metadata.hasPendingWrites ? undefined : document.data();
    if (!(data?.syncedAt instanceof Timestamp)) continue;
    const { data: record } = recordSchemas[kind].safeParse(data);
    if (record) page.records.push(record);
    page.newest = Math.max(
      page.newest,
      data.syncedAt.seconds * 1e6 + Math.floor(data.syncedAt.nanoseconds / 1e3),
    );
  }
  return page;
}

function toMemberships(documents: readonly (DocumentData | undefined)[]): Membership[] {
  return documents.flatMap((data) => membershipSchema.safeParse(data).data ?? []);
}

/** Offline, a listener reports an empty cache, which says nothing about the server. */
function watchServer<T>(
  source: Query,
  read: (documents: DocumentData[]) => T,
  watcher: Watcher<T>,
): Unsubscribe {
  return onSnapshot(source, WITH_METADATA, {
    next: ({ docs, metadata }) => {
      if (!metadata.fromCache) watcher.next(read(docs.map((document) => document.data())));
    },
    error: (error) => watcher.error(toServiceError(error)),
  });
}

export function createCloudService(db: Firestore): CloudService {
  const documentOf = ({ kind, id, teamId, gameId }: RecordRef): DocumentReference => {
    if (kind === 'teams') return doc(db, 'teams', id);
    return gameId ? doc(db, 'teams', teamId, 'games', gameId, kind, id) : doc(db, 'teams', teamId, kind, id);
  };

  const syncedAfter = (kind: Kind, teamId: string, micros: number): Query => {
    const ofTeam =
      kind === 'points' || kind === 'actions'
        ? query(collectionGroup(db, kind), where('teamId', '==', teamId))
        : collection(db, 'teams', teamId, kind);
    const time = new Timestamp(Math.floor(micros / 1e6), (micros % 1e6) * 1e3);
    return query(ofTeam, where('syncedAt', '>', time), orderBy('syncedAt'));
  };

  const having = (name: string, field: string, value: string): Query =>
    query(collection(db, name), where(field, '==', value));

  // A read lays this device's pending writes over the answer, so those must land first.
  const readServerCopy = (document: DocumentReference): Promise<DocumentSnapshot> =>
    waitForPendingWrites(db)
      .then(() => getDocFromServer(document))
      .catch(rethrow);

  return {
    write: (writes) => {
      const batch = writeBatch(db);
      for (const { ref, fields } of writes) {
        batch.set(documentOf(ref), { ...fields, syncedAt: serverTimestamp() }, { merge: true });
      }
      return batch.commit().catch(rethrow);
    },

    read: async (ref) => toPage(ref.kind, [await readServerCopy(documentOf(ref))]).records[0] ?? null,

    count: async (kind, teamId, after) =>
      (await getCountFromServer(syncedAfter(kind, teamId, after)).catch(rethrow)).data().count,

    readPage: async (kind, teamId, after, size) => {
      const { docs } = await getDocsFromServer(query(syncedAfter(kind, teamId, after), limit(size))).catch(
        rethrow,
      );
      return toPage(kind, docs);
    },

    watchRecords: (kind, teamId, after, watcher) => {
      const report = (documents: DocumentSnapshot[], fromCache: boolean): void =>
        watcher.next({ ...toPage(kind, documents), isCurrent: !fromCache });
      const error = (cause: unknown): void => watcher.error(toServiceError(cause));
      if (kind === 'teams') {
        const next = (team: DocumentSnapshot): void => report([team], team.metadata.fromCache);
        return onSnapshot(doc(db, 'teams', teamId), WITH_METADATA, { next, error });
      }
      return onSnapshot(syncedAfter(kind, teamId, after), WITH_METADATA, {
        next: (snapshot) => {
          const changes = snapshot.docChanges(WITH_METADATA).filter(({ type }) => type !== 'removed');
          report(
            changes.map((change) => change.doc),
            snapshot.metadata.fromCache,
          );
        },
        error,
      });
    },

    readMembership: async (teamId, userId) => {
      const membership = await readServerCopy(doc(db, 'memberships', `${teamId}_${userId}`));
      return toMemberships([membership.data()])[0] ?? null;
    },

    watchMemberships: (userId, watcher) =>
      watchServer(having('memberships', 'userId', userId), toMemberships, watcher),

    watchMembers: (teamId, watcher) =>
      watchServer(having('memberships', 'teamId', teamId), toMemberships, watcher),

    watchInviteCode: (teamId, watcher) =>
      watchServer(
        having('invites', 'teamId', teamId),
        ([invite]) => (invite ? String(invite.code) : null),
        watcher,
      ),

    saveUser: (user) => setDoc(doc(db, 'users', user.id), user, { merge: true }).catch(rethrow),

    reconnect: async () => {
      await disableNetwork(db);
      await enableNetwork(db);
    },
  };
}
