import type { Action, Point } from '../types/records';
import { ACTION_RULES } from './legality';

interface Logged {
  id: string;
  createdAt: number;
}

function byCreation(a: Logged, b: Logged): number {
  return a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1);
}

export function byIndex(a: Point, b: Point): number {
  return a.index - b.index || byCreation(a, b);
}

function bySeq(a: Action, b: Action): number {
  return a.seq - b.seq || byCreation(a, b);
}

/** A sort key for a new item: the next whole number at the end of a list, a midpoint anywhere else. */
export function keyBetween(before = 0, after?: number): number {
  return after === undefined ? Math.floor(before) + 1 : (before + after) / 2;
}

/** Runs of plays that devices logged from one `seq` while apart. The first is the one that counts. */
export type RivalRuns = Action[][];

export function reachesScore(run: readonly Action[]): boolean {
  return run.some(({ type }) => ACTION_RULES[type].scores);
}

/** What one device logged from `first` on without a gap. A play deleted since leaves no gap. */
function runFrom(first: Action, sorted: readonly Action[]): Action[] {
  if (!Number.isInteger(first.seq)) return [first];
  const run: Action[] = [];
  let reached = first.seq;
  for (const action of sorted) {
    if (action.loggedBy !== first.loggedBy || action.seq < first.seq || !Number.isInteger(action.seq))
      continue;
    if (action.seq > reached + 1) break;
    reached = action.seq;
    if (!action.deleted) run.push(action);
  }
  return run;
}

/** A point's plays in order. Of rival runs, the one that reaches a score counts, else the earlier. */
export function orderActions(actions: readonly Action[]): { counted: Action[]; rivalries: RivalRuns[] } {
  const sorted = [...actions].sort(bySeq);
  const rivalries: RivalRuns[] = [];
  let counted = sorted.filter((action) => !action.deleted);
  for (;;) {
    const fork = counted.find((action, at, all) => {
      const next = all[at + 1];
      return next?.seq === action.seq && next.loggedBy !== action.loggedBy;
    });
    if (!fork) return { counted, rivalries };
    const runs = counted
      .filter((action) => action.seq === fork.seq)
      .filter((action, at, tied) => tied.findIndex(({ loggedBy }) => loggedBy === action.loggedBy) === at)
      .map((first) => runFrom(first, sorted));
    const ranked = [...runs.filter(reachesScore), ...runs.filter((run) => !reachesScore(run))];
    const setAside = new Set(ranked.slice(1).flat());
    counted = counted.filter((action) => !setAside.has(action));
    rivalries.push(ranked);
  }
}
