import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { PlayerRow } from '../../components/roster/PlayerRow';
import { RosterFilter } from '../../components/roster/RosterFilter';
import { CardList, Notice } from '../../components/ui';
import { sharesNumber } from '../../engine/roster';
import { t } from '../../i18n';
import { canEdit } from '../../types/account';
import type { Player } from '../../types/records';
import type { TeamView } from '../../types/views';
import { NoPlayers } from './NoPlayers';
import { TeamShortcuts } from './TeamShortcuts';
import { usePlayerActions } from './usePlayerActions';

interface PlayerListProps {
  view: TeamView;
}

export function PlayerList({ view }: PlayerListProps): ReactElement {
  const { team, role, players } = view;
  const navigation = useNavigation();
  const { archive, edit, showOptions, sheet } = usePlayerActions(view);
  const [showsActive, setShowsActive] = useState(true);
  const isEditor = canEdit(role);
  const shown = players.filter(({ active }) => active === showsActive);
  const sharers = players.filter((player) => sharesNumber(players, player));
  const [sharer] = sharers;

  const handleOpen = (player: Player): void =>
    navigation.navigate('PlayerProfile', { teamId: team.id, playerId: player.id });

  const header = (
    <>
      <TeamShortcuts view={view} />
      {isEditor && sharer && (
        <Notice
          tone="danger"
          message={t('roster.sharedNotice', { number: sharer.number })}
          detail={t('roster.sharedDetail')}
          action={{ label: t('roster.fix'), onPress: () => edit(sharer) }}
        />
      )}
      {players.length > 0 && (
        <RosterFilter count={shown.length} showsActive={showsActive} onChange={setShowsActive} />
      )}
    </>
  );

  return (
    <>
      <CardList
        items={shown}
        keyOf={({ id }) => id}
        header={header}
        empty={<NoPlayers view={view} showsActive={showsActive} />}
        renderRow={(player) => (
          <PlayerRow
            player={player}
            isMixed={team.division === 'mixed'}
            isEditable={isEditor}
            hasSharedNumber={sharers.includes(player)}
            onOpen={handleOpen}
            onOptions={showOptions}
            onArchive={archive}
          />
        )}
      />
      {isEditor && sheet}
    </>
  );
}
