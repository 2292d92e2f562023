import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { NumberSheet } from '../../components/roster/NumberSheet';
import { PlayerMenu } from '../../components/roster/PlayerMenu';
import { useToast } from '../../components/ui';
import { freeNumbers } from '../../engine/roster';
import { usePlayerCommands } from '../../hooks/usePlayers';
import { useHaptics } from '../../hooks/useSettings';
import { t } from '../../i18n';
import type { Player } from '../../types/records';
import type { TeamView } from '../../types/views';

interface PlayerActions {
  archive: (player: Player) => void;
  edit: (player: Player) => void;
  showOptions: (player: Player) => void;
  /** The sheet that one of them has opened, for the screen to render. */
  sheet: ReactElement | null;
}

/** What an editor can do to a player from the roster. */
export function usePlayerActions({ team, players }: TeamView): PlayerActions {
  const navigation = useNavigation();
  const toast = useToast();
  const playHaptic = useHaptics();
  const { updatePlayer, restorePlayer } = usePlayerCommands(team.id);
  const [asked, setAsked] = useState<{ about: 'options' | 'number'; player: Player } | null>(null);

  const close = (): void => setAsked(null);
  const showOptions = (player: Player): void => setAsked({ about: 'options', player });
  const edit = (player: Player): void => {
    close();
    navigation.navigate('EditPlayer', { teamId: team.id, playerId: player.id });
  };
  const restore = (player: Player, newNumber?: number): void => {
    if (!restorePlayer(player.id, newNumber)) return setAsked({ about: 'number', player });
    close();
    toast({ message: t('roster.restored', { name: player.name }) });
  };
  const archive = (player: Player): void => {
    close();
    updatePlayer(player.id, { active: false });
    playHaptic('tap');
    toast({
      message: t('roster.archived', { name: player.name }),
      action: { label: t('common.undo'), onPress: () => restore(player) },
    });
  };

  if (!asked) return { archive, edit, showOptions, sheet: null };
  const { about, player } = asked;
  const sheet =
    about === 'options' ? (
      <PlayerMenu
        player={player}
        onEdit={() => edit(player)}
        onArchive={() => archive(player)}
        onRestore={() => restore(player)}
        onClose={close}
      />
    ) : (
      <NumberSheet
        player={player}
        numbers={freeNumbers(players)}
        onPick={(number) => restore(player, number)}
        onClose={close}
      />
    );
  return { archive, edit, showOptions, sheet };
}
