import orderBy from 'lodash/orderBy';
import type { MarkedSession, Marks } from '../engine/attendance';
import { memoizeWeak } from '../utils/memoize';
import { recordsIn, type Ledger, type Stored } from './ledger';

const marksOf = memoizeWeak((marks: readonly Stored<'marks'>[]): Marks =>
  Object.fromEntries(
    marks.filter(({ deleted }) => !deleted).map(({ playerId, status }) => [playerId, status]),
  ),
);

/** An attendance ledger's sessions, latest first. */
export const sessionsOf = memoizeWeak((ledger: Ledger): readonly MarkedSession[] => {
  const sessions = recordsIn(ledger, 'sessions').filter(({ deleted }) => !deleted);
  return orderBy(sessions, ['date', 'createdAt', 'id'], ['desc', 'desc', 'asc']).map((session) => ({
    session,
    marks: marksOf(recordsIn(ledger, 'marks', session.id)),
  }));
});
