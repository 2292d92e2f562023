import { importedGameId, importedPlayerId } from '../../csv/ids';
import { checkRoster } from '../../csv/roster/check';
import type { RosterRow } from '../../csv/roster/read';
import type { NameMatch } from '../../csv/season/matches';
import { gameRecords, startOf } from '../../csv/season/records';
import type { SeasonGame } from '../../csv/season/types';
import type { Fields } from '../../types/records';
import type { Draft } from '../draft';
import { gameKey, recordsIn, teamKey } from '../ledger';
import type { Store } from '../store';

// Imported records have the same ids on every device, and are stamped with a time before the import.
// So two devices that import one file while apart end with one copy, and neither undoes an edit of it.

/** How long an import may run between two chances to paint. Each also lets its upload take a turn. */
const SLICE_MS = 250;

export interface SeasonImport {
  games: readonly SeasonGame[];
  matches: readonly NameMatch[];
}

interface ImportRun {
  autoUpload: boolean;
  onProgress: (gamesDone: number) => void;
}

function adoptPlayer(draft: Draft, fields: Fields<'players'>, stampedAt: number): string {
  const { teamId } = draft.ledger;
  const { deviceId, now } = draft.author;
  for (let generation = 0; ; generation += 1) {
    const id = importedPlayerId(teamId, fields.name, generation);
    if (recordsIn(draft.ledger, 'players').some((player) => player.id === id)) continue;
    draft.adopt('players', [
      { ...fields, id, teamId, deleted: false, updatedAt: Math.min(stampedAt, now), deviceId },
    ]);
    return id;
  }
}

/** Adds the rows that are new and have no problem, and returns how many. */
export function importRoster(draft: Draft, rows: readonly RosterRow[]): number {
  const foundedAt = recordsIn(draft.ledger, 'teams')[0]?.createdAt ?? 0;
  const added = checkRoster(rows, recordsIn(draft.ledger, 'players')).filter((row) => row.status === 'new');
  for (const { player } of added) adoptPlayer(draft, { ...player, active: true }, foundedAt);
  return added.length;
}

/** Adds the new players, and returns every known player's id by their name in the file. */
function importNames(draft: Draft, { games, matches }: SeasonImport): Map<string, string> {
  const firstStart = Math.min(...games.map(startOf));
  const playerIds = new Map<string, string>();
  for (const match of matches) {
    if (match.kind === 'player') playerIds.set(match.name, match.player.id);
    if (match.kind !== 'new') continue;
    const { name, number, active } = match;
    const fields = { name, number, active, position: 'hybrid', line: 'none', genderMatch: 'none' } as const;
    playerIds.set(name, adoptPlayer(draft, fields, firstStart));
  }
  return playerIds;
}

/** The team has this game, from an import on any device. */
export function isImported(store: Store, teamId: string, source: SeasonGame): boolean {
  for (let generation = 0; ; generation += 1) {
    const summary = store.summaries.get(gameKey(importedGameId(teamId, source, generation)));
    if (!summary || summary.game) return summary !== undefined;
  }
}

/** A ledger without a game is either a tombstone or another device's upload, half arrived, which this completes. */
async function importGame(
  store: Store,
  teamId: string,
  source: SeasonGame,
  playerIds: ReadonlyMap<string, string>,
  autoUpload: boolean,
): Promise<void> {
  const { deviceId, clock } = store.env;
  const stamp = { teamId, deviceId, updatedAt: Math.min(startOf(source), clock.now()) };
  for (let generation = 0; !isImported(store, teamId, source); generation += 1) {
    const key = gameKey(importedGameId(teamId, source, generation));
    await store.using(key, (ledger) => {
      if (ledger && recordsIn(ledger, 'games').length > 0) return;
      const { game, points, actions } = gameRecords(source, { stamp, playerIds, generation });
      const adopt = (draft: Draft): void => {
        draft.note({ localOnly: !autoUpload && !ledger });
        draft.adopt('points', points);
        draft.adopt('actions', actions);
        draft.adopt('games', [game]);
      };
      store.edit(key, adopt, teamId);
    });
  }
}

/** Saves the new players, then one whole game at a time. If it stops, importing again adds the rest. */
export async function importSeason(
  store: Store,
  teamId: string,
  season: SeasonImport,
  { autoUpload, onProgress }: ImportRun,
): Promise<void> {
  const { clock } = store.env;
  const requireStorage = (): void => {
    if (store.isSaveFailing) throw new Error('The device refuses to store the import');
  };
  requireStorage();
  const playerIds = store.edit(teamKey(teamId), (draft) => importNames(draft, season));
  await store.saved();
  let pausedAt = -Infinity;
  for (const [done, source] of season.games.entries()) {
    requireStorage();
    onProgress(done);
    // Storage may answer without a turn of the event loop, and then nothing would paint.
    if (clock.now() - pausedAt >= SLICE_MS) {
      await new Promise<void>((resolve) => clock.after(0, resolve));
      pausedAt = clock.now();
    }
    await importGame(store, teamId, source, playerIds, autoUpload);
    await store.saved();
  }
  requireStorage();
}
