import type { Action, Game, Point } from '../types/records';
import { byIndex, keyBetween } from './order';
import { replayPoint, type PointOutcome } from './point';

/** A game's facts, in any order, deleted records included. */
interface GameLog {
  game: Game;
  points: readonly Point[];
  /** By point id. */
  actions: Readonly<Record<string, readonly Action[]>>;
}

export const GAME_STATUSES = ['scheduled', 'live', 'final'] as const;

export type GameStatus = (typeof GAME_STATUSES)[number];

export interface PointReplay {
  outcome: PointOutcome;
  /** From 1. */
  number: number;
  /** The score once the point was over. */
  scoreUs: number;
  scoreThem: number;
  /** The same point as other devices tracked it. These are kept and count for nothing. */
  rivals: PointOutcome[];
  /** Two devices tracked the point, or a run of its plays, while apart. */
  hasRivals: boolean;
  /** Nobody scored, yet the game moved on. */
  isUnfinished: boolean;
  needsReview: boolean;
}

/** What a list needs to know of a game. */
export interface GameSummary {
  game: Game;
  status: GameStatus;
  scoreUs: number;
  scoreThem: number;
  /** The first point that needs review. */
  reviewPointId: string | null;
}

export interface GameReplay extends GameSummary {
  points: PointReplay[];
  /** The point in play. */
  current: PointReplay | null;
  /** How many points the first half had, once it is over. */
  halfAfter: number | null;
}

export function halfScoreFor(gameTo: number): number {
  return Math.ceil(gameTo / 2);
}

/** The higher score plus one: what a cap plays to, and the least game-to that leaves a game open. */
export function capScore({ scoreUs, scoreThem }: GameSummary): number {
  return Math.max(scoreUs, scoreThem) + 1;
}

/** Each index's versions, earliest first. There is more than one only after tracking on two devices. */
function versionsByIndex({ points, actions }: GameLog): PointOutcome[][] {
  const groups: PointOutcome[][] = [];
  // Deleting a point deletes its plays, so any that are left were logged on a device that did not know.
  const isKept = ({ id, deleted }: Point): boolean =>
    !deleted || !!actions[id]?.some((action) => !action.deleted);
  for (const point of points.filter(isKept).sort(byIndex)) {
    const outcome = replayPoint(point, actions[point.id]);
    const group = groups.at(-1);
    if (group?.[0]?.point.index === point.index) group.push(outcome);
    else groups.push([outcome]);
  }
  return groups;
}

function isInPlay({ result, point }: PointOutcome): boolean {
  return result === 'open' && !point.cutShort;
}

function findHalf({ halfAfterIndex, halfAtScore }: Game, points: PointReplay[]): number | null {
  if (halfAfterIndex !== null) {
    const indexes = points.map(({ outcome }) => outcome.point.index);
    if (indexes.every((index) => index < halfAfterIndex)) return null;
    return indexes.filter((index) => index <= halfAfterIndex).length;
  }
  if (halfAtScore === null) return null;
  return points.find(({ scoreUs, scoreThem }) => Math.max(scoreUs, scoreThem) >= halfAtScore)?.number ?? null;
}

/** The one pure replay. It never throws, and it discards no recorded point. */
export function replayGame(log: GameLog): GameReplay {
  const { game } = log;
  const counted = versionsByIndex(log).flatMap((versions) => {
    const outcome = versions.find(({ result }) => result !== 'open') ?? versions[0];
    return outcome ? { outcome, rivals: versions.filter((version) => version !== outcome) } : [];
  });
  const won = (side: string): number => counted.filter(({ outcome }) => outcome.result === side).length;
  const isFinal = game.endedAt !== null || Math.max(won('us'), won('them')) >= (game.gameTo ?? Infinity);

  let scoreUs = 0;
  let scoreThem = 0;
  const points = counted.map(({ outcome, rivals }, at): PointReplay => {
    if (outcome.result === 'us') scoreUs += 1;
    if (outcome.result === 'them') scoreThem += 1;
    const isUnfinished = isInPlay(outcome) && (isFinal || at < counted.length - 1);
    const hasRivals = rivals.length + outcome.rivalRuns.length > 0;
    const needsReview = isUnfinished || outcome.isFlagged || outcome.point.deleted || hasRivals;
    return { outcome, number: at + 1, scoreUs, scoreThem, rivals, hasRivals, isUnfinished, needsReview };
  });

  const last = points.at(-1);
  return {
    game,
    status: isFinal ? 'final' : last ? 'live' : 'scheduled',
    scoreUs,
    scoreThem,
    reviewPointId: points.find(({ needsReview }) => needsReview)?.outcome.point.id ?? null,
    points,
    current: last && !isFinal && isInPlay(last.outcome) ? last : null,
    halfAfter: findHalf(game, points),
  };
}

/** Whether we receive the pull that follows the first `after` points; by default, the next one. */
export function receivesPull({ game, points, halfAfter }: GameReplay, after = points.length): boolean {
  const previous = points[after - 1]?.outcome;
  if (!previous) return game.startOffense;
  if (after === halfAfter) return !points[0]?.outcome.point.startedOnOffense;
  // While nobody has scored, whoever has the disc is likeliest to.
  return (previous.result === 'open' ? previous.possession : previous.result) === 'them';
}

/** The `index` for a point that follows the first `after` points; by default, the next one. */
export function indexAfter({ points }: GameReplay, after = points.length): number {
  return keyBetween(points[after - 1]?.outcome.point.index, points[after]?.outcome.point.index);
}

/** Two devices tracked the latest point, so there is no one latest step to take back. */
export function isUndoAmbiguous({ game, points }: GameReplay): boolean {
  return game.endedAt === null && !!points.at(-1)?.hasRivals;
}

export type GameResult = 'won' | 'lost' | 'tied';

/** Null until the game is final. */
export function resultOf({ status, scoreUs, scoreThem }: GameSummary): GameResult | null {
  if (status !== 'final') return null;
  return scoreUs > scoreThem ? 'won' : scoreUs < scoreThem ? 'lost' : 'tied';
}

/** When the game's latest play, or else its latest point, was logged. */
export function lastLoggedAt({ points }: GameReplay): number | null {
  const outcome = points.at(-1)?.outcome;
  return outcome ? (outcome.plays.at(-1)?.action ?? outcome.point).createdAt : null;
}
