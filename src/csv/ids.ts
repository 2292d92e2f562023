import { v5 as uuidV5 } from 'uuid';
import type { SeasonGame } from './season/types';

// An imported record's id is the same on every device, so two imports of one file give one record.

// With another value, whatever was already imported would import again.
const IMPORT_NAMESPACE = '3924adbb-fbda-40ab-87db-4eaa1a4d3bed';

/** A delete is final, so a game that was imported and deleted comes back under the next `generation`. */
export function importedGameId(teamId: string, { key }: SeasonGame, generation = 0): string {
  return uuidV5(JSON.stringify([teamId, key, generation]), IMPORT_NAMESPACE);
}

/** Each further player imported under one name takes the next `generation`. */
export function importedPlayerId(teamId: string, name: string, generation = 0): string {
  return uuidV5(JSON.stringify([teamId, 'player', name, generation]), IMPORT_NAMESPACE);
}
