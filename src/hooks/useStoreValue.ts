import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import { useSession } from '../context/SessionContext';
import type { Store } from '../store/store';
import type { Sync } from '../sync/sync';

/**
 * Reads from the store or from sync, and re-renders when the value's identity changes.
 * A covered screen waits until it is shown again, so a tap in the tracker renders only the tracker.
 */
export function useStoreValue<T>(select: (store: Store, sync: Sync) => T): T {
  const { store, sync } = useSession();
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (notify: () => void) => {
      const notifyIfShown = (): void => (navigation?.isFocused() === false ? undefined : notify());
      const stops = [
        store.subscribe(notifyIfShown),
        sync.subscribe(notifyIfShown),
        navigation?.addListener('focus', notify),
      ];
      return () => stops.forEach((stop) => stop?.());
    },
    [store, sync, navigation],
  );
  return useSyncExternalStore(subscribe, () => select(store, sync));
}
