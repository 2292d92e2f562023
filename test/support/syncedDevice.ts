import { randomUUID } from 'node:crypto';
import { groupsIn } from '../../src/store/ledger';
import type { Store } from '../../src/store/store';
import { Sync } from '../../src/sync/sync';
import { KINDS } from '../../src/types/records';
import { MemoryStorage, type FakeClock } from './fakeDevice';
import { openStore } from './stores';

/** A phone that runs the real store and sync, and can lose its signal or be killed. */
export class SyncedDevice {
  storage = new MemoryStorage();
  isOnline = true;
  isRunning = false;
  store: Store;
  sync: Sync;
  connection;
  private stopSync;
  private onOnline;

  constructor(
    readonly id: string,
    private readonly clock: FakeClock,
    private readonly connect: (userId: string) => unknown,
    private readonly options: { userId?: string; skewMs?: number; newId?: () => string } = {},
  ) {}

  async launch() {
    const { userId = 'owner', skewMs = 0, newId = () => randomUUID() } = this.options;
    const clock = { now: () => this.clock.now() + skewMs, after: this.clock.after };
    this.store = await openStore({ userId, deviceId: this.id, storage: this.storage, clock, newId });
    this.connection = await this.connect(userId);
    await this.connection.setOnline(this.isOnline);
    const watchOnline = (listener) => {
      this.onOnline = listener;
      listener(this.isOnline);
      return () => undefined;
    };
    const { cloud, server } = this.connection;
    this.sync = new Sync(this.store, {
      cloud,
      server,
      connectivity: { watchOnline, watchForeground: () => () => undefined },
    });
    this.stopSync = this.sync.start();
    this.isRunning = true;
    return this;
  }

  /** Whatever has not reached storage by now is gone. */
  kill() {
    if (!this.isRunning) return undefined;
    this.isRunning = false;
    this.storage = new MemoryStorage(new Map(this.storage.values));
    this.stopSync();
    return this.connection.close();
  }

  async relaunch() {
    await this.kill();
    await this.launch();
  }

  async setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    await this.connection.setOnline(isOnline);
    this.onOnline(isOnline);
  }

  get unsent() {
    return [...this.store.summaries.values()].reduce((total, { unsent }) => total + unsent, 0);
  }
}

/** Every record in a store, by "kind/id". */
export async function recordsOn(store: Store) {
  const records = {};
  for (const key of [...store.summaries.keys()]) {
    await store.using(key, (ledger) => {
      for (const kind of KINDS)
        for (const record of groupsIn(ledger, kind).flat()) records[`${kind}/${record.id}`] = record;
    });
  }
  return records;
}
