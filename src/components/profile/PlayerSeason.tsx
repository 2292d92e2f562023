import { useState, type ReactElement } from 'react';
import type { Stats } from '../../engine/counts';
import { pointsPlayed } from '../../engine/figures';
import { PLAYER_STATS, readings } from '../../engine/measures';
import type { GameSummary } from '../../engine/replay';
import { t } from '../../i18n';
import { contributions } from '../../i18n/statText';
import type { PlayersById } from '../../types/views';
import { GameFigures } from '../stats/GameFigures';
import { StatTiles } from '../stats/StatTiles';
import { TagSummary } from '../stats/TagSummary';
import { Trend } from '../stats/Trend';
import { Columns, EmptyState, Section } from '../ui';
import { Partners } from './Partners';

const TRENDS = ['plusMinus', 'goals', 'assists', 'blocks', 'turns', 'pointsPlayed'] as const;
const MORE = [
  'throwaways',
  'drops',
  'stalls',
  'hockeyAssists',
  'attempts',
  'huckRate',
  'holdRate',
  'breakRate',
] as const;

interface PlayerSeasonProps {
  playerId: string;
  total: Stats;
  games: readonly { summary: GameSummary; stats: Stats }[];
  roster: PlayersById;
  onOpenPlayer: (playerId: string) => void;
  onOpenGame: (gameId: string) => void;
}

/** What follows a profile's totals. */
export function PlayerSeason({
  playerId,
  total,
  games,
  roster,
  onOpenPlayer,
  onOpenGame,
}: PlayerSeasonProps): ReactElement {
  const [stat, setStat] = useState<(typeof TRENDS)[number]>('plusMinus');
  const totals = total.players[playerId];
  if (!totals) {
    return (
      <EmptyState
        icon="stats-chart-outline"
        title={t('profile.noGames.title')}
        message={t('profile.noGames.message')}
      />
    );
  }

  const played = games.flatMap(({ summary, stats }) => {
    const counts = stats.players[playerId];
    return counts ? { ...summary, counts, figure: PLAYER_STATS[stat](counts) } : [];
  });
  return (
    <>
      <Columns>
        <Trend stats={TRENDS} stat={stat} onChange={setStat} bars={played} onOpenGame={onOpenGame} />
        <GameFigures
          games={played}
          detailsOf={({ counts }) => [
            t('stats.count.points', { count: pointsPlayed(counts) }),
            ...contributions(counts),
          ]}
          onOpenGame={onOpenGame}
        />
      </Columns>
      <Partners playerId={playerId} stats={total} roster={roster} onOpenPlayer={onOpenPlayer} />
      <Columns>
        <Section label={t('profile.more')}>
          <StatTiles readings={readings(PLAYER_STATS, MORE, totals)} />
        </Section>
        <TagSummary counts={totals} />
      </Columns>
    </>
  );
}
