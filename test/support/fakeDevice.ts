import type { Clock, KeyValueStorage } from '../../src/services/platform';

export class MemoryStorage implements KeyValueStorage {
  /** Runs ahead of each write. It may throw to refuse it. */
  beforeWrite: (key: string, value: string | null) => void = () => undefined;

  constructor(readonly values = new Map<string, string>()) {}

  getAllKeys = async () => [...this.values.keys()];
  getItem = async (key) => this.values.get(key) ?? null;
  multiGet = async (keys) => keys.map((key) => [key, this.values.get(key) ?? null]);

  setItem = async (key, value) => {
    this.beforeWrite(key, value);
    this.values.set(key, value);
  };

  removeItem = async (key) => {
    this.beforeWrite(key, null);
    this.values.delete(key);
  };
}

/** Lets every promise that can settle do so. */
export const settle = () => new Promise((resolve) => setImmediate(resolve));

export class FakeClock implements Clock {
  private readonly timers = new Set<{ at: number; task: () => void }>();

  constructor(public time = new Date(2026, 5, 14, 10).getTime()) {}

  now = () => this.time;

  after = (ms, task) => {
    const timer = { at: this.time + ms, task };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  };

  async advance(ms: number) {
    const end = this.time + ms;
    for (;;) {
      await settle();
      let next;
      for (const timer of this.timers) if (timer.at <= end && (!next || timer.at < next.at)) next = timer;
      if (!next) break;
      this.timers.delete(next);
      this.time = Math.max(this.time, next.at);
      next.task();
    }
    this.time = end;
  }
}
