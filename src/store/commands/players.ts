import { takesWornNumber } from '../../engine/roster';
import type { Fields, Player } from '../../types/records';
import type { Draft } from '../draft';
import { recordsIn } from '../ledger';

function requireFreeNumber(draft: Draft, fields: Fields<'players'>, before?: Player): void {
  if (takesWornNumber(recordsIn(draft.ledger, 'players'), fields, before)) {
    throw new Error(`An active player already wears ${fields.number}`);
  }
}

export function addPlayer(draft: Draft, fields: Fields<'players'>): Player {
  requireFreeNumber(draft, fields);
  return draft.create('players', fields);
}

export function updatePlayer(draft: Draft, playerId: string, changes: Partial<Fields<'players'>>): void {
  const player = recordsIn(draft.ledger, 'players').find(({ id }) => id === playerId);
  if (!player) return;
  requireFreeNumber(draft, { ...player, ...changes }, player);
  draft.update('players', player, changes);
}

/** False, and nothing changes, when an active player wears the number. */
export function restorePlayer(draft: Draft, playerId: string, newNumber?: number): boolean {
  const players = recordsIn(draft.ledger, 'players');
  const player = players.find(({ id }) => id === playerId);
  if (!player) return false;
  const jersey = { active: true, number: newNumber ?? player.number };
  if (takesWornNumber(players, jersey, player)) return false;
  draft.update('players', player, jersey);
  return true;
}
