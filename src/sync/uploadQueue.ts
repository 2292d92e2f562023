import minBy from 'lodash/minBy';
import { ServiceError } from '../services/errors';
import type { Unsubscribe } from '../services/platform';
import { awaitsCreation, isTeamKey, recordsIn, teamKey, type LedgerKey } from '../store/ledger';
import type { Store } from '../store/store';
import type { Summary } from '../store/summary';
import { canEdit } from '../types/account';
import { sendBatch, type SendContext } from './send';

const RETRY_DELAYS_MS = [5000, 30_000, 120_000];

/** An upload begins once the store has been still for this long, so that a tap or an import paints first. */
const START_DELAY_MS = 100;

const UNREACHABLE_CODES = ['deadline-exceeded', 'unavailable'];

function isSendable(store: Store, key: LedgerKey, { unsent, rejected, localOnly, teamId }: Summary): boolean {
  if (unsent === rejected || localOnly) return false;
  const team = store.get(teamKey(teamId));
  if (!team || !canEdit(team.notes.role)) return false;
  return !awaitsCreation(team) || (key === team.key && !recordsIn(team, 'teams')[0]?.unsent?.rejected);
}

/** Teams and players go first, since the rest names them; then a live game, which someone may be watching. */
function urgency([key, { game }]: [LedgerKey, Summary]): number {
  return isTeamKey(key) ? 0 : game?.status === 'live' ? 1 : 2;
}

/** Uploads whatever the store marks as unsent. The marks are the queue, so it needs no storage of its own. */
export class UploadQueue {
  private isSending = false;
  private failures = 0;
  /** Firestore did not answer, so nothing is tried until the next retry. */
  private isUnreachable = false;
  /** Ledgers that failed for a reason of their own. They wait for the retry, and hold nothing else up. */
  private readonly stalled = new Set<LedgerKey>();
  private cancelStart: Unsubscribe | null = null;
  private cancelRetry: Unsubscribe | null = null;

  constructor(
    private readonly context: SendContext,
    private readonly onChange: () => void,
  ) {}

  /** All the retries have failed. */
  get hasGivenUp(): boolean {
    return this.failures > RETRY_DELAYS_MS.length;
  }

  isHeldUp(key: LedgerKey, teamId: string): boolean {
    return this.isUnreachable || this.stalled.has(key) || this.stalled.has(teamKey(teamId));
  }

  /** There may be new work. It does not cut a wait short. */
  nudge(): void {
    if (this.isSending || this.isUnreachable || !this.context.isActive()) return;
    this.cancelStart?.();
    this.cancelStart = this.context.store.env.clock.after(START_DELAY_MS, () => void this.run());
  }

  /** Tries again now, with all three retries ahead. */
  restart(): void {
    this.failures = 0;
    this.retry();
  }

  /** The server was just heard from, so there is no need to wait for it. */
  noteContact(): void {
    if (this.isUnreachable) this.restart();
  }

  stop(): void {
    this.cancelStart?.();
    this.cancelRetry?.();
  }

  private retry(): void {
    this.cancelRetry?.();
    this.cancelRetry = null;
    this.isUnreachable = false;
    this.stalled.clear();
    this.nudge();
    this.onChange();
  }

  private next(): LedgerKey | undefined {
    const { store, isActive } = this.context;
    if (this.isUnreachable || !isActive()) return undefined;
    const sendable = [...store.summaries].filter(
      ([key, summary]) => isSendable(store, key, summary) && !this.stalled.has(key),
    );
    return minBy(sendable, urgency)?.[0];
  }

  private async run(): Promise<void> {
    this.cancelStart = null;
    this.isSending = true;
    for (let key = this.next(); key; key = this.next()) {
      try {
        await sendBatch(this.context, key);
        if (this.stalled.size === 0) this.failures = 0;
      } catch (error) {
        this.fail(key, error);
      }
    }
    this.isSending = false;
  }

  private fail(key: LedgerKey, error: unknown): void {
    const { store, isActive } = this.context;
    const isUnanswered = error instanceof ServiceError && UNREACHABLE_CODES.includes(error.code);
    // A team is made by a function, which can be down while Firestore is up.
    if (isUnanswered && !awaitsCreation(store.get(key))) this.isUnreachable = true;
    else this.stalled.add(key);
    if (!this.cancelRetry && isActive()) {
      const delay = RETRY_DELAYS_MS[this.failures];
      this.failures += 1;
      if (delay !== undefined) this.cancelRetry = store.env.clock.after(delay, () => this.retry());
    }
    this.onChange();
  }
}
