import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pager } from '../../components/profile/Pager';
import { PlayerSeason } from '../../components/profile/PlayerSeason';
import { TurnButtons } from '../../components/profile/TurnButtons';
import { Announcement, Deferred, IconButton, Screen, useStableHandler } from '../../components/ui';
import { useSeasonActivity } from '../../hooks/useFilters';
import { useGamesStats } from '../../hooks/useStats';
import { t } from '../../i18n';
import { canEdit } from '../../types/account';
import type { Player } from '../../types/records';
import type { TeamView } from '../../types/views';
import { useStatLinks } from '../stats/useStatLinks';
import { ProfilePage } from './ProfilePage';

interface PlayerProfileProps {
  player: Player;
  view: TeamView;
  onTurnTo: (playerId: string) => void;
}

/** It reads the whole team's season, so turning to the next player loads and adds up nothing. */
export function PlayerProfile({ player, view, onTurnTo }: PlayerProfileProps): ReactElement {
  const { team, role, players, playersById } = view;
  const navigation = useNavigation();
  const { filter, games, sessions } = useSeasonActivity(team);
  const stats = useGamesStats(games);
  const links = useStatLinks(team.id);

  // The roster lists active and archived players apart, and the profiles follow the list that this one is in.
  const listed = players.filter(({ active }) => active === player.active);
  const index = listed.indexOf(player);
  const handleTurn = useStableHandler((step: number) => {
    const neighbour = listed[index + step];
    if (neighbour) onTurnTo(neighbour.id);
  });
  const handleEdit = useStableHandler(() =>
    navigation.navigate('EditPlayer', { teamId: team.id, playerId: player.id }),
  );
  const editButton = canEdit(role) && (
    <IconButton icon="create-outline" label={t('profile.edit')} onPress={handleEdit} />
  );
  const renderPage = (shown: Player): ReactElement => (
    <ProfilePage
      player={shown}
      isMixed={team.division === 'mixed'}
      season={filter}
      stats={stats}
      sessions={sessions}
    />
  );

  return (
    <Screen title={t('profile.title')} wide actions={editButton}>
      <Announcement text={player.name} />
      <Pager
        key={String(player.active)}
        items={listed}
        index={index}
        renderPage={renderPage}
        onTurn={handleTurn}
      >
        <TurnButtons index={index} count={listed.length} onTurn={handleTurn} />
        <Deferred>
          {stats.state === 'ready' && (
            <PlayerSeason playerId={player.id} roster={playersById} {...stats.value} {...links} />
          )}
        </Deferred>
      </Pager>
    </Screen>
  );
}
