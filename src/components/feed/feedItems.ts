import type { Flag } from '../../engine/legality';
import { isDroppedPull, type PointOutcome } from '../../engine/point';
import type { PlayPlace } from '../../engine/repair';
import type { GameReplay, PointReplay } from '../../engine/replay';
import { memoizeWeak } from '../../utils/memoize';

/** One row of the feed. */
export type FeedItem = { key: string; pointId: string } & (
  | { kind: 'heading'; point: PointReplay }
  | { kind: 'play'; place: PlayPlace }
  | { kind: 'flag'; place: PlayPlace; flag: Flag }
  | { kind: 'addPlay'; at: number }
  | { kind: 'rivals' | 'unfinished' | 'deleted' }
  | { kind: 'half'; point: PointReplay }
);

/** Remembered, so that an edit costs one point however long the game is. */
const playItems = memoizeWeak((outcome: PointOutcome) =>
  outcome.plays.flatMap((play, at): FeedItem[] => {
    const { action, flag } = play;
    const item = {
      kind: 'play',
      key: action.id,
      pointId: action.pointId,
      place: { outcome, at, play },
    } as const;
    return flag ? [item, { ...item, kind: 'flag', key: `flag/${action.id}`, flag }] : [item];
  }),
);

/** The game in order: each point's heading, its plays, and what it needs. */
export function feedItems({ points, halfAfter }: GameReplay, isEditable: boolean): FeedItem[] {
  return points.flatMap((point) => {
    const { outcome, hasRivals, isUnfinished, number } = point;
    const pointId = outcome.point.id;
    const item = <Kind extends string>(kind: Kind): { kind: Kind; key: string; pointId: string } => ({
      kind,
      key: `${kind}/${pointId}`,
      pointId,
    });
    const items: FeedItem[] = [{ ...item('heading'), point }];
    if (hasRivals) items.push(item('rivals'));
    if (outcome.point.deleted) items.push(item('deleted'));
    items.push(...playItems(outcome));
    if (isUnfinished) items.push(item('unfinished'));
    else if (isEditable && outcome.result === 'open')
      items.push({ ...item('addPlay'), at: outcome.plays.length });
    if (number === halfAfter) items.push({ ...item('half'), point });
    return items;
  });
}

function shownBy(item: FeedItem): unknown[] {
  if (item.kind === 'play') {
    const { outcome, play } = item.place;
    return [play.action, play.flag, isDroppedPull(outcome, play.action)];
  }
  if (item.kind !== 'heading') return [item];
  const { outcome, number, scoreUs, scoreThem, isUnfinished } = item.point;
  return [outcome, number, scoreUs, scoreThem, isUnfinished];
}

/** Each replay makes new items, though most of them show what they did before. */
export function looksTheSame(before: FeedItem, after: FeedItem): boolean {
  const shown = shownBy(after);
  return shownBy(before).every((value, at) => value === shown[at]);
}
