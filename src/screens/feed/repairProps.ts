import type { RepairTarget } from '../../components/feed/repairTarget';
import type { GameReplay } from '../../engine/replay';
import type { TeamView } from '../../types/views';

export interface RepairProps {
  replay: GameReplay;
  team: TeamView;
  onOpen: (target: RepairTarget) => void;
  onClose: () => void;
  /** Closes the sheet and makes its repair. */
  onFinish: (repair: () => void) => void;
}
