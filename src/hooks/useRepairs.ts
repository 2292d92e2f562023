import { useSession } from '../context/SessionContext';
import {
  deletePlay,
  deletePoint,
  editPlay,
  editPoint,
  insertPlay,
  insertScoreOnlyPoint,
  keepDeletedPoint,
  undoDelete,
  type DeletedPlay,
} from '../store/commands/repairs';
import { resolveRivalPoints, resolveRivalRuns } from '../store/commands/rivals';
import { gameKey } from '../store/ledger';
import { useCommands, type Bound } from './useCommands';

const REPAIRS = {
  editPlay,
  insertPlay,
  deletePlay,
  editPoint,
  insertScoreOnlyPoint,
  deletePoint,
  keepDeletedPoint,
  resolveRivalPoints,
  resolveRivalRuns,
};

export function useRepairs(gameId: string): Bound<typeof REPAIRS> {
  return useCommands(gameKey(gameId), REPAIRS);
}

/** Takes a deletion back, also once its screen has closed. Resolves to whether it could. */
export function useUndoDelete(): (deleted: DeletedPlay) => Promise<boolean> {
  const { store } = useSession();
  return (deleted) => undoDelete(store, deleted).catch(() => false);
}
