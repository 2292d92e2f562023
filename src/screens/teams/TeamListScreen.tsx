import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { TeamRow } from '../../components/teams/TeamRow';
import { Button, Card, EmptyState, Row, Screen, Section } from '../../components/ui';
import { useGames } from '../../hooks/useGames';
import { useFirstSync } from '../../hooks/useSync';
import { useTeams } from '../../hooks/useTeams';
import { t } from '../../i18n';
import { GameListItem } from '../games/GameListItem';
import { FirstSyncProgress, SyncNotice } from '../shared/SyncNotices';

export function TeamListScreen(): ReactElement {
  const navigation = useNavigation();
  const teams = useTeams();
  const progress = useFirstSync();
  const liveGames = useGames().flatMap((summary) => {
    const view = summary.status === 'live' && teams.find(({ team }) => team.id === summary.game.teamId);
    return view ? <GameListItem key={summary.game.id} summary={summary} view={view} showsTeam /> : [];
  });
  const handleCreate = (): void => navigation.navigate('NewTeam');
  const handleJoin = (): void => navigation.navigate('JoinTeam');

  return (
    <Screen title={t('teams.title')} isTab>
      <SyncNotice />
      {liveGames.length > 0 && (
        <Section label={t('teams.liveNow')}>
          <Card>{liveGames}</Card>
        </Section>
      )}
      {teams.length > 0 && (
        <Section label={t('teams.yours')}>
          <Card>
            {teams.map((view) => (
              <TeamRow
                key={view.team.id}
                view={view}
                onPress={() => navigation.navigate('Roster', { teamId: view.team.id })}
              />
            ))}
          </Card>
          <Card marginTop="xl">
            <Row icon="add-circle-outline" title={t('teams.newTitle')} onPress={handleCreate} />
            <Row icon="key-outline" title={t('teams.join')} onPress={handleJoin} />
          </Card>
        </Section>
      )}
      {progress !== null && <FirstSyncProgress progress={progress} />}
      {teams.length === 0 && progress === null && (
        <EmptyState icon="people-outline" title={t('teams.emptyTitle')} message={t('teams.emptyMessage')}>
          <Button label={t('teams.createFirst')} onPress={handleCreate} />
          <Button kind="secondary" label={t('teams.join')} onPress={handleJoin} />
        </EmptyState>
      )}
    </Screen>
  );
}
