import { hasPull } from '../../engine/point';
import type { FeedItem } from './feedItems';

// Every row's height follows from its data, so the list can open anywhere without rendering what lies above.

/** The space above each point's card, and below the last. */
export const POINT_GAP = 16;

const CAPTION_LINE = 18;
const HEIGHTS: Record<FeedItem['kind'], number> = {
  heading: POINT_GAP + 52 + CAPTION_LINE,
  play: 48,
  addPlay: 48,
  flag: 68,
  rivals: 72,
  unfinished: 72,
  deleted: 72,
  half: POINT_GAP + 28,
};

export interface FeedCell {
  item: FeedItem;
  index: number;
  offset: number;
  length: number;
  /** The last row of its point's card. */
  isLast: boolean;
}

function extraLines(item: FeedItem): number {
  if (item.kind === 'play') return Number(item.place.play.action.tags.length > 0);
  if (item.kind !== 'heading') return 0;
  const { point } = item.point.outcome;
  return [point.lineup.length > 0, point.subs.length > 0, hasPull(point)].filter(Boolean).length;
}

export function layOut(items: readonly FeedItem[], fontScale: number): FeedCell[] {
  let end = 0;
  return items.map((item, index) => {
    const length = Math.ceil((HEIGHTS[item.kind] + CAPTION_LINE * extraLines(item)) * Math.max(1, fontScale));
    const next = items[index + 1];
    end += length;
    return {
      item,
      index,
      offset: end - length,
      length,
      isLast: next?.pointId !== item.pointId || next.kind === 'half',
    };
  });
}

/** The earliest row that can be at the top while `cell` is wholly in view. */
function topToShow(cells: readonly FeedCell[], cell: FeedCell | undefined, height: number): number {
  if (!cell) return 0;
  const top = cell.offset + cell.length + POINT_GAP - height;
  return cells.find(({ offset }) => offset >= top)?.index ?? cell.index;
}

export function topForEnd(cells: readonly FeedCell[], height: number): number {
  return topToShow(cells, cells.at(-1), height);
}

/** A point's heading, unless what it needs reviewed would then be out of view. */
export function topForPoint(
  cells: readonly FeedCell[],
  pointId: string | undefined,
  height: number,
): number | undefined {
  const [heading, ...rows] = cells.filter(({ item }) => item.pointId === pointId);
  if (!heading) return undefined;
  const problem = rows.find(({ item }) => ['rivals', 'flag', 'unfinished'].includes(item.kind));
  return Math.min(Math.max(heading.index, topToShow(cells, problem, height)), topForEnd(cells, height));
}
