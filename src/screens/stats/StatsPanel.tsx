import isEmpty from 'lodash/isEmpty';
import type { ReactElement } from 'react';
import { BestTogether } from '../../components/stats/BestTogether';
import { Leaderboards } from '../../components/stats/Leaderboards';
import { NoPlayerStats } from '../../components/stats/NoPlayerStats';
import { Passes } from '../../components/stats/Passes';
import { PlayerStats } from '../../components/stats/PlayerStats';
import { PlayingTime } from '../../components/stats/PlayingTime';
import { TeamOverview } from '../../components/stats/TeamOverview';
import { Columns } from '../../components/ui';
import { playerRows } from '../../engine/playerRows';
import type { GamesStats } from '../../hooks/useStats';
import { t } from '../../i18n';
import type { TeamView } from '../../types/views';
import { useStatLinks } from './useStatLinks';

const TABS = ['team', 'leaders', 'players', 'passes', 'lines'] as const;

export type StatsTab = (typeof TABS)[number];

export const STATS_TABS = TABS.map((value) => ({ value, label: t(`stats.tabs.${value}`) }));

interface StatsPanelProps {
  tab: StatsTab;
  stats: GamesStats;
  view: TeamView;
}

export function StatsPanel({ tab, stats: { total, games }, view }: StatsPanelProps): ReactElement {
  const { onOpenPlayer, onOpenGame } = useStatLinks(view.team.id);
  const roster = view.playersById;
  const rows = playerRows(total, roster);
  switch (tab) {
    case 'team':
      return <TeamOverview team={total.team} games={games} onOpenGame={onOpenGame} />;
    case 'leaders':
      return <Leaderboards rows={rows} onOpenPlayer={onOpenPlayer} />;
    case 'players':
      return <PlayerStats rows={rows} onOpenPlayer={onOpenPlayer} />;
    case 'passes':
      return <Passes stats={total} rows={rows} roster={roster} />;
    case 'lines':
      if (isEmpty(total.lines)) return <NoPlayerStats />;
      return (
        <Columns>
          <BestTogether lines={total.lines} roster={roster} />
          <PlayingTime rows={rows} team={total.team} onOpenPlayer={onOpenPlayer} />
        </Columns>
      );
  }
}
