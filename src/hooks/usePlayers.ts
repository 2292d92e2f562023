import { addPlayer, restorePlayer, updatePlayer } from '../store/commands/players';
import { teamKey } from '../store/ledger';
import { useCommands, type Bound } from './useCommands';

const PLAYER_COMMANDS = { addPlayer, updatePlayer, restorePlayer };

export function usePlayerCommands(teamId: string): Bound<typeof PLAYER_COMMANDS> {
  return useCommands(teamKey(teamId), PLAYER_COMMANDS);
}
