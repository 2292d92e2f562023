import sum from 'lodash/sum';
import type { CloudService, CloudSnapshot } from '../services/cloud';
import type { Unsubscribe } from '../services/platform';
import type { Cursor, TeamCursors } from '../store/cursors';
import { entryOf, type Entry } from '../store/ledger';
import type { Store } from '../store/store';
import { KINDS, type Kind } from '../types/records';
import { noteTeam } from './access';
import { advanceCursor, closeOverlap, START } from './cursor';
import { receive } from './receive';

const PAGE_SIZE = 1000;

/** The kinds that grow with a team's history. */
const BULK_KINDS: readonly Kind[] = ['marks', 'points', 'actions'];

interface PullEvents {
  onProgress: () => void;
  /** The server was just heard from. */
  onContact: () => void;
  /** The pull has ended and must be started anew. */
  onError: () => void;
}

/** Keeps one team's records on the device up to date with the cloud. */
export class TeamPull {
  /** How much of a first sync is done, from 0 to 1. */
  progress = 0;
  private isActive = true;
  private readonly generation: number;
  private readonly listeners: Unsubscribe[] = [];
  private readonly cursors: TeamCursors;
  private readonly behind = new Set(KINDS);
  private inbox: Entry[] = [];
  private hasNews = false;
  private isSaving = false;

  constructor(
    private readonly store: Store,
    private readonly cloud: CloudService,
    private readonly teamId: string,
    private readonly events: PullEvents,
  ) {
    this.cursors = { ...store.cursors.of(teamId) };
    this.generation = store.cursors.generation;
  }

  /** The device lost records after this pull began, so its cursors promise too much. */
  get isStale(): boolean {
    return this.generation !== this.store.cursors.generation;
  }

  async start(isFirstSync: boolean): Promise<void> {
    try {
      if (isFirstSync) await this.download();
      if (this.isActive) this.listeners.push(...KINDS.map((kind) => this.listen(kind)));
    } catch {
      this.fail();
    }
  }

  stop(): void {
    this.isActive = false;
    for (const unsubscribe of this.listeners.splice(0)) unsubscribe();
  }

  private readonly isWanted = (): boolean => this.isActive && !this.isStale;

  private fail(): void {
    if (!this.isActive) return;
    this.stop();
    this.events.onError();
  }

  private cursor(kind: Kind): Cursor {
    return this.cursors[kind] ?? START;
  }

  /** Reads the history in pages, so that it shows progress and an interruption loses one page at most. */
  private async download(): Promise<void> {
    const { cloud, teamId, store } = this;
    const counts = BULK_KINDS.map((kind) => cloud.count(kind, teamId, this.cursor(kind).completeTo));
    const sizes = await Promise.all(counts);
    for (const kind of BULK_KINDS.filter((_, at) => (sizes[at] ?? 0) > PAGE_SIZE)) {
      let after = this.cursor(kind).completeTo;
      while (this.isWanted()) {
        const { records, newest } = await cloud.readPage(kind, teamId, after, PAGE_SIZE);
        this.cursors[kind] = advanceCursor(this.cursor(kind), newest, store.env.clock.now());
        await this.save(records.map((record) => entryOf(kind, record)));
        this.progress = Math.min(1, this.progress + records.length / sum(sizes));
        this.events.onProgress();
        // A batch's records share one time, so the next page begins with the last of this one.
        if (records.length < PAGE_SIZE || newest - 1 <= after) break;
        after = newest - 1;
      }
    }
  }

  private listen(kind: Kind): Unsubscribe {
    let newestSeen = 0;
    const next = ({ records, newest, isCurrent }: CloudSnapshot): void => {
      for (const record of records) this.inbox.push(entryOf(kind, record));
      newestSeen = Math.max(newestSeen, newest);
      if (!isCurrent) return;
      const now = this.store.env.clock.now();
      this.cursors[kind] = advanceCursor(closeOverlap(this.cursor(kind), now), newestSeen, now);
      this.behind.delete(kind);
      this.events.onContact();
      // Waiting for every kind keeps a game from showing without its plays.
      if (this.behind.size === 0) this.emptyInbox().catch(() => this.fail());
    };
    const watcher = { next, error: () => this.fail() };
    return this.cloud.watchRecords(kind, this.teamId, this.cursor(kind).completeTo, watcher);
  }

  private async emptyInbox(): Promise<void> {
    this.hasNews = true;
    if (this.isSaving) return;
    this.isSaving = true;
    while (this.hasNews) {
      const entries = this.inbox;
      this.inbox = [];
      this.hasNews = false;
      await this.save(entries);
    }
    this.isSaving = false;
    if (this.isWanted()) noteTeam(this.store, this.teamId, { downloaded: true });
  }

  /** Saves records, then the cursors as they stood when the records were taken. */
  private async save(entries: readonly Entry[]): Promise<void> {
    const { store, teamId } = this;
    const cursors = { ...this.cursors };
    await receive(store, teamId, entries, this.isWanted);
    const hasMoved = KINDS.some((kind) => cursors[kind] !== store.cursors.of(teamId)[kind]);
    if (hasMoved && this.isWanted()) store.cursors.advance(teamId, cursors);
  }
}
