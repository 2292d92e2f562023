import { useSession } from '../context/SessionContext';
import type { GameSummary } from '../engine/replay';
import { toggleCap } from '../store/commands/cap';
import {
  createGame,
  deleteGame,
  endGame,
  resumeGame,
  takeOver,
  updateGame,
  uploadGame,
  type GameDetails,
} from '../store/commands/games';
import { gameKey } from '../store/ledger';
import { liveGameOf, type LiveGame } from '../store/live';
import type { Game } from '../types/records';
import type { Loadable } from '../types/views';
import { useCommands, type Bound } from './useCommands';
import { useLedger } from './useLedger';
import { useSettings } from './useSettings';
import { useStoreValue } from './useStoreValue';

export type { GameDetails, LiveGame };

/** Newest first; every team's unless one is named. */
export function useGames(teamId?: string): readonly GameSummary[] {
  const games = useStoreValue((store) => store.games);
  return teamId ? games.filter(({ game }) => game.teamId === teamId) : games;
}

export function useGame(gameId: string): Loadable<LiveGame> {
  return useLedger(gameKey(gameId), liveGameOf);
}

export function useCreateGame(): (teamId: string, details: GameDetails) => Game {
  const { store } = useSession();
  const { autoUpload } = useSettings();
  return (teamId, details) => createGame(store, teamId, details, autoUpload);
}

export function useDeleteGame(): (gameId: string) => void {
  const { store } = useSession();
  return (gameId) => deleteGame(store, gameId);
}

const GAME_COMMANDS = { updateGame, endGame, resumeGame, toggleCap, takeOver, uploadGame };

export function useGameCommands(gameId: string): Bound<typeof GAME_COMMANDS> {
  return useCommands(gameKey(gameId), GAME_COMMANDS);
}
