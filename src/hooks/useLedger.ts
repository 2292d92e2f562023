import { useEffect, useState } from 'react';
import { useSession } from '../context/SessionContext';
import type { Ledger, LedgerKey } from '../store/ledger';
import type { Loadable } from '../types/views';
import { useStoreValue } from './useStoreValue';

/** Keeps a ledger in memory while the component is mounted. `view` must give one result per ledger. */
export function useLedger<T>(key: LedgerKey, view: (ledger: Ledger) => T | null): Loadable<T> {
  const { store } = useSession();
  const [hasFailed, setFailed] = useState(false);
  const exists = useStoreValue(({ summaries }) => summaries.has(key));
  const value = useStoreValue((current) => {
    const ledger = current.get(key);
    return ledger && view(ledger);
  });

  useEffect(() => store.hold(key), [store, key]);
  useEffect(() => {
    if (exists && !hasFailed) store.load(key).catch(() => setFailed(true));
  }, [store, key, exists, hasFailed]);

  if (!exists || value === null) return { state: 'missing' };
  if (value !== undefined) return { state: 'ready', value };
  return hasFailed ? { state: 'failed', retry: () => setFailed(false) } : { state: 'loading' };
}
