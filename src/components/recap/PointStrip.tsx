import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import type { GameReplay, PointReplay } from '../../engine/replay';
import { isBreak } from '../../engine/story';
import { t } from '../../i18n';
import { scoreText } from '../../i18n/playText';
import { Box, Deferred, Press, Text } from '../ui';

const SIZE = 52;
const INKS = { us: 'accent', them: 'them', open: 'textSoft' } as const;

interface PointKeyProps {
  point: PointReplay;
  isInPlay: boolean;
  onOpen: (pointId: string) => void;
}

function PointKey({ point, isInPlay, onOpen }: PointKeyProps): ReactElement {
  const { outcome, number } = point;
  const { result } = outcome;
  const kind = isBreak(outcome) ? 'break' : 'hold';
  const short =
    result === 'open'
      ? t(`recap.chart.short.${isInPlay ? 'inPlay' : result}`)
      : t(`recap.chart.short.${result}.${kind}`);
  const ending = result === 'open' ? short : t(`recap.chart.${result}.${kind}`);
  const score = scoreText(point);
  return (
    <Press
      role="button"
      label={t('recap.chart.point', { number, ending, score })}
      onPress={() => onOpen(outcome.point.id)}
      feedback="fill"
      backgroundColor={result !== 'open' && kind === 'break' ? `${INKS[result]}Tint` : 'transparent'}
      minWidth={SIZE}
      minHeight={SIZE}
      paddingHorizontal="xs"
      alignItems="center"
      justifyContent="center"
    >
      <Text variant="captionStrong">{score}</Text>
      <Text variant="small" color={INKS[result]}>
        {short}
      </Text>
    </Press>
  );
}

interface PointStripProps {
  replay: GameReplay;
  onOpenPoint: (pointId: string) => void;
}

/** The chart's points as buttons. */
export function PointStrip({ replay: { points, current }, onOpenPoint }: PointStripProps): ReactElement {
  return (
    <Box minHeight={SIZE}>
      <Deferred>
        <ScrollView horizontal>
          {points.map((point) => (
            <PointKey
              key={point.outcome.point.id}
              point={point}
              isInPlay={point === current}
              onOpen={onOpenPoint}
            />
          ))}
        </ScrollView>
      </Deferred>
    </Box>
  );
}
