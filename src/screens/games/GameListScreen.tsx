import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { FlatList, type ListRenderItem } from 'react-native';
import { groupGames, type GroupedGame } from '../../components/games/gameGroups';
import { TeamChips } from '../../components/teams/TeamChips';
import {
  Box,
  Button,
  CardSlice,
  Chip,
  EmptyState,
  joinDetails,
  pageStyles,
  Screen,
  Section,
} from '../../components/ui';
import { useGames } from '../../hooks/useGames';
import { useFirstSync } from '../../hooks/useSync';
import { useTeams } from '../../hooks/useTeams';
import { t } from '../../i18n';
import { canEdit } from '../../types/account';
import { formatDay } from '../../utils/dates';
import { FirstSyncProgress, SyncNotice } from '../shared/SyncNotices';
import { GameListItem } from './GameListItem';

function NoGames({ reason }: { reason: 'editor' | 'viewer' | 'noTeam' }): ReactElement {
  const navigation = useNavigation();
  const progress = useFirstSync();
  if (progress !== null) return <FirstSyncProgress progress={progress} />;
  return (
    <EmptyState icon="disc-outline" title={t('games.empty.title')} message={t(`games.empty.${reason}`)}>
      {reason === 'noTeam' && (
        <Button
          label={t('games.empty.toTeams')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Teams' })}
        />
      )}
    </EmptyState>
  );
}

export function GameListScreen(): ReactElement {
  const navigation = useNavigation();
  const teams = useTeams();
  const [pickedId, setPickedId] = useState<string>();
  const views = new Map(teams.map((view) => [view.team.id, view]));
  const teamId = pickedId !== undefined && views.has(pickedId) ? pickedId : undefined;
  const games = groupGames(useGames(teamId).filter(({ game }) => views.has(game.teamId)));
  const isEditor = teams.some(({ role }) => canEdit(role));

  const renderGame: ListRenderItem<GroupedGame> = ({ item: { summary, ...place } }) => {
    const { game } = summary;
    const view = views.get(game.teamId);
    return (
      <>
        {place.isFirst && <Section label={joinDetails([formatDay(game.startedAt), game.tournament])} />}
        <CardSlice {...place}>
          {view && <GameListItem summary={summary} view={view} showsTeam={teams.length > 1 && !teamId} />}
        </CardSlice>
      </>
    );
  };

  const header = (
    <>
      <SyncNotice />
      {teams.length > 1 && (
        <Box marginTop="l">
          <TeamChips teams={teams} teamId={teamId} onChange={setPickedId}>
            <Chip
              role="radio"
              label={t('games.allTeams')}
              selected={!teamId}
              onPress={() => setPickedId(undefined)}
            />
          </TeamChips>
        </Box>
      )}
    </>
  );

  return (
    <Screen
      title={t('games.title')}
      isTab
      scroll={false}
      footer={
        isEditor && (
          <Button
            icon="add"
            label={t('games.new')}
            onPress={() => navigation.navigate('NewGame', teamId ? { teamId } : undefined)}
          />
        )
      }
    >
      <FlatList
        data={games}
        keyExtractor={({ summary }) => summary.game.id}
        renderItem={renderGame}
        initialNumToRender={6}
        windowSize={5}
        contentContainerStyle={pageStyles.content}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <NoGames reason={teams.length === 0 ? 'noTeam' : isEditor ? 'editor' : 'viewer'} />
        }
      />
    </Screen>
  );
}
