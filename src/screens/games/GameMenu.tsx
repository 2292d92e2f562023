import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { GameRules } from '../../components/games/GameRules';
import { HalfTimeOptions, type HalfChanges } from '../../components/games/HalfTimeOptions';
import { Box, Card, Row, Sheet, useConfirm } from '../../components/ui';
import { capScore } from '../../engine/replay';
import { useDeleteGame, useGameCommands, type LiveGame } from '../../hooks/useGames';
import { useIsTrackedElsewhere } from '../../hooks/useTracking';
import { t } from '../../i18n';
import { MAX_GAME_TO } from '../../types/records';
import { GameBackup } from './GameBackup';
import { useEndGame } from './useEndGame';

interface GameMenuProps {
  live: LiveGame;
  onClose: () => void;
}

/** For a game's editors, from the tracker and the recap. */
export function GameMenu({ live: { replay, isCapPending }, onClose }: GameMenuProps): ReactElement {
  const { game, status } = replay;
  const gameId = game.id;
  const navigation = useNavigation();
  const confirm = useConfirm();
  const deleteGame = useDeleteGame();
  const askToEnd = useEndGame(replay);
  const { updateGame, toggleCap, resumeGame } = useGameCommands(gameId);
  const isTrackedElsewhere = useIsTrackedElsewhere(replay);
  const [isOnHalfTime, setOnHalfTime] = useState(false);

  const nextScore = capScore(replay);
  const hasReachedGameTo = game.gameTo !== null && nextScore > game.gameTo;
  const canResume = status === 'final' && (!hasReachedGameTo || nextScore <= MAX_GAME_TO);

  const closeThen = (action: () => void) => (): void => {
    onClose();
    action();
  };
  const handleResume = (): void => {
    resumeGame();
    if (hasReachedGameTo) updateGame({ gameTo: nextScore });
    navigation.dispatch(StackActions.popTo('Tracker', { gameId }));
  };
  const handleDelete = (): void =>
    confirm({
      title: t('games.menu.deleteTitle', { opponent: game.opponent }),
      message: t('games.menu.deleteMessage'),
      confirmLabel: t('games.menu.delete'),
      isDestructive: true,
      onConfirm: () => {
        navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Games' }));
        deleteGame(gameId);
      },
    });
  const handleHalfTime = (changes: HalfChanges): void => {
    updateGame(changes);
    onClose();
  };

  if (isOnHalfTime) {
    return (
      <Sheet title={t('games.menu.half')} onClose={onClose}>
        <HalfTimeOptions replay={replay} onChange={handleHalfTime} />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('games.menu.title')} onClose={onClose}>
      <Box gap="m">
        <GameRules
          replay={replay}
          isCapPending={isCapPending}
          isTrackedElsewhere={isTrackedElsewhere}
          onChange={updateGame}
          onCap={() => toggleCap()}
          onHalfTime={() => setOnHalfTime(true)}
        />
        <GameBackup gameId={gameId} />
        <Card>
          <Row
            icon="create-outline"
            title={t('games.menu.details')}
            onPress={closeThen(() => navigation.navigate('EditGame', { gameId }))}
          />
          {status !== 'final' && (
            <Row
              icon="stop-circle-outline"
              title={t('games.menu.end')}
              chevron={false}
              onPress={closeThen(askToEnd)}
            />
          )}
          {canResume && (
            <Row
              icon="play-circle-outline"
              title={t('games.menu.resume')}
              details={[hasReachedGameTo && t('games.menu.playOnDetail', { score: nextScore })]}
              chevron={false}
              onPress={closeThen(handleResume)}
            />
          )}
          <Row
            icon="trash-outline"
            color="danger"
            title={t('games.menu.delete')}
            chevron={false}
            onPress={closeThen(handleDelete)}
          />
        </Card>
      </Box>
    </Sheet>
  );
}
