import type { PointOutcome } from '../../engine/point';
import { capScore } from '../../engine/replay';
import { MAX_GAME_TO, type Point } from '../../types/records';
import type { Draft } from '../draft';
import type { Ledger } from '../ledger';
import { replayOf } from '../views';
import { replayIn } from './games';

/** Sets game-to to the higher score plus one, unless `limit` comes sooner. */
function applyCap(draft: Draft, limit: number | null): void {
  const replay = replayIn(draft);
  const capped = capScore(replay);
  draft.update('games', replay.game, { gameTo: capped <= (limit ?? MAX_GAME_TO) ? capped : limit });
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

/** What a cap holds instead of its point's id while that point is taken back, until another starts there. */
const placeOf = ({ index }: Point): string => `index/${index}`;

/** Where a cap belongs, given the game's last point before and after a change. */
function cappedPointId(pointId: string, wasLast?: PointOutcome, last?: PointOutcome): string {
  if (last && pointId === placeOf(last.point)) return last.point.id;
  if (wasLast?.point.id !== pointId || (last && last.point.index >= wasLast.point.index)) return pointId;
  // A point that is deleted with its goal never happened, so the cap came after the one before.
  return last && wasLast.result !== 'open' ? last.point.id : placeOf(wasLast.point);
}

/** Follows every change by the user: a cap goes by the score until the point after its own begins. */
export function settleCap(draft: Draft, earlier: Ledger): void {
  const { cap } = draft.ledger.notes;
  const [before, after] = cap ? [replayOf(earlier), replayOf(draft.ledger)] : [];
  if (!cap || !before || !after) return;
  const last = after.points.at(-1)?.outcome;
  const pointId = cappedPointId(cap.pointId, before.points.at(-1)?.outcome, last);
  if (pointId !== cap.pointId) draft.note({ cap: { ...cap, pointId } });
  const isScoreChanged = before.scoreUs !== after.scoreUs || before.scoreThem !== after.scoreThem;
  if (isScoreChanged && last?.point.id === pointId && last.result !== 'open') applyCap(draft, cap.gameTo);
}
