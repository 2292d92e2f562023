import { wearerOf } from '../../engine/roster';
import type { Fields, Player } from '../../types/records';
import type { Draft } from '../draft';
import { recordsIn } from '../ledger';

function requireFreeNumber(draft: Draft, { number, active }: Fields<'players'>, playerId?: string): void {
  if (active && wearerOf(recordsIn(draft.ledger, 'players'), number, playerId)) {
    throw new Error(`An active player already wears ${number}`);
  }
}

export function addPlayer(draft: Draft, fields: Fields<'players'>, id?: string): Player {
  requireFreeNumber(draft, fields);
  return draft.create('players', fields, id);
}

export function updatePlayer(draft: Draft, playerId: string, changes: Partial<Fields<'players'>>): void {
  const player = recordsIn(draft.ledger, 'players').find(({ id }) => id === playerId);
  if (!player) return;
  const changed = { ...player, ...changes };
  // A duplicate made on two devices while apart must not block other edits.
  if (changed.number !== player.number || !player.active) requireFreeNumber(draft, changed, playerId);
  draft.update('players', player, changes);
}
