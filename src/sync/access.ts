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

/**
 * Gives up the uploads that wait on teams which the user can no longer edit. A viewer gets the cloud's copy back.
 * A game that was never queued for upload stays.
 */
export function discardBlockedWork(store: Store): void {
  for (const [key, { teamId, unsent, localOnly }] of [...store.summaries]) {
    const { role, playerId } = store.get(teamKey(teamId))?.notes ?? {};
    if (unsent === 0 || localOnly || canEdit(role)) continue;
    if (role) store.cursors.rewind(teamId);
    store.forget(key);
    if (role) noteTeam(store, teamId, { role, playerId });
  }
}
