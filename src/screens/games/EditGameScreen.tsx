import type { ReactElement } from 'react';
import { GameForm } from '../../components/games/GameForm';
import { useGameCommands } from '../../hooks/useGames';
import { t } from '../../i18n';
import type { ScreenProps } from '../../types/navigation';
import { GameGate } from '../shared/gates';

export function EditGameScreen({ navigation, route }: ScreenProps<'EditGame'>): ReactElement {
  const { gameId } = route.params;
  const { updateGame } = useGameCommands(gameId);
  return (
    <GameGate gameId={gameId} needs="editor">
      {({ replay: { game, points } }, { team }) => (
        <GameForm
          title={t('games.form.editTitle')}
          initial={game}
          isMixed={team.division === 'mixed' || game.ratioRule !== 'none'}
          hasBegun={points.length > 0}
          submitLabel={() => t('common.save')}
          onSubmit={(_, changes) => {
            updateGame(changes);
            navigation.goBack();
          }}
        />
      )}
    </GameGate>
  );
}
