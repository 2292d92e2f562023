import partition from 'lodash/partition';
import { keyBetween, reachesScore } from '../../engine/order';
import { findPoint } from '../../engine/repair';
import type { Action } from '../../types/records';
import type { Draft } from '../draft';
import { replayIn } from './games';
import { removePoint } from './points';

// These settle what two devices tracked while apart. Without `keepId`, every version is kept.

/** Keeps one version of a point, by its id, or makes the versions successive points. */
export function resolveRivalPoints(draft: Draft, pointId: string, keepId?: string): void {
  const replay = replayIn(draft);
  const counted = findPoint(replay, pointId);
  if (!counted) return;
  const versions = [counted.outcome, ...counted.rivals];
  if (keepId !== undefined) {
    if (!versions.some(({ point }) => point.id === keepId)) return;
    for (const { point } of versions) if (point.id !== keepId) removePoint(draft, point);
    return;
  }
  const nextIndex = replay.points[counted.number]?.outcome.point.index;
  let { index } = counted.outcome.point;
  for (const { point } of counted.rivals) {
    index = keyBetween(index, nextIndex);
    draft.update('points', point, { index });
  }
}

/** Spaces plays evenly, since a long run would use up the precision of repeated midpoints. */
function moveBetween(draft: Draft, actions: readonly Action[], from = 0, to?: number): void {
  const step = to === undefined ? 1 : (to - from) / (actions.length + 1);
  actions.forEach((action, at) => draft.update('actions', action, { seq: from + step * (at + 1) }));
}

/** Keeps one of a point's first rival runs, by its first play's id, or joins them with a scoring run last. */
export function resolveRivalRuns(draft: Draft, pointId: string, keepId?: string): void {
  const outcome = findPoint(replayIn(draft), pointId)?.outcome;
  const runs = outcome?.rivalRuns[0];
  if (!outcome || !runs) return;
  if (keepId !== undefined) {
    const others = runs.filter(([first]) => first?.id !== keepId);
    if (others.length < runs.length) for (const action of others.flat()) draft.remove('actions', action);
    return;
  }
  // Only the runs that were set aside move, so a later rivalry in the point stays as it is.
  const [counted = [], ...setAside] = runs;
  const [before, after] = partition(setAside, (run) => reachesScore(counted) && !reachesScore(run));
  const actions = outcome.plays.map(({ action }) => action);
  const first = actions.findIndex((action) => counted.includes(action));
  const last = actions.findLastIndex((action) => counted.includes(action));
  moveBetween(draft, before.flat(), actions[first - 1]?.seq, actions[first]?.seq);
  moveBetween(draft, after.flat(), actions[last]?.seq, actions[last + 1]?.seq);
}
