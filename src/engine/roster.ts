import type { Player } from '../types/records';

/** The active player, other than `exceptId`, who wears this number. */
export function wearerOf(players: readonly Player[], number: number, exceptId?: string): Player | undefined {
  return players.find((player) => player.active && player.number === number && player.id !== exceptId);
}
