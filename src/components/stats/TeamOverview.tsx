import { useState, type ReactElement } from 'react';
import type { Stats, TeamCounts } from '../../engine/counts';
import { signed, TEAM_STATS } from '../../engine/measures';
import type { GameSummary } from '../../engine/replay';
import { Box, Columns, Deferred } from '../ui';
import { GameFigures } from './GameFigures';
import { KeyFigures } from './KeyFigures';
import { TagSummary } from './TagSummary';
import { TeamFigures } from './TeamFigures';
import { Trend } from './Trend';

const TRENDS = ['margin', 'holdRate', 'breakRate', 'completionRate', 'turns'] as const;

interface TeamOverviewProps {
  team: TeamCounts;
  games: readonly { summary: GameSummary; stats: Stats }[];
  onOpenGame: (gameId: string) => void;
}

export function TeamOverview({ team, games, onOpenGame }: TeamOverviewProps): ReactElement {
  const [stat, setStat] = useState<(typeof TRENDS)[number]>('margin');
  const bars = games.map(({ summary, stats }) => ({
    ...summary,
    figure: stat === 'margin' ? signed(summary.scoreUs - summary.scoreThem) : TEAM_STATS[stat](stats.team),
  }));
  return (
    <Box paddingTop="l">
      <KeyFigures team={team} />
      <Columns>
        <Trend stats={TRENDS} stat={stat} onChange={setStat} bars={bars} onOpenGame={onOpenGame} />
        <Deferred>
          <GameFigures games={bars} onOpenGame={onOpenGame} />
        </Deferred>
      </Columns>
      <Deferred>
        <TeamFigures team={team} />
        <TagSummary counts={team} />
      </Deferred>
    </Box>
  );
}
