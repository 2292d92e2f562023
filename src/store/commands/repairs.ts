import { ACTION_RULES, conformPlay, type PlayDetails } from '../../engine/legality';
import { majorityAfter } from '../../engine/mixed';
import { keyBetween } from '../../engine/order';
import type { PointOutcome } from '../../engine/point';
import { findPlay, linkedPlays } from '../../engine/repair';
import { receivesPull } from '../../engine/replay';
import type { Action, Fields, Point, Side } from '../../types/records';
import type { Draft } from '../draft';
import { replayIn, updateGame } from './games';
import { createAction, createPoint } from './tracking';

function findPoint(draft: Draft, pointId: string): PointOutcome | undefined {
  return replayIn(draft).points.find(({ outcome }) => outcome.point.id === pointId)?.outcome;
}

/** A game that was ended by hand resumes when `change` takes its last goal away. */
function resumingIfReopened(draft: Draft, change: () => void): void {
  const lastDecided = replayIn(draft).points.findLast(({ outcome }) => outcome.result !== 'open');
  change();
  const isReopened = lastDecided && findPoint(draft, lastDecided.outcome.point.id)?.result === 'open';
  if (isReopened) updateGame(draft, { endedAt: null });
}

/** With `keepChain`, a new receiver also throws the next play, and a new thrower also catches the pass before. */
export function editPlay(draft: Draft, actionId: string, details: PlayDetails, keepChain = true): void {
  const place = findPlay(replayIn(draft), actionId);
  if (!place) return;
  const play = conformPlay(details);
  resumingIfReopened(draft, () => draft.update('actions', place.play.action, play));
  if (!keepChain) return;
  const { previous, next } = linkedPlays(place);
  if (previous && ACTION_RULES[play.type].actor === 'thrower') {
    draft.update('actions', previous, { receiverId: play.actorId });
  }
  if (next && play.type === 'pass') draft.update('actions', next, { actorId: play.receiverId });
}

/** The `seq` that makes a new play the point's play number `at`, from 0. */
function seqAt({ plays, nextSeq }: PointOutcome, at: number): number {
  const after = plays[at]?.action.seq;
  return after === undefined ? nextSeq : keyBetween(plays[at - 1]?.action.seq, after);
}

export function insertPlay(draft: Draft, pointId: string, at: number, details: PlayDetails): void {
  const outcome = findPoint(draft, pointId);
  if (outcome) createAction(draft, outcome.point, seqAt(outcome, at), details);
}

/** What `restorePlay` needs to take a deletion back. */
export interface DeletedPlay {
  action: Action;
  /** When the game had been ended by hand, if the deletion resumed it. */
  endedAt: number | null;
}

export function deletePlay(draft: Draft, actionId: string): DeletedPlay | null {
  const replay = replayIn(draft);
  const action = findPlay(replay, actionId)?.play.action;
  if (!action) return null;
  resumingIfReopened(draft, () => draft.remove('actions', action));
  return { action, endedAt: replayIn(draft).game.endedAt === null ? replay.game.endedAt : null };
}

/** A delete is final, so the play comes back under a new id. */
export function restorePlay(draft: Draft, { action, endedAt }: DeletedPlay): void {
  draft.create('actions', action);
  if (endedAt !== null) updateGame(draft, { endedAt });
}

export type PointChanges = Partial<Omit<Fields<'points'>, 'gameId' | 'index' | 'createdAt'>>;

export function editPoint(draft: Draft, pointId: string, changes: PointChanges): void {
  const point = findPoint(draft, pointId)?.point;
  if (point) draft.update('points', point, changes);
}

/** Adds a missed point, as a score only, after the first `after` points. */
export function insertScoreOnlyPoint(
  draft: Draft,
  after: number,
  scoredBy: Side,
  startedOnOffense?: boolean,
): Point {
  const replay = replayIn(draft);
  return createPoint(draft, after, {
    lineup: [],
    scoreOnly: scoredBy,
    startedOnOffense: startedOnOffense ?? receivesPull(replay, after),
    majority: majorityAfter(replay, after),
  });
}

/** The point's plays go with it. */
export function deletePoint(draft: Draft, pointId: string): void {
  const point = findPoint(draft, pointId)?.point;
  if (point) draft.remove('points', point);
}
