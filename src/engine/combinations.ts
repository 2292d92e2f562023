import orderBy from 'lodash/orderBy';
import { memoizeWeak } from '../utils/memoize';
import {
  noPointCounts,
  POINT_COUNTS,
  rowKey,
  rowPlayers,
  type ConnectionCounts,
  type PointCounts,
  type Stats,
  type Table,
} from './counts';
import { breakRate, holdRate } from './figures';
import { percent } from './measures';
import { rank, type Ranked } from './ranking';

/** Every two players who shared a point, with the points that they shared. */
export const pairsOf = memoizeWeak((lines: Table<PointCounts>): Table<PointCounts> => {
  const pairs: Table<PointCounts> = {};
  for (const [key, line] of Object.entries(lines)) {
    const ids = rowPlayers(key);
    for (const [at, first] of ids.entries()) {
      for (const second of ids.slice(at + 1)) {
        const pair = (pairs[rowKey([first, second])] ??= noPointCounts());
        for (const name of POINT_COUNTS) pair[name] += line[name];
      }
    }
  }
  return pairs;
});

const GROUP_RATES = { holdRate, breakRate };

export type GroupStat = keyof typeof GROUP_RATES;

/** Pairs or lines that won such a point, as their players' ids, best first. */
export function bestGroups(groups: Table<PointCounts>, stat: GroupStat): Ranked<string[]>[] {
  return rank(Object.entries(groups), ([, counts]) => percent(GROUP_RATES[stat](counts)))
    .filter(({ figure }) => figure.value)
    .map(({ item: [key], ...ranked }) => ({ ...ranked, item: rowPlayers(key) }));
}

export interface Connection extends ConnectionCounts {
  throwerId: string;
  receiverId: string;
}

/** Who threw to whom, most completions first. */
export const connectionsOf = memoizeWeak(({ connections }: Stats): Connection[] =>
  orderBy(
    Object.entries(connections).map(([key, counts]) => {
      const [throwerId = '', receiverId = ''] = rowPlayers(key);
      return { throwerId, receiverId, ...counts };
    }),
    ['completions', 'goals'],
    ['desc', 'desc'],
  ),
);
