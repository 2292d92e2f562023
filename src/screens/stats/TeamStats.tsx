import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { FilterChip } from '../../components/stats/FilterChip';
import { RecordHeader } from '../../components/stats/RecordHeader';
import { Box, Button, EmptyState, IconButton, Screen, Sheet, Tabs, Text } from '../../components/ui';
import { recordOf } from '../../engine/gameFilter';
import { useNarrowedGames, useSeasonGames } from '../../hooks/useFilters';
import { useGamesStats } from '../../hooks/useStats';
import { t } from '../../i18n';
import { canEdit } from '../../types/account';
import type { TeamView } from '../../types/views';
import { Loaded } from '../shared/gates';
import { CsvButtons } from './CsvButtons';
import { STATS_TABS, StatsPanel, type StatsTab } from './StatsPanel';

export function TeamStats({ view }: { view: TeamView }): ReactElement {
  const { team, role, playersById: roster } = view;
  const navigation = useNavigation();
  const season = useSeasonGames(team);
  const tournament = useNarrowedGames(season.games, 'tournament');
  const opponent = useNarrowedGames(tournament.games, 'opponent');
  const { games } = opponent;
  const stats = useGamesStats(games);
  const [tab, setTab] = useState<StatsTab>('team');
  const [isExporting, setExporting] = useState(false);

  if (games.length === 0) {
    return (
      <Screen title={t('stats.title')}>
        <EmptyState
          icon="stats-chart-outline"
          title={t('stats.empty.title')}
          message={t('stats.empty.message')}
        >
          {canEdit(role) && (
            <Button
              label={t('games.new')}
              onPress={() => navigation.navigate('NewGame', { teamId: team.id })}
            />
          )}
        </EmptyState>
      </Screen>
    );
  }

  const subject = [team.name, season.filter.value, tournament.filter.value, opponent.filter.value].join(' ');
  return (
    <Screen
      title={t('stats.title')}
      wide
      actions={
        <IconButton icon="share-outline" label={t('sharing.export')} onPress={() => setExporting(true)} />
      }
    >
      <Box
        role="group"
        aria-label={t('stats.filter.label')}
        flexDirection="row"
        justifyContent="center"
        gap="s"
        paddingTop="m"
      >
        <FilterChip {...season.filter} />
        {tournament.filter.options.length > 0 && <FilterChip {...tournament.filter} />}
        <FilterChip {...opponent.filter} />
      </Box>
      <RecordHeader record={recordOf(games)} />
      <Tabs label={t('stats.title')} options={STATS_TABS} value={tab} onChange={setTab} />
      <Loaded loadable={stats}>{(value) => <StatsPanel tab={tab} stats={value} view={view} />}</Loaded>
      {isExporting && stats.state === 'ready' && (
        <Sheet title={t('sharing.exportTitle', { count: games.length })} onClose={() => setExporting(false)}>
          <Box gap="m">
            <Text color="textSoft">{t('sharing.exportHint')}</Text>
            <CsvButtons source={{ subject, games, stats: stats.value.total, roster }} />
          </Box>
        </Sheet>
      )}
    </Screen>
  );
}
