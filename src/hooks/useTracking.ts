import { useDeviceValue } from '../context/DeviceContext';
import { useSession } from '../context/SessionContext';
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

const TRACKING = { startPoint, giveDisc, logPlay, logTheirCallahan, toggleTag, recordPull, substitute, undo };

export type Tracking = Bound<typeof TRACKING>;

export function useTracking(gameId: string): Tracking {
  return useCommands(gameKey(gameId), TRACKING);
}

export function useDeviceId(): string {
  return useDeviceValue('deviceId');
}

/** Gives a game that has just ended a full round of upload attempts, even if the queue had given up. */
export function useQueueUpload(): () => void {
  const { sync } = useSession();
  return () => sync.restart();
}
