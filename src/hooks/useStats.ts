import { useEffect, useMemo, useState } from 'react';
import { useSession } from '../context/SessionContext';
import type { Stats } from '../engine/counts';
import type { GameSummary } from '../engine/replay';
import { addUp, type Totals } from '../engine/totals';
import { gameKey } from '../store/ledger';
import type { Store } from '../store/store';
import type { Loadable } from '../types/views';
import { useStoreValue } from './useStoreValue';

export interface GamesStats {
  total: Stats;
  /** In the order in which the games were given. */
  games: { summary: GameSummary; stats: Stats }[];
}

/** Reads games' stats from the store, giving the same result until one of them changes. */
function createReader(): (store: Store, summaries: readonly GameSummary[]) => GamesStats | null {
  let totals: Totals | undefined;
  let last: GamesStats | null = null;
  return (store, summaries) => {
    const games: GamesStats['games'] = [];
    for (const summary of summaries) {
      const stats = store.stats(gameKey(summary.game.id));
      if (stats === undefined) return null;
      if (stats) games.push({ summary, stats });
    }
    const isSame = games.every(
      ({ summary, stats }, at) => last?.games[at]?.stats === stats && last.games[at].summary === summary,
    );
    if (isSame && last?.games.length === games.length) return last;
    totals = addUp(
      games.map(({ stats }) => stats),
      totals,
    );
    last = { total: totals.stats, games };
    return last;
  };
}

/** Each game's stats and their total, from the per-game cache. No game is replayed unless it changed. */
export function useGamesStats(summaries: readonly GameSummary[]): Loadable<GamesStats> {
  const { store } = useSession();
  const [read] = useState(createReader);
  const [hasFailed, setFailed] = useState(false);
  const value = useStoreValue((current) => read(current, summaries));
  const keys = useMemo(() => summaries.map(({ game }) => gameKey(game.id)), [summaries]);

  useEffect(() => {
    if (!value && !hasFailed) store.loadStats(keys).catch(() => setFailed(true));
  }, [store, keys, value, hasFailed]);

  if (value) return { state: 'ready', value };
  return hasFailed ? { state: 'failed', retry: () => setFailed(false) } : { state: 'loading' };
}
