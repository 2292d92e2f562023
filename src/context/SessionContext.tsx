import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { createContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import type { Store } from '../store/store';
import type { Sync } from '../sync/sync';
import type { User } from '../types/account';
import { Account } from './account';
import { useDeviceValue } from './DeviceContext';
import { useRequired } from './required';
import { useServices } from './ServicesContext';

interface UserSession {
  user: User;
  account: Account;
  store: Store;
  sync: Sync;
  /** The sign-in service no longer knows the user. The app works on, and syncs once they sign in again. */
  isExpired: boolean;
}

/** Null while nobody is signed in. */
export const SessionContext = createContext<UserSession | null>(null);

export function useSession(): UserSession {
  return useRequired(SessionContext);
}

/** The queries that hold the stores. Every other one may hold something of the user who ran it. */
const LASTING_QUERIES: readonly unknown[] = ['device', 'account'];

/** Keeps what one account asked or typed, its password included, from reaching the next. */
function useFreshCaches(userId: string | undefined): void {
  const client = useQueryClient();
  useEffect(() => {
    if (!userId) return undefined;
    client.getMutationCache().clear();
    return () =>
      client.removeQueries({ predicate: ({ queryKey }) => !LASTING_QUERIES.includes(queryKey[0]) });
  }, [client, userId]);
}

/** Opens the last user's records without waiting for the network, and syncs once the service confirms the user. */
export function SessionProvider({ children }: { children: ReactNode }): ReactElement | null {
  const services = useServices();
  const user = useDeviceValue('lastUser');
  const deviceId = useDeviceValue('deviceId');
  const [userAtLaunch] = useState(user);
  const [confirmedId, setConfirmedId] = useState<string | null>();

  // A store outlives a sign-out, so writes that storage still refuses are not dropped with it.
  const { data: account } = useQuery({
    queryKey: ['account', user?.id],
    queryFn: user ? () => Account.open(services, user.id, deviceId) : skipToken,
    staleTime: Infinity,
    gcTime: Infinity,
    throwOnError: true,
  });

  useFreshCaches(user?.id);

  useEffect(() => services.auth.watchUser((known) => setConfirmedId(known?.id ?? null)), [services]);

  useEffect(() => {
    if (!user || confirmedId !== user.id) return account?.sync.watchOnline();
    // Each sign-in replaces the object.
    if (user !== userAtLaunch) account?.saveProfile(user);
    return account?.connect();
  }, [account, user, userAtLaunch, confirmedId]);

  useEffect(
    () =>
      services.connectivity.watchForeground((isForeground) => isForeground || void account?.store.flush()),
    [services, account],
  );

  if (user && !account) return null;
  const isExpired = confirmedId !== undefined && confirmedId !== user?.id;
  const session =
    user && account ? { user, account, store: account.store, sync: account.sync, isExpired } : null;
  // The key gives each account screens, history, sheets and toasts of its own.
  return (
    <SessionContext key={user?.id} value={session}>
      {children}
    </SessionContext>
  );
}
