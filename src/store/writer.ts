import type { Clock, KeyValueStorage, Unsubscribe } from '../services/platform';
import { Emitter } from '../utils/emitter';

const RETRY_MS = 2000;

/** The lane of a write that vouches for every earlier one, as a cursor does for its records. */
export const AFTER_ALL = '*';

interface Write {
  /** Writes of one lane land strictly in order. */
  lane: string;
  key: string;
  /** Called when the write's turn comes. Null removes the key. */
  value: (() => string) | null;
}

/**
 * Writes to storage one at a time, in order. A failed write is retried and holds up only its own lane,
 * so that on a full device a deletion can still make room.
 */
export class Writer extends Emitter {
  isFailing = false;
  private readonly queue: Write[] = [];
  private inFlight: Write | null = null;
  private draining: Promise<void> | null = null;
  private cancelRetry: Unsubscribe | null = null;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly clock: Clock,
  ) {
    super();
  }

  add(write: Write): void {
    const last = this.queue.at(-1);
    if (last?.key === write.key && last !== this.inFlight) this.queue.pop();
    this.queue.push(write);
    void this.flush();
  }

  isPending(lane: string): boolean {
    return this.queue.some((write) => write.lane === lane);
  }

  /** Settles once every write has landed or failed. */
  flush(): Promise<void> {
    this.draining ??= Promise.resolve().then(() => this.drain());
    return this.draining;
  }

  /** Gives up whatever has not landed. */
  async abandon(): Promise<void> {
    await this.flush();
    this.queue.length = 0;
    this.cancelRetry?.();
  }

  private async drain(): Promise<void> {
    this.cancelRetry?.();
    const blocked = new Set<string>();
    const mayGo = ({ lane }: Write): boolean =>
      lane === AFTER_ALL ? blocked.size === 0 : !blocked.has(lane);
    for (let write = this.queue.find(mayGo); write; write = this.queue.find(mayGo)) {
      this.inFlight = write;
      try {
        await (write.value
          ? this.storage.setItem(write.key, write.value())
          : this.storage.removeItem(write.key));
        this.queue.splice(this.queue.indexOf(write), 1);
      } catch {
        blocked.add(write.lane);
      }
    }
    this.inFlight = null;
    this.draining = null;
    const isFailing = blocked.size > 0;
    this.cancelRetry = isFailing ? this.clock.after(RETRY_MS, () => void this.flush()) : null;
    if (isFailing === this.isFailing) return;
    this.isFailing = isFailing;
    this.emit();
  }
}
