import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import type { GameReplay, PointReplay } from '../../engine/replay';
import { isBreak, verdictOf } from '../../engine/story';
import { t } from '../../i18n';
import { scoreText } from '../../i18n/playText';
import { Box, Deferred, Press, Text } from '../ui';

const SIZE = 52;
const INKS = { us: 'accent', them: 'them', open: 'textSoft' } as const;

interface PointKeyProps {
  point: PointReplay;
  onOpen: (pointId: string) => void;
}

function PointKey({ point, onOpen }: PointKeyProps): ReactElement {
  const { outcome, number } = point;
  const { result } = outcome;
  const ending = t(`plays.verdict.${verdictOf(point)}`);
  const score = scoreText(point);
  return (
    <Press
      role="button"
      label={t('recap.chart.point', { number, ending, score })}
      onPress={() => onOpen(outcome.point.id)}
      feedback="fill"
      backgroundColor={result !== 'open' && isBreak(outcome) ? `${INKS[result]}Tint` : 'transparent'}
      minWidth={SIZE}
      minHeight={SIZE}
      paddingHorizontal="xs"
      alignItems="center"
      justifyContent="center"
    >
      <Text variant="captionStrong">{score}</Text>
      <Text variant="small" color={INKS[result]}>
        {ending}
      </Text>
    </Press>
  );
}

interface PointStripProps {
  replay: GameReplay;
  onOpenPoint: (pointId: string) => void;
}

/** The chart's points as buttons. */
export function PointStrip({ replay: { points }, onOpenPoint }: PointStripProps): ReactElement {
  return (
    <Box minHeight={SIZE}>
      <Deferred>
        <ScrollView horizontal>
          {points.map((point) => (
            <PointKey key={point.outcome.point.id} point={point} onOpen={onOpenPoint} />
          ))}
        </ScrollView>
      </Deferred>
    </Box>
  );
}
