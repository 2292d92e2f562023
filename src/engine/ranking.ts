import clamp from 'lodash/clamp';
import orderBy from 'lodash/orderBy';
import type { Figure } from './measures';

/** A sample is small below a quarter of the list's largest, so one rule suits a game and a season. */
const SMALL_SAMPLE = { shareOfLargest: 1 / 4, alwaysBelow: 5, neverFrom: 20 };

export type Direction = 'asc' | 'desc';

export interface Ranked<T> {
  item: T;
  figure: Figure;
  isSmallSample: boolean;
}

/**
 * Orders by value, keeping the given order between equals. In either direction small samples come last,
 * the larger first, so that 1 of 1 never stands above 45 of 50.
 */
export function rank<T>(
  items: readonly T[],
  figureOf: (item: T) => Figure,
  direction: Direction = 'desc',
): Ranked<T>[] {
  const entries = items.map((item) => ({ item, figure: figureOf(item) }));
  const sampleOf = ({ figure }: { figure: Figure }): number => figure.rate?.of ?? 0;
  const largest = entries.reduce((most, entry) => Math.max(most, sampleOf(entry)), 0);
  const { shareOfLargest, alwaysBelow, neverFrom } = SMALL_SAMPLE;
  const enough = clamp(largest * shareOfLargest, alwaysBelow, neverFrom);
  return orderBy(
    entries,
    [(entry) => Math.min(sampleOf(entry), enough), ({ figure }) => figure.value, sampleOf],
    ['desc', direction, 'desc'],
  ).map((entry) => ({
    ...entry,
    isSmallSample: entry.figure.rate !== undefined && sampleOf(entry) < enough,
  }));
}
