import { conformPlay, type PlayDetails } from '../../engine/legality';
import { majorityAfter } from '../../engine/mixed';
import { keyBetween } from '../../engine/order';
import {
  conformSubs,
  findPlay,
  findPoint,
  isSelfThrow,
  knockOns,
  linkedPlays,
  linksAcross,
  type Links,
  type Place,
} from '../../engine/repair';
import { receivesPull } from '../../engine/replay';
import { canEdit } from '../../types/account';
import type { Action, Fields, Point, Side } from '../../types/records';
import type { Draft } from '../draft';
import { gameKey } from '../ledger';
import type { Store } from '../store';
import { replayOf } from '../views';
import { endGame, replayIn, resumeGame, updateGame } from './games';
import { copyPoint, createAction, createPoint, removePoint } from './points';

// A repair of something that another device has deleted meanwhile does nothing.

/** A game that was ended by hand resumes when `change` takes its last goal away. */
function resumingIfReopened(draft: Draft, change: () => void): void {
  const { game, points } = replayIn(draft);
  const lastDecided = points.findLast(({ outcome }) => outcome.result !== 'open')?.outcome.point;
  change();
  if (game.endedAt === null || !lastDecided) return;
  const outcome = findPoint(replayIn(draft), lastDecided.id)?.outcome;
  if (outcome?.result === 'open' && !outcome.point.cutShort) resumeGame(draft);
}

/** A linked play stays as it is where following would have a player throw to themselves. */
function followChain(draft: Draft, links: Links, play: PlayDetails): void {
  for (const { action } of knockOns(links, play)) {
    if (!isSelfThrow(action)) draft.update('actions', action, conformPlay(action));
  }
}

/** With `keepChain`, a new receiver also throws the next play, and a new thrower also catches the pass before. */
export function editPlay(draft: Draft, actionId: string, details: PlayDetails, keepChain = true): void {
  const place = findPlay(replayIn(draft), actionId);
  const play = conformPlay(details);
  if (!place || isSelfThrow(play)) return;
  resumingIfReopened(draft, () => draft.update('actions', place.play.action, play));
  if (keepChain) followChain(draft, linkedPlays(place), play);
}

function seqAt({ outcome: { plays, nextSeq }, at }: Place): number {
  const after = plays[at]?.action.seq;
  return after === undefined ? nextSeq : keyBetween(plays[at - 1]?.action.seq, after);
}

/** Adds the point's play number `at`, from 0. `keepChain` works as in `editPlay`. */
export function insertPlay(
  draft: Draft,
  pointId: string,
  at: number,
  details: PlayDetails,
  keepChain = false,
): void {
  const outcome = findPoint(replayIn(draft), pointId)?.outcome;
  const play = conformPlay(details);
  if (!outcome || isSelfThrow(play)) return;
  createAction(draft, outcome.point, seqAt({ outcome, at }), play);
  if (keepChain) followChain(draft, linksAcross({ outcome, at }), play);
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

/** A delete is final, so the play comes back under a new id. False when its point is gone. */
export function restorePlay(draft: Draft, { action, endedAt }: DeletedPlay): boolean {
  const outcome = findPoint(replayIn(draft), action.pointId)?.outcome;
  if (!outcome) return false;
  // Sharing a `seq` with a play added since would read as two devices' rival runs.
  const at = outcome.plays.findIndex((play) => play.action.seq === action.seq);
  const isTaken = at >= 0 && outcome.rivalRuns.length === 0;
  draft.create('actions', { ...action, seq: isTaken ? seqAt({ outcome, at }) : action.seq });
  if (endedAt !== null) {
    endGame(draft);
    updateGame(draft, { endedAt });
  }
  return true;
}

/** Restores a play whose game may have left memory. False when the game, the point or the role is gone. */
export function undoDelete(store: Store, deleted: DeletedPlay): Promise<boolean> {
  const key = gameKey(deleted.action.gameId);
  return store.using(key, (ledger) => {
    if (!ledger || !replayOf(ledger) || !canEdit(store.roleIn(ledger.teamId))) return false;
    return store.edit(key, (draft) => restorePlay(draft, deleted));
  });
}

type PointChanges = Partial<Omit<Fields<'points'>, 'gameId' | 'index' | 'createdAt'>>;

/** Substitutions follow a changed line, and a point that we received has no puller of ours. */
export function editPoint(draft: Draft, pointId: string, changes: PointChanges): void {
  const point = findPoint(replayIn(draft), pointId)?.outcome.point;
  if (!point) return;
  const conformed = { ...changes };
  if (changes.lineup ?? changes.subs) conformed.subs = conformSubs({ ...point, ...changes });
  if (changes.startedOnOffense) conformed.pullerId = null;
  resumingIfReopened(draft, () => draft.update('points', point, conformed));
}

/** Adds a missed point, as a score only, after the first `after` points. */
export function insertScoreOnlyPoint(draft: Draft, after: number, scoredBy: Side): Point {
  const replay = replayIn(draft);
  return createPoint(draft, after, {
    lineup: [],
    scoreOnly: scoredBy,
    startedOnOffense: receivesPull(replay, after),
    majority: majorityAfter(replay, after),
  });
}

/** The point's plays go with it. */
export function deletePoint(draft: Draft, pointId: string): void {
  const replay = replayOf(draft.ledger);
  const point = replay && findPoint(replay, pointId)?.outcome.point;
  if (point) removePoint(draft, point);
}

/** Keeps a point that another device deleted before it saw these plays. A delete is final, so it gets a new id. */
export function keepDeletedPoint(draft: Draft, pointId: string): void {
  const point = findPoint(replayIn(draft), pointId)?.outcome.point;
  if (!point?.deleted) return;
  copyPoint(draft, draft.ledger, point, point.gameId);
  removePoint(draft, point);
}
