import { halfScoreFor, type GameReplay } from '../../engine/replay';
import type { Fields, Game } from '../../types/records';
import type { Draft } from '../draft';
import { gameKey } from '../ledger';
import type { Store } from '../store';
import { replayOf } from '../views';

export type GameDetails = Omit<Fields<'games'>, 'halfAtScore' | 'halfAfterIndex' | 'trackerId' | 'endedAt'>;

/** The game as the draft has it so far. A command that waits behind a dialog must first see that it is still there. */
export function replayIn(draft: Draft): GameReplay {
  const replay = replayOf(draft.ledger);
  if (!replay) throw new Error('The game was deleted');
  return replay;
}

export function createGame(store: Store, teamId: string, details: GameDetails, autoUpload: boolean): Game {
  const id = store.env.newId();
  const halfAtScore = details.gameTo === null ? null : halfScoreFor(details.gameTo);
  const create = (draft: Draft): Game => {
    draft.note({ localOnly: !autoUpload });
    return draft.create(
      'games',
      { ...details, halfAtScore, halfAfterIndex: null, trackerId: null, endedAt: null },
      id,
    );
  };
  return store.edit(gameKey(id), create, teamId);
}

export function deleteGame(store: Store, gameId: string): void {
  const key = gameKey(gameId);
  const ledger = store.get(key);
  if (ledger && !replayOf(ledger)) return;
  if (ledger?.notes.localOnly) store.forget(key);
  else store.edit(key, (draft) => draft.remove('games', replayIn(draft).game));
}

/** Half-time follows game-to only until the first point. */
export function updateGame(draft: Draft, changes: Partial<Fields<'games'>>): void {
  const { game, points } = replayIn(draft);
  const { gameTo } = changes;
  draft.update('games', game, changes);
  if (!gameTo || gameTo === game.gameTo) return;
  draft.note({ cap: undefined });
  if (points.length === 0 && game.halfAtScore !== null) {
    draft.update('games', game, { halfAtScore: halfScoreFor(gameTo) });
  }
}

export function endGame(draft: Draft): void {
  if (!replayOf(draft.ledger)) return;
  const { game, current } = replayIn(draft);
  if (current) draft.update('points', current.outcome.point, { cutShort: true });
  draft.update('games', game, { endedAt: draft.author.now });
}

export function resumeGame(draft: Draft): void {
  const { game, points } = replayIn(draft);
  const last = points.at(-1);
  if (last) draft.update('points', last.outcome.point, { cutShort: false });
  draft.update('games', game, { endedAt: null });
}

export function takeOver(draft: Draft): void {
  updateGame(draft, { trackerId: draft.author.deviceId });
}

/** From here on the game syncs like any other. */
export function uploadGame(draft: Draft): void {
  draft.note({ localOnly: false });
}
