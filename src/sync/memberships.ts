import type { CloudService } from '../services/cloud';
import type { Unsubscribe } from '../services/platform';
import { awaitsCreation, teamKey } from '../store/ledger';
import type { Store } from '../store/store';
import { canEdit, type Membership } from '../types/account';
import { dropTeam, noteTeam } from './access';
import { withDeadline } from './deadline';
import { TeamPull } from './teamPull';

/** How long after a listener fails all of them are started again. */
const RESTART_MS = 5000;

interface MembershipEvents {
  onChange: () => void;
  onContact: () => void;
}

/** Follows the user's memberships: it keeps each team's role and pull current, and drops the teams they left. */
export class Memberships {
  isKnown = false;
  private isActive = true;
  private readonly pulls = new Map<string, TeamPull>();
  private readonly invites = new Map<string, Unsubscribe>();
  private stopWatching: Unsubscribe | null = null;
  private cancelRestart: Unsubscribe | null = null;
  private turn: Promise<void> = Promise.resolve();

  constructor(
    private readonly store: Store,
    private readonly cloud: CloudService,
    private readonly events: MembershipEvents,
  ) {}

  start(): Unsubscribe {
    this.watch();
    const unsubscribe = this.store.subscribe(() => {
      for (const pull of this.pulls.values()) if (pull.isStale) this.scheduleRestart();
    });
    return () => {
      this.isActive = false;
      unsubscribe();
      this.unwatch();
    };
  }

  restartFailed(): void {
    if (this.cancelRestart) this.watch();
  }

  progressOf(teamId: string): number {
    return this.pulls.get(teamId)?.progress ?? 0;
  }

  /** Takes in what the server said of the user's place in one team. */
  apply(teamId: string, membership: Membership | null): Promise<void> {
    return this.inTurn(() => (membership ? this.join(membership) : this.leave(teamId)));
  }

  /** Changes of membership apply one after another, since dropping a team takes a while. */
  private inTurn(task: () => void | Promise<void>): Promise<void> {
    const done = this.turn.then(() => (this.isActive ? task() : undefined));
    this.turn = done.catch(this.scheduleRestart);
    return done;
  }

  private readonly scheduleRestart = (): void => {
    if (this.isActive) this.cancelRestart ??= this.store.env.clock.after(RESTART_MS, () => this.watch());
  };

  private watch(): void {
    this.unwatch();
    this.stopWatching = this.cloud.watchMemberships(this.store.env.userId, {
      next: (memberships) => void this.inTurn(() => this.reconcile(memberships)).catch(() => undefined),
      error: this.scheduleRestart,
    });
  }

  private unwatch(): void {
    this.cancelRestart?.();
    this.cancelRestart = null;
    this.stopWatching?.();
    for (const teamId of [...this.pulls.keys()]) this.stopTeam(teamId);
  }

  private async reconcile(memberships: readonly Membership[]): Promise<void> {
    const { store, cloud } = this;
    for (const membership of memberships) this.join(membership);
    this.isKnown = true;
    this.events.onChange();
    this.events.onContact();
    for (const team of store.teams) {
      if (awaitsCreation(team) || memberships.some(({ teamId }) => teamId === team.teamId)) continue;
      // The list may be older than a team that was just made, so ask before dropping anything.
      const found = await withDeadline(store.env.clock, cloud.readMembership(team.teamId, store.env.userId));
      if (!found && this.isActive) await this.leave(team.teamId);
    }
  }

  private join({ teamId, role, playerId }: Membership): void {
    const { store, cloud, events } = this;
    noteTeam(store, teamId, { role, playerId });
    if (!this.pulls.has(teamId)) {
      const { onChange: onProgress, onContact } = events;
      const pull = new TeamPull(store, cloud, teamId, {
        onProgress,
        onContact,
        onError: this.scheduleRestart,
      });
      this.pulls.set(teamId, pull);
      void pull.start(!store.get(teamKey(teamId))?.notes.downloaded);
    }
    if (!canEdit(role)) {
      this.stopInvite(teamId);
      noteTeam(store, teamId, { inviteCode: undefined });
    } else if (!this.invites.has(teamId)) {
      const next = (code: string | null): void => noteTeam(store, teamId, { inviteCode: code ?? undefined });
      this.invites.set(teamId, cloud.watchInviteCode(teamId, { next, error: this.scheduleRestart }));
    }
  }

  private leave(teamId: string): Promise<void> {
    this.stopTeam(teamId);
    return dropTeam(this.store, teamId);
  }

  private stopTeam(teamId: string): void {
    this.pulls.get(teamId)?.stop();
    this.pulls.delete(teamId);
    this.stopInvite(teamId);
  }

  private stopInvite(teamId: string): void {
    this.invites.get(teamId)?.();
    this.invites.delete(teamId);
  }
}
