import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { GameRow } from '../../components/games/GameRow';
import type { GameSummary } from '../../engine/replay';
import { useGameSyncState } from '../../hooks/useSync';
import { canEdit } from '../../types/account';
import type { TeamView } from '../../types/views';

interface GameListItemProps {
  summary: GameSummary;
  view: TeamView;
  showsTeam: boolean;
}

/** Opens the tracker for someone who can track the game, and the recap otherwise. */
export function GameListItem({ summary, view, showsTeam }: GameListItemProps): ReactElement {
  const navigation = useNavigation();
  const gameId = summary.game.id;
  const syncState = useGameSyncState(gameId);
  const route = canEdit(view.role) && summary.status !== 'final' ? 'Tracker' : 'Recap';
  return (
    <GameRow
      summary={summary}
      syncState={syncState}
      teamName={showsTeam ? view.team.name : undefined}
      onPress={() => navigation.navigate(route, { gameId })}
    />
  );
}
