import type { ReactElement } from 'react';
import type { TextStyle } from 'react-native';
import type { ColorName } from '../../config/theme';
import type { GameSummary } from '../../engine/replay';
import { t } from '../../i18n';
import { formatDay } from '../../utils/dates';
import { StatusBadge } from '../games/StatusBadge';
import { Box, joinDetails, Text } from '../ui';

/** A longer word would be broken across lines beside a score of four digits. */
const LONGEST_LARGE_WORD = 10;

function TeamName({ name, side }: { name: string; side: 'left' | 'right' }): ReactElement {
  const words = name.split(/\s+/);
  const isLong = words.length > 3 || words.some((word) => word.length > LONGEST_LARGE_WORD);
  return (
    <Text
      variant={isLong ? 'captionStrong' : 'strong'}
      flex={1}
      textAlign={side === 'left' ? 'right' : 'left'}
      maxFontSizeMultiplier={1.2}
    >
      {name}
    </Text>
  );
}

// A browser's capture draws proportional figures, so tabular ones would leave gaps in the shared picture.
const PROPORTIONAL: TextStyle = { fontVariant: ['proportional-nums'] };

function Numeral({ text, color }: { text: number | string; color: ColorName }): ReactElement {
  return (
    <Text variant="score" color={color} allowFontScaling={false} style={PROPORTIONAL}>
      {text}
    </Text>
  );
}

interface ScoreHeaderProps {
  summary: GameSummary;
  teamName: string;
}

export function ScoreHeader({ summary, teamName }: ScoreHeaderProps): ReactElement {
  const { game, status, scoreUs, scoreThem } = summary;
  return (
    <Box alignItems="center" paddingVertical="m">
      <Text variant="caption" textAlign="center">
        {joinDetails([game.tournament, formatDay(game.startedAt)])}
      </Text>
      <Box
        accessible
        role="group"
        aria-label={t('recap.score', { team: teamName, scoreUs, opponent: game.opponent, scoreThem })}
        flexDirection="row"
        alignItems="center"
        alignSelf="stretch"
        gap="m"
      >
        <TeamName name={teamName} side="left" />
        <Box flexDirection="row" gap="xs" testID="recap-score">
          <Numeral color="accent" text={scoreUs} />
          <Numeral color="outline" text="–" />
          <Numeral color="them" text={scoreThem} />
        </Box>
        <TeamName name={game.opponent} side="right" />
      </Box>
      <Box testID="recap-status">
        <StatusBadge status={status} />
      </Box>
    </Box>
  );
}
