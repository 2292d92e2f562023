import { capScore, halfScoreFor, type GameReplay } from '../../engine/replay';
import { MAX_GAME_TO, type Fields, type Game } from '../../types/records';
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

/** Sets game-to to the higher score plus one, unless `limit` comes sooner. */
function applyCap(draft: Draft, limit: number | null): void {
  const replay = replayIn(draft);
  const capped = capScore(replay);
  draft.update('games', replay.game, { gameTo: capped <= (limit ?? MAX_GAME_TO) ? capped : limit });
}

/** Applies a cap that was called during the latest point, once that point is scored. */
export function settleCap(draft: Draft): void {
  const { cap } = draft.ledger.notes;
  const last = cap && replayIn(draft).points.at(-1)?.outcome;
  if (last && last.point.id === cap.pointId && last.result !== 'open') applyCap(draft, cap.gameTo);
}

/** A soft cap: finish the point, then play to the higher score plus one. Calling it again mid-point lifts it. */
export function toggleCap(draft: Draft): void {
  const { game, current, points } = replayIn(draft);
  const pointId = points.at(-1)?.outcome.point.id;
  const { cap } = draft.ledger.notes;
  if (!pointId) return;
  if (current && cap?.pointId === pointId) {
    draft.update('games', game, { gameTo: cap.gameTo });
    draft.note({ cap: undefined });
    return;
  }
  // It is noted between points too, since the last goal may yet be corrected.
  draft.note({ cap: { pointId, gameTo: game.gameTo } });
  if (!current) applyCap(draft, game.gameTo);
}

export function moveCap(draft: Draft, fromPointId: string, pointId: string): void {
  const { cap } = draft.ledger.notes;
  if (cap?.pointId === fromPointId) draft.note({ cap: { ...cap, pointId } });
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
