import type { ReactElement } from 'react';
import type { Tone } from '../../config/theme';
import { hasPull } from '../../engine/point';
import type { PointReplay } from '../../engine/replay';
import { verdictOf } from '../../engine/story';
import { t } from '../../i18n';
import { scoreText } from '../../i18n/playText';
import type { PlayersById } from '../../types/views';
import { Badge, Box, Icon, Text } from '../ui';
import { lineText, pullText, sideText, subsText } from './pointText';
import { RowBody } from './RowBody';

const TONES = {
  hold: 'accent',
  break: 'accent',
  theirHold: 'them',
  theirBreak: 'them',
  unfinished: 'flag',
  inPlay: undefined,
  cutShort: undefined,
} satisfies Record<string, Tone | undefined>;

interface PointHeadingProps extends PointReplay {
  players: PlayersById;
  onPress?: () => void;
}

export function PointHeading({
  outcome,
  number,
  scoreUs,
  scoreThem,
  isUnfinished,
  players,
  onPress,
}: PointHeadingProps): ReactElement {
  const { point } = outcome;
  const verdict = verdictOf({ outcome, isUnfinished });
  const title = t('plays.point', { number });
  const result = t(`plays.verdict.${verdict}`);
  const score = scoreText({ scoreUs, scoreThem });
  const line = lineText(outcome, players);
  const notes = [
    ...(point.subs.length > 0 ? [subsText(point, players)] : []),
    ...(hasPull(point) ? [pullText(point, players)] : []),
  ];
  return (
    <RowBody
      testID={`point-${number}`}
      label={[title, sideText(point), result, score, line, ...notes].join(', ')}
      onPress={onPress}
      justifyContent="center"
    >
      <Box flexDirection="row" alignItems="center" gap="s" marginBottom="xs">
        <Box flex={1} flexDirection="row" alignItems="center" gap="s" overflow="hidden">
          <Text variant="subheading">{title}</Text>
          <Badge label={t(`feed.heading.side.${point.startedOnOffense ? 'offense' : 'defense'}`)} />
          <Badge label={result} tone={TONES[verdict]} />
        </Box>
        <Text variant="jersey">{score}</Text>
        {onPress && <Icon name="create-outline" size={18} color="textSoft" />}
      </Box>
      <Text variant="caption" numberOfLines={2}>
        {line}
      </Text>
      {notes.map((note) => (
        <Text key={note} variant="caption" numberOfLines={1}>
          {note}
        </Text>
      ))}
    </RowBody>
  );
}
