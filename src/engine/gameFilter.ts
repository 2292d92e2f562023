import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';
import { nameOrder } from '../utils/nameOrder';
import { resultOf, type GameResult, type GameSummary } from './replay';

export type GameField = 'tournament' | 'opponent';

// Names are typed anew for each game, so case does not tell two apart.
const fold = (name: string | null): string | undefined => name?.toLowerCase();

/** The tournaments or the opponents of these games, from A to Z. */
export function namesIn(games: readonly GameSummary[], field: GameField): string[] {
  const names = games.flatMap(({ game }) => game[field] ?? []);
  return sortBy(uniqBy(names, fold), nameOrder);
}

interface Narrowed {
  /** Null when no game bears the name that was asked for. Then every game is kept. */
  name: string | null;
  games: readonly GameSummary[];
}

export function narrow(games: readonly GameSummary[], field: GameField, name: string | null): Narrowed {
  const matches = name === null ? [] : games.filter(({ game }) => fold(game[field]) === fold(name));
  return matches[0] ? { name: matches[0].game[field], games: matches } : { name: null, games };
}

export interface TeamRecord extends Record<GameResult, number> {
  live: number;
  scoreUs: number;
  scoreThem: number;
}

/** A live game's goals count, as its stats do, but it is not yet won or lost. */
export function recordOf(games: readonly GameSummary[]): TeamRecord {
  const ending = (result: GameResult): number => games.filter((game) => resultOf(game) === result).length;
  return {
    won: ending('won'),
    lost: ending('lost'),
    tied: ending('tied'),
    live: games.filter(({ status }) => status === 'live').length,
    scoreUs: sumBy(games, 'scoreUs'),
    scoreThem: sumBy(games, 'scoreThem'),
  };
}
