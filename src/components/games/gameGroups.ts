import groupBy from 'lodash/groupBy';
import type { GameSummary } from '../../engine/replay';

export interface GroupedGame {
  summary: GameSummary;
  isFirst: boolean;
  isLast: boolean;
}

/** Keeps the games of one day and tournament together, in the order in which the groups first appear. */
export function groupGames(games: readonly GameSummary[]): GroupedGame[] {
  const groups = groupBy(
    games,
    ({ game }) => `${new Date(game.startedAt).toDateString()} ${game.tournament ?? ''}`,
  );
  return Object.values(groups).flatMap((group) =>
    group.map((summary, at) => ({ summary, isFirst: at === 0, isLast: at === group.length - 1 })),
  );
}
