import sortBy from 'lodash/sortBy';
import { keyBetween, reachesScore } from '../../engine/order';
import type { Draft } from '../draft';
import { replayIn } from './games';

// These settle what two devices tracked while apart. Without `keepId`, every version is kept.

/** Keeps one version of a point, by its id, or makes the versions successive points. */
export function resolveRivalPoints(draft: Draft, pointId: string, keepId?: string): void {
  const { points } = replayIn(draft);
  const counted = points.find(({ outcome }) => outcome.point.id === pointId);
  if (!counted) return;
  const versions = [counted.outcome, ...counted.rivals];
  if (keepId !== undefined) {
    if (!versions.some(({ point }) => point.id === keepId)) return;
    for (const { point } of versions) if (point.id !== keepId) draft.remove('points', point);
    return;
  }
  const nextIndex = points[counted.number]?.outcome.point.index;
  let { index } = counted.outcome.point;
  for (const { point } of counted.rivals) {
    index = keyBetween(index, nextIndex);
    draft.update('points', point, { index });
  }
}

/** Keeps one of a point's first rival runs, by its first play's id, or joins them with a scoring run last. */
export function resolveRivalRuns(draft: Draft, pointId: string, keepId?: string): void {
  const outcome = replayIn(draft).points.find((point) => point.outcome.point.id === pointId)?.outcome;
  const runs = outcome?.rivalRuns[0];
  const fork = runs?.[0]?.[0];
  if (!outcome || !runs || !fork) return;
  if (keepId !== undefined) {
    const others = runs.filter(([first]) => first?.id !== keepId);
    if (others.length < runs.length) for (const action of others.flat()) draft.remove('actions', action);
    return;
  }
  // The counted run is followed by whatever was logged or inserted since.
  const counted = outcome.plays.map(({ action }) => action).filter(({ seq }) => seq >= fork.seq);
  sortBy([counted, ...runs.slice(1)], reachesScore)
    .flat()
    .forEach((action, at) => draft.update('actions', action, { seq: Math.ceil(fork.seq) + at }));
}
