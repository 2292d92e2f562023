import type { ReactElement } from 'react';
import type { TextStyle } from 'react-native';
import type { ColorName } from '../../config/theme';
import type { GameSummary } from '../../engine/replay';
import { t } from '../../i18n';
import { formatDay } from '../../utils/dates';
import { StatusBadge } from '../games/StatusBadge';
import { Box, joinDetails, Text, useIsWide } from '../ui';

/** Beside a score of four digits a phone has room for three short lines. */
function fitsBesideScore(name: string): boolean {
  const words = name.split(/\s+/);
  return words.length <= 3 && words.every((word) => word.length <= 9);
}

function TeamName({ name, align }: { name: string; align: 'left' | 'right' }): ReactElement {
  return (
    <Text variant="strong" flex={1} minWidth={0} textAlign={align} maxFontSizeMultiplier={1.2}>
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
  const isInOneRow = useIsWide() || [teamName, game.opponent].every(fitsBesideScore);
  const score = (
    <Box flexDirection="row" alignSelf="center" gap="xs" testID="recap-score">
      <Numeral color="accent" text={scoreUs} />
      <Numeral color="outline" text="–" />
      <Numeral color="them" text={scoreThem} />
    </Box>
  );
  return (
    <Box alignItems="center" paddingVertical="m">
      <Text variant="caption" textAlign="center">
        {joinDetails([game.tournament, formatDay(game.startedAt)])}
      </Text>
      <Box
        accessible
        role="group"
        aria-label={t('recap.score', { team: teamName, scoreUs, opponent: game.opponent, scoreThem })}
        alignSelf="stretch"
      >
        {!isInOneRow && score}
        <Box flexDirection="row" alignItems="center" gap="m" marginBottom={isInOneRow ? 'none' : 's'}>
          <TeamName name={teamName} align="right" />
          {isInOneRow ? score : <Text variant="caption">{t('recap.versus')}</Text>}
          <TeamName name={game.opponent} align="left" />
        </Box>
      </Box>
      <Box testID="recap-status">
        <StatusBadge status={status} />
      </Box>
    </Box>
  );
}
