import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ProfileHeader } from '../../components/profile/ProfileHeader';
import { SwipeArea } from '../../components/profile/SwipeArea';
import { IconButton, Screen, useStableHandler } from '../../components/ui';
import { t } from '../../i18n';
import { canEdit } from '../../types/account';
import type { Player } from '../../types/records';
import type { TeamView } from '../../types/views';
import { ProfileStats } from './ProfileStats';

interface PlayerProfileProps {
  player: Player;
  view: TeamView;
  onTurnTo: (playerId: string) => void;
}

export function PlayerProfile({ player, view, onTurnTo }: PlayerProfileProps): ReactElement {
  const { team, role, players } = view;
  const navigation = useNavigation();
  // The roster lists active and archived players apart, and the profiles follow the list that this one is in.
  const listed = players.filter(({ active }) => active === player.active);
  const turn = (step: number): (() => void) | undefined => {
    const neighbour = listed[listed.indexOf(player) + step];
    return neighbour && (() => onTurnTo(neighbour.id));
  };
  const neighbours = { onPrevious: turn(-1), onNext: turn(1) };
  const handleEdit = useStableHandler(() =>
    navigation.navigate('EditPlayer', { teamId: team.id, playerId: player.id }),
  );
  const editButton = canEdit(role) && (
    <IconButton icon="create-outline" label={t('profile.edit')} onPress={handleEdit} />
  );

  return (
    <Screen title={t('profile.title')} wide actions={editButton}>
      <SwipeArea {...neighbours}>
        <ProfileHeader player={player} isMixed={team.division === 'mixed'} {...neighbours} />
        <ProfileStats playerId={player.id} view={view} />
      </SwipeArea>
    </Screen>
  );
}
