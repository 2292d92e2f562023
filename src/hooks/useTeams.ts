import sortBy from 'lodash/sortBy';
import { useSession } from '../context/SessionContext';
import { createTeam, updateTeam, type TeamDetails } from '../store/commands/teams';
import { teamKey } from '../store/ledger';
import { teamViewOf } from '../store/views';
import type { Loadable, TeamView } from '../types/views';
import { nameOrder } from '../utils/nameOrder';
import { useStoreValue } from './useStoreValue';

/** The user's teams that are whole on this device, by name. */
export function useTeams(): TeamView[] {
  const teams = useStoreValue((store) => store.teams).flatMap((ledger) => teamViewOf(ledger) ?? []);
  return sortBy(teams, ({ team }) => nameOrder(team.name));
}

export function useTeam(teamId: string): Loadable<TeamView> {
  const ledger = useStoreValue((store) => store.get(teamKey(teamId)));
  const value = ledger && teamViewOf(ledger);
  if (value) return { state: 'ready', value };
  return { state: ledger?.notes.role ? 'loading' : 'missing' };
}

export function useCreateTeam(): (details: TeamDetails) => void {
  const { store } = useSession();
  return (details) => void createTeam(store, details);
}

export function useUpdateTeam(teamId: string): (changes: Partial<TeamDetails>) => void {
  const { store } = useSession();
  return (changes) => updateTeam(store, teamId, changes);
}
