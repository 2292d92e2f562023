import {
  emptyLedger,
  isTeamKey,
  teamKey,
  unsentEntries,
  withEntries,
  withNotes,
  type Notes,
} from '../store/ledger';
import type { Store } from '../store/store';
import type { Summary } from '../store/summary';
import { canEdit } from '../types/account';

export function noteTeam(store: Store, teamId: string, notes: Notes): void {
  const key = teamKey(teamId);
  store.put(withNotes(store.get(key) ?? emptyLedger(key, teamId), notes));
}

/**
 * Takes a team that the user has left off the device, all but their own unsent work.
 * The team's ledger goes last, so a drop that is cut short is finished at the next launch.
 */
export async function dropTeam(store: Store, teamId: string): Promise<void> {
  store.cursors.forget(teamId);
  noteTeam(store, teamId, {
    role: undefined,
    playerId: undefined,
    inviteCode: undefined,
    downloaded: undefined,
  });
  const keys = [...store.summaries].filter(([, summary]) => summary.teamId === teamId).map(([key]) => key);
  let isWorkKept = false;
  for (const key of [...keys.filter((key) => !isTeamKey(key)), teamKey(teamId)]) {
    if (store.summaries.get(key)?.unsent === 0 && !(isTeamKey(key) && isWorkKept)) {
      store.forget(key);
      continue;
    }
    isWorkKept = true;
    await store.using(key, (ledger) => {
      if (ledger)
        store.put(withEntries({ ...emptyLedger(key, teamId), notes: ledger.notes }, unsentEntries(ledger)));
    });
  }
}

/** Unsent work for a team that the user can no longer edit. A local-only game counts once it cannot be opened either. */
export function isBlocked(store: Store, { teamId, unsent, localOnly }: Summary): boolean {
  // The role was stored with the team, and is unknown until the server repeats it.
  if (store.unreadable > 0 && !store.get(teamKey(teamId))) return false;
  const role = store.roleIn(teamId);
  return unsent > 0 && (localOnly ? !role : !canEdit(role));
}

/** A viewer gets the cloud's copy back. */
export function discardBlockedWork(store: Store): void {
  const blocked = [...store.summaries].filter(([, summary]) => isBlocked(store, summary));
  for (const [key, { teamId }] of blocked) {
    const { role, playerId } = store.get(teamKey(teamId))?.notes ?? {};
    if (role) store.cursors.rewind(teamId);
    store.forget(key);
    if (role) noteTeam(store, teamId, { role, playerId });
  }
}
