import groupBy from 'lodash/groupBy';
import {
  emptyLedger,
  isDeletedGame,
  ledgerKeyOf,
  withNotes,
  type Entry,
  type LedgerKey,
} from '../store/ledger';
import type { Store } from '../store/store';
import { mergeEntries } from './merge';
import { rescueUnsentGame } from './rescue';

/** Merges one team's records from the cloud into the store, for as long as `isWanted` holds. */
export async function receive(
  store: Store,
  teamId: string,
  entries: readonly Entry[],
  isWanted: () => boolean,
): Promise<void> {
  const { deviceId, clock } = store.env;
  for (const [name, ofLedger] of Object.entries(groupBy(entries, ledgerKeyOf))) {
    const key = name as LedgerKey;
    await store.using(key, (ledger = emptyLedger(key, teamId)) => {
      // A game's id is chosen by a device, so another team's game could bear the same one.
      if (!isWanted() || ledger.teamId !== teamId) return;
      const merged = mergeEntries(ledger, ofLedger, { deviceId, now: clock.now() });
      if (isDeletedGame(merged)) rescueUnsentGame(store, ledger);
      store.put(merged.notes.localOnly ? withNotes(merged, { localOnly: false }) : merged);
    });
  }
}
