import { conformPlay, type PlayDetails } from '../../engine/legality';
import type { LineCall } from '../../engine/lines';
import { POINT_START } from '../../engine/point';
import { indexAfter } from '../../engine/replay';
import type { Action, Fields, Point } from '../../types/records';
import type { Draft } from '../draft';
import { recordsIn, type Ledger } from '../ledger';
import { replayIn } from './games';

// The steps on points and plays that tracking and repairs share.

export function createPoint(
  draft: Draft,
  after: number,
  fields: LineCall & Partial<Fields<'points'>>,
): Point {
  const replay = replayIn(draft);
  return draft.create('points', {
    gameId: replay.game.id,
    index: indexAfter(replay, after),
    ...POINT_START,
    createdAt: draft.author.now,
    ...fields,
  });
}

export function createAction(draft: Draft, point: Point, seq: number, details: PlayDetails): Action {
  const { deviceId, now } = draft.author;
  const place = { gameId: point.gameId, pointId: point.id, seq };
  return draft.create('actions', { ...conformPlay(details), ...place, loggedBy: deviceId, createdAt: now });
}

/** Deletes its plays too. Any that turn up later were logged elsewhere meanwhile, and bring the point up for review. */
export function removePoint(draft: Draft, point: Point): void {
  for (const action of recordsIn(draft.ledger, 'actions', point.id)) draft.remove('actions', action);
  draft.remove('points', point);
}

/** Makes a point of `source` again under a new id, with its plays. */
export function copyPoint(draft: Draft, source: Ledger, point: Point, gameId: string): void {
  const pointId = draft.create('points', { ...point, gameId }).id;
  for (const action of recordsIn(source, 'actions', point.id)) {
    if (!action.deleted) draft.create('actions', { ...action, gameId, pointId });
  }
}
