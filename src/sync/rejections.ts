import type { CloudService } from '../services/cloud';
import {
  entryOf,
  findVersion,
  isDeletedGame,
  unsentEntries,
  withEntries,
  withNotes,
  withoutEntry,
  type Entry,
  type LedgerKey,
} from '../store/ledger';
import type { Store } from '../store/store';
import { dropTeam } from './access';
import { withDeadline } from './deadline';
import { clearRejections, refOf } from './merge';

function keysWithRejections({ summaries }: Store): LedgerKey[] {
  return [...summaries].filter(([, { rejected }]) => rejected > 0).map(([key]) => key);
}

export async function offerRejectedAgain(store: Store): Promise<void> {
  for (const key of keysWithRejections(store)) {
    await store.using(key, (ledger) => ledger && store.put(clearRejections(ledger)));
  }
}

async function takeCloudCopy(store: Store, cloud: CloudService, key: LedgerKey, entry: Entry): Promise<void> {
  const copy = await withDeadline(store.env.clock, cloud.read(refOf(entry)));
  await store.using(key, (ledger) => {
    if (!ledger || !findVersion(ledger, entry)?.unsent?.rejected) return;
    // A game that was deleted here needs its plays again.
    if (isDeletedGame(ledger)) store.cursors.rewind(ledger.teamId);
    store.put(copy ? withEntries(ledger, [entryOf(entry.kind, copy)]) : withoutEntry(ledger, entry));
  });
}

/**
 * Gives each rejected change up for what the cloud has. A whole game or team is more than a change:
 * the game becomes local-only, and the team's records become work that is blocked.
 */
export async function discardRejected(store: Store, cloud: CloudService): Promise<void> {
  for (const key of keysWithRejections(store)) {
    const unsent = await store.using(key, (ledger) => (ledger ? unsentEntries(ledger) : []));
    const rejected = unsent.filter(({ record }) => record.unsent?.rejected);
    const created = rejected.filter(({ record }) => record.unsent?.createdAs !== undefined);
    const team = created.find(({ kind }) => kind === 'teams');
    if (team) await dropTeam(store, team.record.id);
    else if (created.some(({ kind }) => kind === 'games')) {
      await store.using(
        key,
        (game) => game && store.put(withNotes(clearRejections(game), { localOnly: true })),
      );
    } else for (const entry of rejected) await takeCloudCopy(store, cloud, key, entry);
  }
}
