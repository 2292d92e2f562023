import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { readText } from '../csv/file';
import { readRoster, type RosterRow } from '../csv/roster/read';
import { readSeason } from '../csv/season/read';
import type { DateOrder, Season, SeasonGame } from '../csv/season/types';
import type { PickedFile } from '../services/platform';
import { importRoster, importSeason, isImported, type SeasonImport } from '../store/commands/imports';
import { teamKey } from '../store/ledger';
import { useCommands } from './useCommands';
import { useSettings } from './useSettings';

export type { SeasonImport };

/** Reads pasted text, or without any a file that the user picks. The result is null if they pick none. */
export function useReadRoster(): UseMutationResult<RosterRow[] | null, Error, string | null> {
  const { sharing } = useServices();
  return useMutation({
    mutationFn: async (pasted) => {
      if (pasted !== null) return readRoster(pasted);
      const file = await sharing.pickFile();
      return file && readRoster(await readText(file));
    },
  });
}

const ROSTER_COMMANDS = { importRoster };

export function useImportRoster(teamId: string): (rows: readonly RosterRow[]) => number {
  return useCommands(teamKey(teamId), ROSTER_COMMANDS).importRoster;
}

interface SeasonFile extends Season {
  /** The games that the team did not have when the file was read. */
  newGames: readonly SeasonGame[];
}

/** Reads a file that the user picks, or given a date order, the same file again. Null if they pick none. */
export function useReadSeason(
  teamId: string,
): UseMutationResult<SeasonFile | null, Error, DateOrder | undefined> {
  const { sharing } = useServices();
  const { store } = useSession();
  const [lastFile, setLastFile] = useState<PickedFile | null>(null);
  return useMutation({
    // A season is large, so it is not kept once its screen has gone.
    gcTime: 0,
    mutationFn: async (dateOrder) => {
      const file = dateOrder ? lastFile : await sharing.pickFile();
      if (!file) return null;
      setLastFile(file);
      const season = readSeason(await readText(file), { dateOrder });
      return { ...season, newGames: season.games.filter((game) => !isImported(store, teamId, game)) };
    },
  });
}

interface SeasonImporter {
  run: UseMutationResult<void, Error, SeasonImport>;
  gamesDone: number;
}

export function useImportSeason(teamId: string): SeasonImporter {
  const { store } = useSession();
  const { autoUpload } = useSettings();
  const [gamesDone, onProgress] = useState(0);
  const run = useMutation({
    gcTime: 0,
    mutationFn: (season: SeasonImport) => importSeason(store, teamId, season, { autoUpload, onProgress }),
  });
  return { run, gamesDone };
}
