import type { Majority, Player } from '../types/records';
import type { GameReplay } from './replay';

export type Ratio = Record<Majority, number>;

export function otherMajority(majority: Majority): Majority {
  return majority === 'mmp' ? 'fmp' : 'mmp';
}

/**
 * The majority on the point that follows the first `after`; by default, the next one.
 * Rule A runs A, B, B, A, A, B, B… Rule B is picked each point, so the last pick is the best guess.
 */
export function majorityAfter({ game, points }: GameReplay, after = points.length): Majority | null {
  if (game.ratioRule === 'none') return null;
  if (game.ratioRule === 'B') return points[after - 1]?.outcome.point.majority ?? game.firstMajority;
  return (after + 1) % 4 <= 1 ? game.firstMajority : otherMajority(game.firstMajority);
}

export function ratioFor(lineSize: number, majority: Majority): Ratio {
  const more = Math.ceil(lineSize / 2);
  return majority === 'mmp' ? { mmp: more, fmp: lineSize - more } : { mmp: lineSize - more, fmp: more };
}

export function countMatches(players: readonly Player[]): Ratio {
  const count = (match: Majority): number =>
    players.filter(({ genderMatch }) => genderMatch === match).length;
  return { mmp: count('mmp'), fmp: count('fmp') };
}

/** A player with no gender match can take either place. */
export function fitsRatio(players: readonly Player[], ratio: Ratio | null): boolean {
  const { mmp, fmp } = countMatches(players);
  return !ratio || (mmp <= ratio.mmp && fmp <= ratio.fmp);
}
