import type { CloudService } from '../services/cloud';
import type { Connectivity, Unsubscribe } from '../services/platform';
import type { ServerService } from '../services/server';
import type { LedgerKey } from '../store/ledger';
import type { Store } from '../store/store';
import type { SyncFailure, SyncState } from '../types/views';
import { Emitter } from '../utils/emitter';
import { isBlocked } from './access';
import { Memberships } from './memberships';
import { discardRejected, offerRejectedAgain } from './rejections';
import { UploadQueue } from './uploadQueue';

interface SyncServices {
  cloud: CloudService;
  server: ServerService;
  connectivity: Connectivity;
}

/** Keeps a store and the cloud in step while the user's session is valid, and tells how that is going. */
export class Sync extends Emitter {
  isOnline = true;
  private running: { queue: UploadQueue; memberships: Memberships } | null = null;

  constructor(
    private readonly store: Store,
    private readonly services: SyncServices,
  ) {
    super();
  }

  start(): Unsubscribe {
    const { store } = this;
    const { cloud, server, connectivity } = this.services;
    const onChange = (): void => this.emit();
    const memberships = new Memberships(store, cloud, {
      onChange,
      onContact: () => queue.noteContact(),
    });
    const queue: UploadQueue = new UploadQueue(
      {
        store,
        cloud,
        server,
        isActive: () => this.running?.queue === queue,
        onMembership: (teamId, membership) => memberships.apply(teamId, membership),
      },
      onChange,
    );
    this.running = { queue, memberships };

    const wake = (): void => {
      cloud.reconnect().catch(() => undefined);
      memberships.restartFailed();
      queue.restart();
    };
    const subscriptions = [
      store.subscribe(() => queue.nudge()),
      connectivity.watchForeground((isForeground) => isForeground && wake()),
      this.watchOnline(wake),
      memberships.start(),
    ];
    queue.restart();

    return () => {
      if (this.running?.queue === queue) this.running = null;
      queue.stop();
      for (const unsubscribe of subscriptions) unsubscribe();
      this.emit();
    };
  }

  /** Keeps `isOnline` current without syncing, as it must be while the session is lost. */
  watchOnline(onReconnect?: () => void): Unsubscribe {
    return this.services.connectivity.watchOnline((isOnline) => {
      if (isOnline === this.isOnline) return;
      this.isOnline = isOnline;
      if (isOnline) onReconnect?.();
      this.emit();
    });
  }

  /** The server has said which teams the user is in. */
  get knowsTeams(): boolean {
    return this.running?.memberships.isKnown ?? false;
  }

  /** How much of a team's first sync is done, from 0 to 1. */
  progressOf(teamId: string): number {
    return this.running?.memberships.progressOf(teamId) ?? 0;
  }

  failureOf(key: LedgerKey): SyncFailure | null {
    const summary = this.store.summaries.get(key);
    if (summary && isBlocked(this.store, summary)) return 'notEditor';
    if (!summary || summary.unsent === 0 || summary.localOnly) return null;
    if (summary.rejected > 0) return 'rejected';
    const queue = this.running?.queue;
    return queue?.hasGivenUp && queue.isHeldUp(key, summary.teamId) ? 'unreachable' : null;
  }

  /** "Synced" means that the server has acknowledged every record. */
  stateOf(key: LedgerKey): SyncState {
    const summary = this.store.summaries.get(key);
    if (summary?.unsent === 0) return 'synced';
    if (this.failureOf(key)) return 'failed';
    if (!summary || summary.localOnly || !this.isOnline || !this.running) return 'local';
    return this.running.queue.isHeldUp(key, summary.teamId) ? 'local' : 'uploading';
  }

  /** Starts the queue over, whatever it was waiting for. */
  restart(): void {
    this.running?.queue.restart();
  }

  /** A retry by hand also offers again what the server rejected. */
  async retry(): Promise<void> {
    await offerRejectedAgain(this.store);
    this.services.cloud.reconnect().catch(() => undefined);
    this.restart();
  }

  discardRejected(): Promise<void> {
    return discardRejected(this.store, this.services.cloud);
  }
}
