import type { PlayPlace } from '../../engine/repair';
import type { ActionType } from '../../types/records';

/** What a sheet is open on. It holds ids, since another device may change the game meanwhile. */
export type RepairTarget =
  | { kind: 'play'; actionId: string }
  | { kind: 'newPlay'; pointId: string; at: number; type?: ActionType }
  | { kind: 'point' | 'unfinished' | 'rivals'; pointId: string }
  | { kind: 'newPoints'; after: number };

/** What an editor can start from the feed's rows. */
export interface FeedControls {
  onOpen: (target: RepairTarget) => void;
  onFix: (place: PlayPlace) => void;
  onKeep: (pointId: string) => void;
}
