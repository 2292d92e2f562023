import { useDeviceValue } from '../context/DeviceContext';
import type { GameSummary } from '../engine/replay';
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
import { useGameEdits, type Bound } from './useCommands';

const TRACKING = { startPoint, giveDisc, logPlay, logTheirCallahan, toggleTag, recordPull, substitute, undo };

export type Tracking = Bound<typeof TRACKING>;

export function useTracking(gameId: string): Tracking {
  return useGameEdits(gameId, TRACKING);
}

export function useDeviceId(): string {
  return useDeviceValue('deviceId');
}

export function useIsTrackedElsewhere({ game, status }: GameSummary): boolean {
  return ![null, useDeviceId()].includes(game.trackerId) && status === 'live';
}
