import { v5 } from 'uuid';
import { copyPoint } from '../store/commands/points';
import { Draft } from '../store/draft';
import { emptyLedger, gameKey, unsentEntries, type Ledger } from '../store/ledger';
import type { Store } from '../store/store';
import { replayOf } from '../store/views';

/**
 * Whoever deleted a game on another device never saw the plays that this one had not sent.
 * If there are any, the game lives on here as a local-only copy.
 */
export function rescueUnsentGame(store: Store, ledger: Ledger): void {
  const { deviceId, newId, clock } = store.env;
  const replay = replayOf(ledger);
  const hasOwnPlays = unsentEntries(ledger).some(
    ({ kind, record }) => kind === 'actions' && !record.deleted && record.loggedBy === deviceId,
  );
  if (!replay || !hasOwnPlays) return;

  // The same id each time, in case the app dies before the deletion is stored.
  const gameId = v5(`${replay.game.id}/${deviceId}`, v5.URL);
  if (store.summaries.has(gameKey(gameId))) return;
  const draft = new Draft(emptyLedger(gameKey(gameId), ledger.teamId), { deviceId, newId, now: clock.now() });
  draft.note({ localOnly: true });
  draft.create('games', replay.game, gameId);
  for (const { point } of replay.points.flatMap(({ outcome, rivals }) => [outcome, ...rivals])) {
    copyPoint(draft, ledger, point, gameId);
  }
  store.put(draft.ledger);
}
