import {
  deletePlay,
  deletePoint,
  editPlay,
  editPoint,
  insertPlay,
  insertScoreOnlyPoint,
  restorePlay,
} from '../store/commands/repairs';
import { resolveRivalPoints, resolveRivalRuns } from '../store/commands/rivals';
import { gameKey } from '../store/ledger';
import { useCommands, type Bound } from './useCommands';

const REPAIRS = {
  editPlay,
  insertPlay,
  deletePlay,
  restorePlay,
  editPoint,
  insertScoreOnlyPoint,
  deletePoint,
  resolveRivalPoints,
  resolveRivalRuns,
};

export function useRepairs(gameId: string): Bound<typeof REPAIRS> {
  return useCommands(gameKey(gameId), REPAIRS);
}
