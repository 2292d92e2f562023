import type { CloudService } from '../services/cloud';
import {
  entryOf,
  findVersion,
  isDeletedGame,
  unsentEntries,
  withEntries,
  type LedgerKey,
} from '../store/ledger';
import type { Store } from '../store/store';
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

/** Takes the cloud's copy of each rejected record, and drops one that the cloud never had. */
export async function discardRejected(store: Store, cloud: CloudService): Promise<void> {
  for (const key of keysWithRejections(store)) {
    const unsent = await store.using(key, (ledger) => (ledger ? unsentEntries(ledger) : []));
    for (const entry of unsent.filter(({ record }) => record.unsent?.rejected)) {
      const copy = await withDeadline(store.env.clock, cloud.read(refOf(entry)));
      const record = copy ?? { ...entry.record, deleted: true, unsent: undefined };
      await store.using(key, (ledger) => {
        if (!ledger || !findVersion(ledger, entry)?.unsent?.rejected) return;
        // A game that was deleted here needs its plays again.
        if (isDeletedGame(ledger)) store.cursors.rewind(ledger.teamId);
        store.put(withEntries(ledger, [entryOf(entry.kind, record)]));
      });
    }
  }
}
