import { useDeviceValue } from '../context/DeviceContext';
import { useSession } from '../context/SessionContext';
import type { GameSummary } from '../engine/replay';
import { uploadGame } from '../store/commands/games';
import {
  giveDisc,
  logPlay,
  logTheirCallahan,
  recordPull,
  startPoint,
  substitute,
  toggleTag,
  undo,
} from '../store/commands/tracking';
import { gameKey } from '../store/ledger';
import { useCommands, type Bound } from './useCommands';
import { useSettings } from './useSettings';

const TRACKING = { startPoint, giveDisc, logPlay, logTheirCallahan, toggleTag, recordPull, substitute, undo };

export type Tracking = Bound<typeof TRACKING>;

export function useTracking(gameId: string): Tracking {
  return useCommands(gameKey(gameId), TRACKING);
}

export function useDeviceId(): string {
  return useDeviceValue('deviceId');
}

export function useIsTrackedElsewhere({ game, status }: GameSummary): boolean {
  return ![null, useDeviceId()].includes(game.trackerId) && status === 'live';
}

/** For a game that has just ended. It gets a full round of attempts, even if the queue had given up. */
export function useAutoUpload(gameId: string): () => void {
  const { store, sync } = useSession();
  const { autoUpload } = useSettings();
  return () => {
    if (autoUpload) store.edit(gameKey(gameId), uploadGame);
    sync.restart();
  };
}
