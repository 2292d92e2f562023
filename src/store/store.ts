import type { Stats } from '../engine/counts';
import type { GameSummary } from '../engine/replay';
import { gameStats } from '../engine/stats';
import type { Clock, KeyValueStorage, Unsubscribe } from '../services/platform';
import { canEdit, type Role } from '../types/account';
import { Emitter } from '../utils/emitter';
import { settleCap } from './commands/cap';
import { Cursors } from './cursors';
import { Draft } from './draft';
import { emptyLedger, isTeamKey, teamKey, type Ledger, type LedgerKey } from './ledger';
import { Shelf } from './shelf';
import { isSameSummary, summarize, type Summary } from './summary';
import { Vault } from './vault';
import { replayOf } from './views';

/** How long a ledger that nobody holds stays in memory. */
const TIDY_MS = 3000;

export interface StoreEnv {
  userId: string;
  deviceId: string;
  storage: KeyValueStorage;
  clock: Clock;
  newId: () => string;
}

function statsOf(ledger: Ledger): Stats | null {
  const replay = replayOf(ledger);
  return replay && gameStats(replay);
}

/**
 * One user's records on this device. Changes apply to memory at once and are then written in order.
 * Teams and summaries are always in memory; other ledgers only while they are in use.
 */
export class Store extends Emitter {
  readonly cursors: Cursors;
  readonly summaries = new Map<LedgerKey, Summary>();
  /** Every game, newest first. The array is replaced when one of them changes. */
  games: readonly GameSummary[] = [];
  /** Team ledgers, those of teams that the user has left included. */
  teams: readonly Ledger[] = [];
  /** How many ledgers could not be read and were set aside. */
  unreadable = 0;

  private readonly vault: Vault;
  private readonly shelf: Shelf;
  private readonly ledgers = new Map<LedgerKey, Ledger>();
  private readonly loading = new Map<LedgerKey, Promise<void>>();
  private readonly holds = new Set<{ key: LedgerKey }>();
  private readonly cachedStats = new Map<LedgerKey, Stats | null>();
  private isTidyDue = false;

  private constructor(readonly env: StoreEnv) {
    super();
    this.vault = new Vault(env.storage, env.clock, `user/${env.userId}`);
    this.shelf = new Shelf(this.vault);
    this.cursors = new Cursors(this.vault);
    this.vault.writer.subscribe(() => this.emit());
  }

  static async open(env: StoreEnv): Promise<Store> {
    const store = new Store(env);
    const [stored] = await Promise.all([store.shelf.list(), store.cursors.load()]);
    for (const [key, summary] of stored) {
      if (summary) store.summaries.set(key, summary);
      if (!summary || isTeamKey(key)) await store.read(key);
    }
    store.listTeams();
    store.listGames();
    return store;
  }

  /** Some change is in memory only, because storage refuses it. */
  get isSaveFailing(): boolean {
    return this.vault.writer.isFailing;
  }

  /** The ledger, if it is in memory. */
  get(key: LedgerKey): Ledger | undefined {
    return this.ledgers.get(key);
  }

  roleIn(teamId: string): Role | undefined {
    return this.get(teamKey(teamId))?.notes.role;
  }

  /** Brings a stored ledger into memory. It stays there only while it is held. */
  async load(key: LedgerKey): Promise<void> {
    if (this.ledgers.has(key) || !this.summaries.has(key)) return;
    const reading = this.loading.get(key) ?? this.read(key).finally(() => this.loading.delete(key));
    this.loading.set(key, reading);
    await reading;
  }

  hold(key: LedgerKey): Unsubscribe {
    const hold = { key };
    this.holds.add(hold);
    return () => {
      this.holds.delete(hold);
      this.scheduleTidy();
    };
  }

  /** Runs `task` with the ledger in memory. It is undefined when the device has no such ledger. */
  async using<T>(key: LedgerKey, task: (ledger: Ledger | undefined) => T): Promise<T> {
    const release = this.hold(key);
    try {
      await this.load(key);
      return task(this.get(key));
    } finally {
      release();
    }
  }

  /** Makes a change by the user to a ledger in memory. With `teamId` it starts a ledger that does not exist. */
  edit<T>(key: LedgerKey, change: (draft: Draft) => T, teamId?: string): T {
    const ledger = teamId && !this.summaries.has(key) ? emptyLedger(key, teamId) : this.get(key);
    if (!ledger) throw new Error(`${key} is not open`);
    const { deviceId, clock, newId } = this.env;
    const draft = new Draft(ledger, { deviceId, newId, now: clock.now() });
    const result = change(draft);
    settleCap(draft, ledger);
    const role = draft.ledger.notes.role ?? this.roleIn(ledger.teamId);
    if (!canEdit(role)) throw new Error('Only an owner or an editor can change a team’s records');
    if (draft.ledger !== ledger) this.put(draft.ledger);
    return result;
  }

  /** Replaces a ledger that is in memory, or adds a new one. */
  put(ledger: Ledger): void {
    const { key } = ledger;
    if (ledger === this.get(key)) return;
    const earlier = this.summaries.get(key);
    const summary = summarize(ledger, earlier);
    this.ledgers.set(key, ledger);
    this.summaries.set(key, summary);
    this.shelf.write(ledger);
    if (isTeamKey(key)) this.listTeams();
    if (summary.game !== (earlier?.game ?? null)) this.listGames();
    this.scheduleTidy();
    this.emit();
  }

  /** Takes a ledger off this device. The cloud is not told. */
  forget(key: LedgerKey): void {
    this.shelf.remove(key);
    this.unlist(key);
  }

  /** A game's stats: undefined until `loadStats` or `load` has brought them, null if it has none. */
  stats(key: LedgerKey): Stats | null | undefined {
    const ledger = this.get(key);
    if (ledger) this.cachedStats.set(key, statsOf(ledger));
    return this.summaries.has(key) ? this.cachedStats.get(key) : null;
  }

  async loadStats(keys: readonly LedgerKey[]): Promise<void> {
    const missing = keys.filter((key) => this.stats(key) === undefined);
    if (missing.length === 0) return;
    // Held, so that a game that changes meanwhile stays in memory and overrides what is read.
    const releases = missing.map((key) => this.hold(key));
    try {
      const stored = await this.shelf.readStats(missing);
      for (const [at, key] of missing.entries()) {
        this.cachedStats.set(key, stored[at] ?? (await this.using(key, () => this.stats(key) ?? null)));
      }
    } finally {
      for (const release of releases) release();
    }
    this.emit();
  }

  /** Settles once storage has taken or refused every change. */
  saved(): Promise<void> {
    return this.vault.writer.flush();
  }

  /** Writes the summaries that are due, and waits for storage. */
  async flush(): Promise<void> {
    for (const ledger of this.ledgers.values()) this.settle(ledger);
    await this.saved();
  }

  /** Removes everything that the device holds for this user. */
  async erase(): Promise<void> {
    this.ledgers.clear();
    await this.vault.erase();
  }

  private async read(key: LedgerKey): Promise<void> {
    const ledger = await this.shelf.read(key, () => {
      this.unreadable += 1;
      this.cursors.rewind();
    });
    if (!ledger) return this.unlist(key);
    this.ledgers.set(key, ledger);
    // The ledger is the truth. Its summary is rewritten if a kill left none, or if it says anything else.
    const summary = summarize(ledger);
    if (!isSameSummary(summary, this.summaries.get(key))) {
      this.summaries.set(key, summary);
      this.shelf.writeSummary(key, summary, statsOf(ledger));
      this.listGames();
    }
    this.scheduleTidy();
    this.emit();
  }

  private unlist(key: LedgerKey): void {
    this.ledgers.delete(key);
    this.summaries.delete(key);
    this.cachedStats.delete(key);
    this.listTeams();
    this.listGames();
    this.emit();
  }

  private listTeams(): void {
    this.teams = [...this.ledgers.values()].filter(({ key }) => isTeamKey(key));
  }

  private listGames(): void {
    const games = [...this.summaries.values()].flatMap(({ game }) => game ?? []);
    this.games = games.sort(
      ({ game: a }, { game: b }) => b.startedAt - a.startedAt || (a.id < b.id ? -1 : 1),
    );
  }

  private settle(ledger: Ledger): void {
    const summary = this.summaries.get(ledger.key);
    if (summary && this.shelf.isTouched(ledger.key))
      this.shelf.writeSummary(ledger.key, summary, statsOf(ledger));
  }

  private scheduleTidy(): void {
    if (!this.isTidyDue) this.env.clock.after(TIDY_MS, () => this.tidy());
    this.isTidyDue = true;
  }

  private tidy(): void {
    this.isTidyDue = false;
    const held = new Set([...this.holds].map(({ key }) => key));
    for (const ledger of this.ledgers.values()) {
      if (held.has(ledger.key)) this.readyForEdit(ledger);
      else this.letGo(ledger);
    }
  }

  private readyForEdit(ledger: Ledger): void {
    if (replayOf(ledger) && canEdit(this.roleIn(ledger.teamId))) this.shelf.prepare(ledger);
  }

  /** A ledger leaves memory only once storage has all of it. */
  private letGo(ledger: Ledger): void {
    const { key } = ledger;
    this.settle(ledger);
    this.shelf.release(key);
    if (isTeamKey(key)) return;
    if (this.cachedStats.has(key)) this.cachedStats.set(key, statsOf(ledger));
    if (this.shelf.isWritten(key)) this.ledgers.delete(key);
    else this.scheduleTidy();
  }
}
