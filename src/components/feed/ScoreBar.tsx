import type { ReactElement } from 'react';
import type { GameSummary } from '../../engine/replay';
import { t } from '../../i18n';
import { scoreText } from '../../i18n/playText';
import { StatusBadge } from '../games/StatusBadge';
import { Box, Text } from '../ui';

interface ScoreBarProps {
  summary: GameSummary;
  /** By default, the summary's. */
  status?: GameSummary['status'];
}

/** The game as it stands, so that a repair's effect shows at once. */
export function ScoreBar({ summary, status = summary.status }: ScoreBarProps): ReactElement {
  return (
    <Box testID="score-bar" flexDirection="row" alignItems="center" gap="m" paddingVertical="xs">
      <Text variant="figure" aria-live="polite">
        {scoreText(summary)}
      </Text>
      <Text color="textSoft" flex={1} numberOfLines={1}>
        {t('games.versus', { opponent: summary.game.opponent })}
      </Text>
      <StatusBadge status={status} />
    </Box>
  );
}
