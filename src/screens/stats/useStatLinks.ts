import { StackActions, useNavigation } from '@react-navigation/native';

interface StatLinks {
  onOpenPlayer: (playerId: string) => void;
  onOpenGame: (gameId: string) => void;
}

/** Where a player or a game leads from any screen of stats. Each is pushed, so Back retraces the path. */
export function useStatLinks(teamId: string): StatLinks {
  const navigation = useNavigation();
  return {
    onOpenPlayer: (playerId) => navigation.dispatch(StackActions.push('PlayerProfile', { teamId, playerId })),
    onOpenGame: (gameId) => navigation.navigate('Recap', { gameId }),
  };
}
