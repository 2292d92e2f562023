import sortBy from 'lodash/sortBy';
import { useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { awaitsCreation, teamKey } from '../store/ledger';
import { ROLES, type Membership } from '../types/account';
import type { Loadable } from '../types/views';
import { nameOrder } from '../utils/nameOrder';
import { useStoreValue } from './useStoreValue';

/** A listener that cannot reach the server says nothing, so this much silence counts as a failure. */
const SILENCE_MS = 8000;

/** False for a team that was made on this device and that the server does not have yet. */
export function useIsTeamUploaded(teamId: string): boolean {
  return useStoreValue((store) => !awaitsCreation(store.get(teamKey(teamId))));
}

/** A team's members by role and name, live from the server. Only its owner may read them. */
export function useMembers(teamId: string): Loadable<Membership[]> {
  const { cloud, clock } = useServices();
  const isOnline = useStoreValue((_, sync) => sync.isOnline);
  const [members, setMembers] = useState<Membership[]>();
  const [attempt, setAttempt] = useState(0);
  const [failedAttempt, setFailedAttempt] = useState<number>();

  useEffect(() => {
    const fail = (): void => setFailedAttempt(attempt);
    const error = (): void => {
      setMembers(undefined);
      fail();
    };
    const stops = [clock.after(SILENCE_MS, fail), cloud.watchMembers(teamId, { next: setMembers, error })];
    return () => stops.forEach((stop) => stop());
  }, [cloud, clock, teamId, attempt]);

  const retry = (): void => {
    cloud.reconnect().catch(() => undefined);
    setAttempt(attempt + 1);
  };

  if (!members)
    return isOnline && failedAttempt !== attempt ? { state: 'loading' } : { state: 'failed', retry };
  const value = sortBy(
    members,
    ({ role }) => ROLES.indexOf(role),
    ({ displayName }) => nameOrder(displayName),
  );
  return { state: 'ready', value };
}
