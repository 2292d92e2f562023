import mean from 'lodash/mean';
import { useEffect, useState } from 'react';
import { useDevice } from '../context/DeviceContext';
import { useSession } from '../context/SessionContext';
import { gameKey } from '../store/ledger';
import { discardBlockedWork } from '../sync/access';
import type { SyncFailure, SyncState } from '../types/views';
import { useStoreValue } from './useStoreValue';

/** How long a device with no teams waits to hear whether the account has any. */
const TEAMS_WAIT_MS = 8000;

export function useGameSyncState(gameId: string): SyncState {
  return useStoreValue((_, sync) => sync.stateOf(gameKey(gameId)));
}

interface GameUpload {
  failure: SyncFailure | null;
  /** The game waits for the user to upload it. */
  isLocalOnly: boolean;
}

export function useGameUpload(gameId: string): GameUpload {
  const key = gameKey(gameId);
  return {
    failure: useStoreValue((_, sync) => sync.failureOf(key)),
    isLocalOnly: useStoreValue(({ summaries }) => summaries.get(key)?.localOnly ?? false),
  };
}

export function useRetrySync(): () => void {
  const { sync } = useSession();
  return () => void sync.retry();
}

export function useDiscardBlockedWork(): () => void {
  const { store } = useSession();
  return () => discardBlockedWork(store);
}

/** Rejects when the server cannot be asked for its copies. */
export function useDiscardRejected(): () => Promise<void> {
  const { sync } = useSession();
  return () => sync.discardRejected();
}

/** How far a first sync has come, from 0 to 1, or null when none is under way. */
export function useFirstSync(): number | null {
  const [hasWaited, setWaited] = useState(false);
  const isUnheard = useStoreValue(
    ({ teams }, sync) => teams.length === 0 && !sync.knowsTeams && sync.isOnline,
  );
  const progress = useStoreValue(({ teams }, sync) => {
    const arriving = teams.filter(({ notes }) => notes.role && !notes.downloaded);
    return arriving.length > 0 ? mean(arriving.map(({ teamId }) => sync.progressOf(teamId))) : null;
  });

  useEffect(() => {
    const timer = isUnheard ? setTimeout(() => setWaited(true), TEAMS_WAIT_MS) : undefined;
    return () => clearTimeout(timer);
  }, [isUnheard]);

  return progress ?? (isUnheard && !hasWaited ? 0 : null);
}

interface SyncStatus {
  isOnline: boolean;
  isSessionExpired: boolean;
  /** Why some of the user's work is not uploading. */
  failure: SyncFailure | null;
  /** Something stored could not be read, and was set aside. */
  hasUnreadable: boolean;
  /** Goes to the sign-in screen. Everything on the device stays. */
  signInAgain: () => void;
}

export function useSyncStatus(): SyncStatus {
  const device = useDevice();
  return {
    isOnline: useStoreValue((_, sync) => sync.isOnline),
    isSessionExpired: useSession().isExpired,
    failure: useStoreValue(
      ({ summaries }, sync) => [...summaries.keys()].map((key) => sync.failureOf(key)).find(Boolean) ?? null,
    ),
    hasUnreadable: useStoreValue(({ unreadable }) => unreadable > 0),
    signInAgain: () => device.update({ lastUser: null }),
  };
}

export function useIsSaveFailing(): boolean {
  return useStoreValue((store) => store.isSaveFailing);
}
