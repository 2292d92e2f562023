import type { GameReplay } from '../engine/replay';
import type { PlayerRef } from '../types/records';
import { memoizeWeak } from '../utils/memoize';
import type { Ledger } from './ledger';
import { replayOf } from './views';

/** A game's replay, with what only the tracking device knows. */
export interface LiveGame {
  replay: GameReplay;
  /** Undefined while nobody of ours holds the disc. */
  holderId: PlayerRef | undefined;
  /** The holder was named but has not thrown yet. */
  isPickup: boolean;
  /** The cap goes on when this point ends. */
  isCapPending: boolean;
}

export const liveGameOf = memoizeWeak((ledger: Ledger): LiveGame | null => {
  const replay = replayOf(ledger);
  if (!replay) return null;
  const outcome = replay.current?.outcome;
  if (!outcome) return { replay, holderId: undefined, isPickup: false, isCapPending: false };
  const { pickup, cap } = ledger.notes;
  const isPickup =
    pickup?.pointId === outcome.point.id &&
    pickup.afterId === (outcome.plays.at(-1)?.action.id ?? null) &&
    outcome.possession === 'us' &&
    outcome.holderId === undefined &&
    (pickup.playerId === null || outcome.onField.includes(pickup.playerId));
  return {
    replay,
    holderId: isPickup ? pickup.playerId : outcome.holderId,
    isPickup,
    isCapPending: cap?.pointId === outcome.point.id,
  };
});
