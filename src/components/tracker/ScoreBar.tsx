import type { ReactElement } from 'react';
import { t } from '../../i18n';
import { scoreText } from '../../i18n/playText';
import { BackButton, Box, IconButton, pageStyles, Surface, Text } from '../ui';
import { MAX_FONT_SCALE } from './sizes';

/** A score over a name at the largest text size. */
const SCORE_HEIGHT = 66;

interface TeamScoreProps {
  name: string;
  score: number;
  color: 'accent' | 'them';
}

function TeamScore({ name, score, color }: TeamScoreProps): ReactElement {
  return (
    <Box flex={1}>
      <Text variant="scoreSmall" color={color} textAlign="center" allowFontScaling={false}>
        {score}
      </Text>
      <Text variant="small" textAlign="center" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {name}
      </Text>
    </Box>
  );
}

interface ScoreBarProps {
  teamName: string;
  opponent: string;
  scoreUs: number;
  scoreThem: number;
  pointNumber: number;
  isOnOffense: boolean;
  onPlays: () => void;
  onMenu: () => void;
}

export function ScoreBar({
  teamName,
  opponent,
  scoreUs,
  scoreThem,
  pointNumber,
  isOnOffense,
  onPlays,
  onMenu,
}: ScoreBarProps): ReactElement {
  const point = t('plays.point', { number: pointNumber });
  const side = t(isOnOffense ? 'plays.offense' : 'plays.defense');
  return (
    <Surface variant="ruleBelow" flexDirection="row" alignItems="center">
      <BackButton />
      <Box flex={1} height={SCORE_HEIGHT}>
        <Box
          accessible
          role="heading"
          aria-label={[scoreText({ scoreUs, scoreThem }), point, side].join(', ')}
          style={pageStyles.sealed}
          flexDirection="row"
          alignItems="center"
          gap="xs"
        >
          <TeamScore name={teamName} score={scoreUs} color="accent" />
          <Box width={88} gap="xs">
            <Text variant="captionStrong" textAlign="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {point}
            </Text>
            <Box borderRadius="pill" paddingVertical="xs" backgroundColor={isOnOffense ? 'accent' : 'them'}>
              <Text variant="label" color="onFill" textAlign="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {side}
              </Text>
            </Box>
          </Box>
          <TeamScore name={opponent} score={scoreThem} color="them" />
        </Box>
      </Box>
      <IconButton icon="list" isInstant label={t('tracker.plays')} onPress={onPlays} />
      <IconButton icon="ellipsis-horizontal" label={t('games.menu.title')} onPress={onMenu} />
    </Surface>
  );
}
