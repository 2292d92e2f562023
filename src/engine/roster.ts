import range from 'lodash/range';
import { MAX_JERSEY_NUMBER, type Player } from '../types/records';

type Jersey = Pick<Player, 'number' | 'active'>;

/** The active player, other than `exceptId`, who wears this number. */
function wearerOf(players: readonly Player[], number: number, exceptId?: string): Player | undefined {
  return players.find((player) => player.active && player.number === number && player.id !== exceptId);
}

/**
 * Whether a new player, or one who was `before`, would take a number that is in use. Keeping a number is
 * always allowed, so that a duplicate made on two devices while apart blocks no other edit.
 */
export function takesWornNumber(
  players: readonly Player[],
  { number, active }: Jersey,
  before?: Player,
): boolean {
  const isKept = before?.active && before.number === number;
  return active && !isKept && wearerOf(players, number, before?.id) !== undefined;
}

/** Only two devices that were apart can bring this about. */
export function sharesNumber(players: readonly Player[], { id, number, active }: Player): boolean {
  return active && wearerOf(players, number, id) !== undefined;
}

/** The numbers that no active player wears, lowest first. */
export function freeNumbers(players: readonly Player[]): number[] {
  return range(MAX_JERSEY_NUMBER + 1).filter((number) => !wearerOf(players, number));
}
