import { startOfDay } from 'date-fns/startOfDay';
import xor from 'lodash/xor';
import { ACTION_RULES, conformPlay, isTheirCallahan } from '../../engine/legality';
import { changesIn, isValidLine, type LineCall } from '../../engine/lines';
import { canLog, hasPull, isDroppedPull, NO_PULL, type PointOutcome } from '../../engine/point';
import { isUndoAmbiguous } from '../../engine/replay';
import {
  MAX_SUBS,
  type Action,
  type ActionType,
  type PlayerRef,
  type Point,
  type Tag,
} from '../../types/records';
import type { Draft } from '../draft';
import { liveGameOf } from '../live';
import { replayIn, resumeGame, takeOver } from './games';
import { createAction, createPoint, removePoint } from './points';

// Each command checks the game as it is now, so a tap on a button that is about to be disabled does nothing.

function notePickup(draft: Draft, playerId: PlayerRef): void {
  const outcome = replayIn(draft).current?.outcome;
  if (!outcome) return;
  const { point, plays } = outcome;
  const afterId = plays.at(-1)?.action.id ?? null;
  draft.note({ pickup: { pointId: point.id, afterId, afterSubs: point.subs.length, playerId } });
}

export function startPoint(draft: Draft, call: LineCall): void {
  const { game, status, current, points } = replayIn(draft);
  if (status === 'final' || current || !isValidLine(call.lineup, game.playersOnField)) return;
  createPoint(draft, points.length, call);
  takeOver(draft);
  if (points.some(({ outcome }) => !outcome.isScoreOnly)) return;
  if (call.majority && points.length === 0) draft.update('games', game, { firstMajority: call.majority });
  // A game entered for a past day, as from video, keeps its date.
  const { now } = draft.author;
  if (game.startedAt >= startOfDay(now).getTime()) {
    draft.update('games', game, { startedAt: now });
  }
}

/** The holder was tapped while the disc was still in the air, and then dropped it. */
function logDropByHolder(draft: Draft, { point, plays, nextSeq }: PointOutcome, receiverId: string): void {
  const last = plays.at(-1)?.action;
  if (last?.type === 'pass') draft.update('actions', last, { type: 'drop' });
  else createAction(draft, point, nextSeq, conformPlay({ type: 'drop', receiverId }));
}

/** Logs a play by the holder. `playerId` is its receiver or its defender, where it has one. */
export function logPlay(draft: Draft, type: ActionType, playerId: PlayerRef = null, tags: Tag[] = []): void {
  const outcome = replayIn(draft).current?.outcome;
  const holderId = liveGameOf(draft.ledger)?.holderId;
  if (!outcome || !canLog(type, outcome, holderId)) return;
  const rule = ACTION_RULES[type];
  if (rule.hasReceiver && playerId !== null && playerId === holderId) {
    if (type === 'drop') logDropByHolder(draft, outcome, playerId);
    return;
  }
  const actorId = rule.actor === 'defender' ? playerId : (holderId ?? null);
  createAction(draft, outcome.point, outcome.nextSeq, { type, actorId, receiverId: playerId, tags });
}

/** The first tap of a possession names the thrower; each later one is a pass. */
export function giveDisc(draft: Draft, playerId: PlayerRef): void {
  const holderId = liveGameOf(draft.ledger)?.holderId;
  if (replayIn(draft).current?.outcome.possession !== 'us') return;
  if (holderId === undefined) notePickup(draft, playerId);
  else logPlay(draft, 'pass', playerId);
}

export function logTheirCallahan(draft: Draft): void {
  const before = draft.ledger;
  logPlay(draft, 'throwaway');
  if (draft.ledger !== before) logPlay(draft, 'opp_goal', null, ['callahan']);
}

/** Tagging a block as a Callahan makes it one, which scores. */
export function toggleTag(draft: Draft, tag: Tag): void {
  const { points, current } = replayIn(draft);
  const action = points.at(-1)?.outcome.plays.at(-1)?.action;
  if (!action) return;
  const scores = tag === 'callahan' && action.type === 'block' && current;
  const changes = scores ? { type: tag } : { tags: xor(action.tags, [tag]) };
  draft.update('actions', action, conformPlay({ ...action, ...changes }));
}

export function recordPull(
  draft: Draft,
  pull: Partial<Pick<Point, 'pullerId' | 'pullHangMs' | 'pullOutcome'>>,
): void {
  const point = replayIn(draft).current?.outcome.point;
  if (point) draft.update('points', point, pull);
}

/** A substitute for the holder takes the disc. */
function changeSubs(
  draft: Draft,
  point: Point,
  subs: Point['subs'],
  leaving: PlayerRef,
  entering: PlayerRef,
): void {
  const { pickup } = draft.ledger.notes;
  draft.update('points', point, { subs });
  if (pickup?.playerId === leaving) draft.note({ pickup: { ...pickup, playerId: entering } });
}

export function substitute(draft: Draft, outId: string, inId: string): void {
  const outcome = replayIn(draft).current?.outcome;
  if (!outcome?.onField.includes(outId) || outcome.onField.includes(inId)) return;
  const { point, plays } = outcome;
  if (point.subs.length >= MAX_SUBS) return;
  const afterSeq = plays.at(-1)?.action.seq ?? 0;
  changeSubs(draft, point, [...point.subs, { inId, outId, afterSeq }], outId, inId);
}

function undoPlay(draft: Draft, outcome: PointOutcome, last: Action): void {
  const previous = outcome.plays.at(-2)?.action;
  const first = isTheirCallahan(last) && previous?.type === 'throwaway' ? previous : last;
  draft.remove('actions', last);
  draft.remove('actions', first);
  const hadThrower = ACTION_RULES[first.type].actor === 'thrower' && !isDroppedPull(outcome, first);
  if (hadThrower && liveGameOf(draft.ledger)?.holderId === undefined) notePickup(draft, first.actorId);
}

/** Takes back the latest step, across a point's end and the game's. If that was a point's start, returns what the user had called. */
export function undo(draft: Draft): Partial<LineCall> | null {
  if (isUndoAmbiguous(replayIn(draft))) return null;
  const { game, points } = replayIn(draft);
  const outcome = points.at(-1)?.outcome;
  const last = outcome?.plays.at(-1)?.action;
  const sub = outcome?.point.subs.at(-1);
  const isPickupLatest =
    liveGameOf(draft.ledger)?.isPickup && draft.ledger.notes.pickup?.afterSubs === outcome?.point.subs.length;

  if (!outcome || game.endedAt !== null || outcome.point.cutShort) resumeGame(draft);
  else if (outcome.isScoreOnly && outcome.played.length + outcome.plays.length > 0) {
    draft.update('points', outcome.point, { scoreOnly: null });
  } else if (isPickupLatest) draft.note({ pickup: undefined });
  else if (sub && sub.afterSeq >= (last?.seq ?? 0)) {
    changeSubs(draft, outcome.point, outcome.point.subs.slice(0, -1), sub.inId, sub.outId);
  } else if (last) undoPlay(draft, outcome, last);
  else if (hasPull(outcome.point)) draft.update('points', outcome.point, NO_PULL);
  else {
    removePoint(draft, outcome.point);
    return changesIn(outcome.point, replayIn(draft));
  }
  return null;
}
