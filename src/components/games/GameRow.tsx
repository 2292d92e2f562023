import type { ReactElement } from 'react';
import { resultOf, type GameSummary } from '../../engine/replay';
import { t } from '../../i18n';
import { scoreText } from '../../i18n/playText';
import type { SyncState } from '../../types/views';
import { SyncIcon } from '../sync/SyncIcon';
import { Badge, Box, joinDetails, Press, Text } from '../ui';
import { StatusBadge } from './StatusBadge';

interface GameRowProps {
  summary: GameSummary;
  syncState: SyncState;
  teamName?: string;
  onPress: () => void;
}

export function GameRow({ summary, syncState, teamName, onPress }: GameRowProps): ReactElement {
  const { game, status, reviewPointId } = summary;
  const isLive = status === 'live';
  const result = resultOf(summary);
  const title = t('games.versus', { opponent: game.opponent });
  const score = status === 'scheduled' ? '' : scoreText(summary);
  const review = reviewPointId === null ? '' : t('games.needsReview');
  const detail = joinDetails([result && t(`games.result.${result}`), teamName]);
  const label = [title, t(`games.status.${status}`), score, review, t(`sync.state.${syncState}`)]
    .filter(Boolean)
    .join(', ');

  return (
    <Press
      role="button"
      label={label}
      onPress={onPress}
      feedback="fill"
      flexDirection="row"
      alignItems="center"
      gap="m"
      paddingVertical="m"
      paddingLeft="m"
      paddingRight="l"
      borderLeftWidth={4}
      borderColor={isLive ? 'accent' : 'transparent'}
    >
      <Box flex={1} gap="xs">
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        <Box flexDirection="row" flexWrap="wrap" alignItems="center" columnGap="s" rowGap="xs">
          <StatusBadge status={status} />
          {review !== '' && <Badge label={review} tone="flag" />}
          {detail !== '' && (
            <Text variant="caption" flexShrink={1}>
              {detail}
            </Text>
          )}
        </Box>
      </Box>
      <Text variant="figure" color={isLive ? 'accent' : 'text'}>
        {score}
      </Text>
      <SyncIcon state={syncState} />
    </Press>
  );
}
