import { skipToken, useQuery } from '@tanstack/react-query';
import { createContext, useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Store } from '../store/store';
import { Sync } from '../sync/sync';
import type { User } from '../types/account';
import { useDeviceValue } from './DeviceContext';
import { useRequired } from './required';
import { useServices } from './ServicesContext';

export interface UserSession {
  user: User;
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

/** Opens the last user's records without waiting for the network, and syncs once the service confirms the user. */
export function SessionProvider({ children }: { children: ReactNode }): ReactElement | null {
  const services = useServices();
  const user = useDeviceValue('lastUser');
  const deviceId = useDeviceValue('deviceId');
  const [confirmedId, setConfirmedId] = useState<string | null>();

  // A store outlives a sign-out, so writes that storage still refuses are not dropped with it.
  const { data: opened } = useQuery({
    queryKey: ['store', user?.id],
    queryFn: user
      ? async () => {
          const { storage, clock, newId } = services;
          const store = await Store.open({ userId: user.id, deviceId, storage, clock, newId });
          return { store, sync: new Sync(store, services) };
        }
      : skipToken,
    staleTime: Infinity,
    gcTime: Infinity,
    throwOnError: true,
  });

  useEffect(() => services.auth.watchUser((known) => setConfirmedId(known?.id ?? null)), [services]);

  useEffect(() => {
    if (!opened || !user || confirmedId !== user.id) return undefined;
    // The profile is written at every launch, so one that fails now is made up for.
    services.cloud.saveUser(user).catch(() => undefined);
    return opened.sync.start();
  }, [services, opened, user, confirmedId]);

  useEffect(
    () => services.connectivity.watchForeground((isForeground) => isForeground || void opened?.store.flush()),
    [services, opened],
  );

  const isExpired = confirmedId !== undefined && confirmedId !== user?.id;
  const session = useMemo(
    () => (user && opened ? { user, ...opened, isExpired } : null),
    [user, opened, isExpired],
  );
  return user && !session ? null : <SessionContext value={session}>{children}</SessionContext>;
}
