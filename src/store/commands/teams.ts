import type { Team } from '../../types/records';
import type { Draft } from '../draft';
import { recordsIn, teamKey } from '../ledger';
import type { Store } from '../store';

export type TeamDetails = Pick<Team, 'name' | 'division' | 'seasonStartMonth'>;

/** The team is usable at once. The server makes its own copy when the upload queue reaches it. */
export function createTeam(store: Store, details: TeamDetails): Team {
  const id = store.env.newId();
  const create = (draft: Draft): Team => {
    draft.note({ role: 'owner', downloaded: true });
    return draft.create('teams', { ...details, ownerId: store.env.userId, createdAt: draft.author.now }, id);
  };
  return store.edit(teamKey(id), create, id);
}

export function updateTeam(store: Store, teamId: string, changes: Partial<TeamDetails>): void {
  store.edit(teamKey(teamId), (draft) => {
    for (const team of recordsIn(draft.ledger, 'teams')) draft.update('teams', team, changes);
  });
}
