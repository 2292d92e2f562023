import type { Action, ActionType, PlayerRef, Point, Side } from '../types/records';
import { memoizeWeak } from '../utils/memoize';
import { ACTION_RULES, flagFor, type Flag, type PointResult, type Situation } from './legality';
import { keyBetween, orderActions, type RivalRuns } from './order';

export interface Play {
  action: Action;
  /** An amber play keeps its credit, unless it follows the point's score. */
  flag: Flag | null;
}

export interface PointOutcome extends Situation {
  point: Point;
  plays: Play[];
  /** Some play is amber. */
  isFlagged: boolean;
  /** Undefined while nobody of ours holds the disc. */
  holderId: PlayerRef | undefined;
  /** The line after substitutions, each substitute in the place of the player they replaced. */
  onField: string[];
  /** Everyone who is credited with the point. */
  played: string[];
  /** How many times we had the disc. */
  possessions: number;
  /** The result was entered without the plays that led to it. */
  isScoreOnly: boolean;
  rivalRuns: RivalRuns[];
  /** The `seq` for a play logged at the end. */
  nextSeq: number;
}

function playOut(point: Point, actions: readonly Action[]): PointOutcome {
  const { counted, rivalries } = orderActions(actions);
  let possession: Side = point.startedOnOffense ? 'us' : 'them';
  let result: PointResult = 'open';
  let holderId: PlayerRef | undefined;
  let possessions = point.startedOnOffense ? 1 : 0;
  const plays: Play[] = [];

  for (const action of counted) {
    const flag = flagFor(action.type, { possession, result });
    plays.push({ action, flag });
    if (flag === 'afterScore') continue;
    // Going on from the possession that the play implies makes one gap one flag.
    const rule = ACTION_RULES[action.type];
    if (flag === 'theyHadDisc' || (rule.needs === 'them' && rule.leaves === 'us')) possessions += 1;
    possession = rule.leaves;
    result = rule.scores ?? 'open';
    holderId = action.type === 'pass' ? action.receiverId : undefined;
  }

  const lastSeq = counted.at(-1)?.seq ?? 0;
  let onField = point.lineup;
  for (const { inId, outId, afterSeq } of point.subs) {
    if (outId === null) continue;
    onField = onField.map((id) => (id === outId ? inId : id));
    if (holderId === outId && afterSeq >= lastSeq) holderId = inId;
  }

  const entered = result === 'open' ? point.scoreOnly : null;
  return {
    point,
    plays,
    isFlagged: plays.some(({ flag }) => flag !== null),
    result: entered ?? result,
    isScoreOnly: entered !== null,
    possession,
    holderId,
    possessions,
    onField: [...new Set(onField)],
    played: [...new Set([...point.lineup, ...point.subs.map(({ inId }) => inId)])],
    rivalRuns: rivalries,
    // Skipping a number keeps a new play out of a run that was set aside.
    nextSeq: keyBetween(rivalries.length > 0 ? Math.max(...actions.map(({ seq }) => seq)) + 1 : lastSeq),
  };
}

const outcomes = memoizeWeak((point: Point) =>
  memoizeWeak((actions: readonly Action[]) => playOut(point, actions)),
);

export const NO_PULL = { pullerId: null, pullHangMs: null, pullOutcome: 'none' } as const;

export function hasPull({ pullerId, pullOutcome, pullHangMs }: Point): boolean {
  return pullerId !== null || pullOutcome !== 'none' || pullHangMs !== null;
}

/** What every point begins with. */
export const POINT_START = {
  subs: [],
  ...NO_PULL,
  scoreOnly: null,
  cutShort: false,
} satisfies Partial<Point>;

const NO_ACTIONS: readonly Action[] = [];

/** Points replay independently and are remembered, so a tap costs one point however long the game is. */
export function replayPoint(point: Point, actions: readonly Action[] = NO_ACTIONS): PointOutcome {
  return outcomes(point)(actions);
}

/** A drop with no thrower as the first play of a point that we received. */
export function isDroppedPull({ point, plays }: PointOutcome, action: Action): boolean {
  return (
    action.type === 'drop' && action.actorId === null && point.startedOnOffense && plays[0]?.action === action
  );
}

/** We are receiving, and nobody has touched the disc yet. */
function awaitsPull({ point, plays }: PointOutcome, holderId: PlayerRef | undefined): boolean {
  return point.startedOnOffense && plays.length === 0 && holderId === undefined;
}

/** Whether the tracker offers a play: it must be legal, and a throw needs a thrower. */
export function canLog(type: ActionType, outcome: PointOutcome, holderId: PlayerRef | undefined): boolean {
  if (flagFor(type, outcome) !== null) return false;
  if (ACTION_RULES[type].actor !== 'thrower' || holderId !== undefined) return true;
  return type === 'drop' && awaitsPull(outcome, holderId);
}
