import type { CloudService } from '../../src/services/cloud';
import { ServiceError } from '../../src/services/errors';
import { compareStamps } from '../../src/utils/stampOrder';
import { canEdit } from '../../src/types/account';
import { KINDS, recordSchemas } from '../../src/types/records';
import type { FakeClock } from './fakeDevice';

const denied = () => new ServiceError('permission-denied', 'Missing or insufficient permissions.');

/** Firestore and its rules in memory. The emulated tests hold the same sync code against the real ones. */
export class FakeServer {
  readonly documents = Object.fromEntries(KINDS.map((kind) => [kind, new Map()]));
  readonly memberships = new Map();
  readonly connections = new Set<FakeConnection>();
  /** Stands for a rule that the client does not know of. */
  refuses: (record) => boolean = () => false;
  version = 0;

  constructor(readonly clock: FakeClock) {}

  seed({ records }, members = { owner: 'owner' }) {
    for (const kind of KINDS)
      for (const record of records[kind]) this.store(kind, record, record.updatedAt * 1000);
    for (const [userId, role] of Object.entries(members)) this.setRole(records.teams[0].id, userId, role);
    return this;
  }

  setRole(teamId, userId, role) {
    const id = `${teamId}_${userId}`;
    if (role) this.memberships.set(id, { id, teamId, userId, role, playerId: null, displayName: userId });
    else this.memberships.delete(id);
    this.announce();
  }

  records(kind) {
    return [...this.documents[kind].values()].map(({ record }) => record);
  }

  /** `requestedAt` becomes `syncedAt`, however much later the commit is. */
  commit(userId, writes, requestedAt) {
    const merged = writes.map(({ ref, fields }) => {
      const present = this.documents[ref.kind].get(ref.id)?.record;
      const { data: record } = recordSchemas[ref.kind].safeParse({ ...present, ...fields });
      const isEditor = canEdit(this.memberships.get(`${ref.teamId}_${userId}`)?.role);
      if (!isEditor || !record || this.refuses(record) || (present && compareStamps(record, present) < 0))
        throw denied();
      return record;
    });
    merged.forEach((record, at) => this.store(writes[at].ref.kind, record, requestedAt * 1000));
    this.announce();
  }

  store(kind, record, syncedAt) {
    this.version += 1;
    this.documents[kind].set(record.id, { record, syncedAt, version: this.version });
  }

  announce() {
    for (const connection of this.connections) connection.deliverSoon();
  }
}

/** One run of the app's link to the server. Like the SDK, it holds writes while offline and sends them in order. */
export class FakeConnection {
  isOnline = true;
  /** Documents read, as Firestore would bill them. */
  reads = 0;
  attempts = 0;
  latency = () => 20;
  losesAnswer = () => false;
  private readonly listeners = new Set<() => void>();
  private readonly outbox = [];
  private isSending = false;
  private isDelivering = false;
  private session = 0;

  constructor(
    private readonly host: FakeServer,
    private readonly userId: string,
  ) {
    host.connections.add(this);
  }

  setOnline(isOnline) {
    this.isOnline = isOnline;
    this.session += 1;
    this.deliverSoon();
    this.sendNext();
  }

  close() {
    this.isOnline = false;
    this.host.connections.delete(this);
  }

  deliverSoon() {
    if (this.isDelivering) return;
    this.isDelivering = true;
    this.host.clock.after(Math.min(this.latency(), 2000), () => {
      this.isDelivering = false;
      if (this.isOnline) for (const deliver of [...this.listeners]) deliver();
    });
  }

  private sendNext() {
    if (this.isSending || !this.isOnline || this.outbox.length === 0) return;
    this.isSending = true;
    const requestedAt = this.host.clock.now();
    this.host.clock.after(this.latency(), () => {
      const { writes, resolve, reject } = this.outbox.shift();
      const isHeard = this.isOnline && !this.losesAnswer();
      try {
        this.host.commit(this.userId, writes, requestedAt);
        if (isHeard) resolve();
      } catch (error) {
        if (isHeard) reject(error);
      }
      this.isSending = false;
      this.sendNext();
    });
  }

  private membership(teamId) {
    return this.host.memberships.get(`${teamId}_${this.userId}`) ?? null;
  }

  private async ask(answer) {
    if (!this.isOnline) throw new ServiceError('unavailable', 'The client is offline.');
    return answer();
  }

  private query(kind, teamId, after) {
    if (!this.membership(teamId)) throw denied();
    const found = [...this.host.documents[kind].values()].filter(
      ({ record, syncedAt }) => record.teamId === teamId && syncedAt > after,
    );
    return found.sort((a, b) => a.syncedAt - b.syncedAt);
  }

  private page(found) {
    this.reads += found.length;
    return { records: found.map(({ record }) => record), newest: found.at(-1)?.syncedAt ?? 0 };
  }

  private listen(deliver) {
    this.listeners.add(deliver);
    this.deliverSoon();
    return () => void this.listeners.delete(deliver);
  }

  readonly server = {
    call: (name, team) =>
      this.ask(() => {
        if (name !== 'createTeam') throw new Error(`The fake server has no ${name}`);
        if (this.host.documents.teams.has(team.id)) return;
        this.host.store(
          'teams',
          { ...team, teamId: team.id, ownerId: this.userId, deleted: false },
          this.host.clock.now() * 1000,
        );
        this.host.setRole(team.id, this.userId, 'owner');
      }),
  };

  readonly cloud: CloudService = {
    write: (writes) =>
      new Promise((resolve, reject) => {
        this.attempts += 1;
        this.outbox.push({ writes, resolve, reject });
        this.sendNext();
      }),
    read: ({ kind, id }) => this.ask(() => this.host.documents[kind].get(id)?.record ?? null),
    count: (kind, teamId, after) => this.ask(() => this.query(kind, teamId, after).length),
    readPage: (kind, teamId, after, size) =>
      this.ask(() => this.page(this.query(kind, teamId, after).slice(0, size))),
    readMembership: (teamId) => this.ask(() => this.membership(teamId)),
    watchRecords: (kind, teamId, after, watcher) => {
      let seen = { version: 0, session: -1 };
      const stop = this.listen(() => {
        if (!this.membership(teamId)) {
          stop();
          return watcher.error(denied());
        }
        const news = this.query(kind, teamId, after).filter(({ version }) => version > seen.version);
        const isNewSession = seen.session !== this.session;
        seen = { version: this.host.version, session: this.session };
        if (news.length > 0 || isNewSession) watcher.next({ ...this.page(news), isCurrent: true });
      });
      return stop;
    },
    watchMemberships: (userId, watcher) => {
      let reported;
      return this.listen(() => {
        const mine = [...this.host.memberships.values()].filter((membership) => membership.userId === userId);
        if (JSON.stringify(mine) !== reported) watcher.next(mine);
        reported = JSON.stringify(mine);
      });
    },
    watchMembers: (teamId, watcher) =>
      this.listen(() =>
        watcher.next([...this.host.memberships.values()].filter((member) => member.teamId === teamId)),
      ),
    watchInviteCode: (_teamId, watcher) => this.listen(() => watcher.next('HUCK42')),
    saveUser: async () => undefined,
    reconnect: async () => undefined,
  };
}
