import { useConfirm } from '../../components/ui';
import type { GameSummary } from '../../engine/replay';
import { useGameCommands } from '../../hooks/useGames';
import { t } from '../../i18n';
import { scoreText } from '../../i18n/playText';

/** Asks, then ends the game. */
export function useEndGame(summary: GameSummary): () => void {
  const confirm = useConfirm();
  const { endGame } = useGameCommands(summary.game.id);
  return () =>
    confirm({
      title: t('games.menu.endTitle', { score: scoreText(summary) }),
      message: t('games.menu.endMessage'),
      confirmLabel: t('games.menu.end'),
      onConfirm: endGame,
    });
}
