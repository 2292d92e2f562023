import maxBy from 'lodash/maxBy';
import type { Side } from '../types/records';
import type { TeamCounts } from './counts';
import { theirBreaks, turns } from './figures';
import type { PointOutcome } from './point';
import type { GameReplay, PointReplay } from './replay';
import { gameStats } from './stats';

const SHORTEST_RUN = 3;
export const TURN_KINDS = ['throwaways', 'drops', 'stalls'] as const;

interface Score {
  scoreUs: number;
  scoreThem: number;
}

export interface Run {
  side: Side;
  length: number;
  from: Score;
  to: Score;
}

export interface TurnSource {
  total: number;
  /** The commonest kind, and how many were of it. */
  kind: (typeof TURN_KINDS)[number];
  ofKind: number;
  hucks: number;
}

/** The facts that a recap tells in sentences. */
export interface Story {
  ourBreaks: number;
  theirBreaks: number;
  run: Run | null;
  /** Null when no possession of ours was tracked. */
  turns: TurnSource | null;
}

/** The team that pulled scored. */
export function isBreak({ point, result }: PointOutcome): boolean {
  return result === (point.startedOnOffense ? 'them' : 'us');
}

type Verdict = 'hold' | 'break' | 'theirHold' | 'theirBreak' | 'unfinished' | 'cutShort' | 'inPlay';

/** How a point ended, or why it has not. */
export function verdictOf({ outcome, isUnfinished }: Pick<PointReplay, 'outcome' | 'isUnfinished'>): Verdict {
  if (outcome.result === 'us') return isBreak(outcome) ? 'break' : 'hold';
  if (outcome.result === 'them') return isBreak(outcome) ? 'theirBreak' : 'theirHold';
  return isUnfinished ? 'unfinished' : outcome.point.cutShort ? 'cutShort' : 'inPlay';
}

/** The earliest of the longest runs of unanswered goals, if it is long enough to tell of. */
function longestRun({ points }: GameReplay): Run | null {
  const runs: Run[] = [];
  for (const { outcome, scoreUs, scoreThem } of points) {
    if (outcome.result === 'open') continue;
    const to = { scoreUs, scoreThem };
    const last = runs.at(-1);
    if (last?.side === outcome.result) Object.assign(last, { length: last.length + 1, to });
    else runs.push({ side: outcome.result, length: 1, from: last?.to ?? { scoreUs: 0, scoreThem: 0 }, to });
  }
  const longest = maxBy(runs, 'length');
  return longest && longest.length >= SHORTEST_RUN ? longest : null;
}

function turnSource(team: TeamCounts): TurnSource | null {
  if (team.oPossessions + team.dPossessions === 0) return null;
  const kind = TURN_KINDS.reduce((most, next) => (team[next] > team[most] ? next : most));
  return {
    total: turns(team),
    kind,
    ofKind: team[kind],
    hucks: kind === 'throwaways' ? team.hucksThrownAway : 0,
  };
}

/** Null until someone has scored. */
export function storyOf(replay: GameReplay): Story | null {
  if (replay.scoreUs + replay.scoreThem === 0) return null;
  const { team } = gameStats(replay);
  return {
    ourBreaks: team.breaks,
    theirBreaks: theirBreaks(team),
    run: longestRun(replay),
    turns: turnSource(team),
  };
}
