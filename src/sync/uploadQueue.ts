import minBy from 'lodash/minBy';
import type { Unsubscribe } from '../services/platform';
import { awaitsCreation, isTeamKey, recordsIn, teamKey, type LedgerKey } from '../store/ledger';
import type { Store } from '../store/store';
import type { Summary } from '../store/summary';
import { canEdit } from '../types/account';
import { sendBatch, type SendContext } from './send';

const RETRY_DELAYS_MS = [5000, 30_000, 120_000];

/** Lets a tap paint before the upload's work begins. */
const START_DELAY_MS = 80;

export type QueueState = 'idle' | 'sending' | 'waiting' | 'failed';

function isSendable(store: Store, key: LedgerKey, { unsent, rejected, localOnly, teamId }: Summary): boolean {
  if (unsent === rejected || localOnly) return false;
  const team = store.get(teamKey(teamId));
  if (!team || !canEdit(team.notes.role)) return false;
  return !awaitsCreation(team) || (key === team.key && !recordsIn(team, 'teams')[0]?.unsent?.rejected);
}

/** Teams and players go first, since the rest names them; then a live game, which someone may be watching. */
function nextLedger(store: Store): LedgerKey | undefined {
  const sendable = [...store.summaries].filter(([key, summary]) => isSendable(store, key, summary));
  return minBy(sendable, ([key, { game }]) => (isTeamKey(key) ? 0 : game?.status === 'live' ? 1 : 2))?.[0];
}

/** Uploads whatever the store marks as unsent. The marks are the queue, so it needs no storage of its own. */
export class UploadQueue {
  state: QueueState = 'idle';
  private failures = 0;
  private cancelTimer: Unsubscribe | null = null;

  constructor(
    private readonly context: SendContext,
    private readonly onChange: () => void,
  ) {}

  /** No attempt has failed since the last one that got through. */
  get isMoving(): boolean {
    return this.failures === 0;
  }

  /** There may be new work. It does not cut a wait short. */
  nudge(): void {
    if (this.state === 'idle' && !this.cancelTimer) this.runAfter(START_DELAY_MS);
  }

  /** Tries again now, with all three retries ahead. */
  restart(): void {
    this.failures = 0;
    if (this.state !== 'sending') this.runAfter(0);
  }

  stop(): void {
    this.cancelTimer?.();
  }

  private runAfter(ms: number): void {
    this.cancelTimer?.();
    if (this.context.isActive())
      this.cancelTimer = this.context.store.env.clock.after(ms, () => void this.run());
  }

  private enter(state: QueueState): void {
    if (state === this.state) return;
    this.state = state;
    this.onChange();
  }

  private async run(): Promise<void> {
    const { store, isActive } = this.context;
    this.cancelTimer = null;
    try {
      for (let key = nextLedger(store); key && isActive(); key = nextLedger(store)) {
        this.enter('sending');
        await sendBatch(this.context, key);
        this.failures = 0;
      }
      this.enter('idle');
    } catch {
      const delay = RETRY_DELAYS_MS[this.failures];
      this.failures += 1;
      this.enter(delay === undefined ? 'failed' : 'waiting');
      if (delay !== undefined) this.runAfter(delay);
    }
  }
}
