import clamp from 'lodash/clamp';
import range from 'lodash/range';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { GameReplay, PointReplay } from '../../engine/replay';
import { isBreak } from '../../engine/story';
import { t } from '../../i18n';
import { scoreText } from '../../i18n/playText';
import { SIDES, type Side } from '../../types/records';
import { Box, Text, useTheme } from '../ui';
import { Chart } from './Chart';
import { ChartLabel } from './ChartLabel';
import { scale } from './scale';
import { ScoreLine, type Spot } from './ScoreLine';

const LEFT = 22;
const EDGE = 8;

interface PlotProps {
  replay: GameReplay;
  width: number;
  height: number;
}

function Plot({ replay: { points, halfAfter, scoreUs, scoreThem }, width, height }: PlotProps): ReactElement {
  const { colors } = useTheme();
  const top = Math.max(scoreUs, scoreThem, 3);
  const x = scale([0, points.length], [LEFT, width - EDGE]);
  const y = scale([0, top], [height - EDGE, EDGE]);
  const ticks = range(0, top + 1, top < 5 ? 1 : top < 10 ? 2 : 5);
  const lineOf = (side: Side): ReactElement => {
    const spotOf = (point: PointReplay): Spot => [
      x(point.number),
      y(side === 'us' ? point.scoreUs : point.scoreThem),
    ];
    const breaks = points.filter(({ outcome }) => outcome.result === side && isBreak(outcome));
    return (
      <ScoreLine
        key={side}
        side={side}
        spots={[[x(0), y(0)], ...points.map(spotOf)]}
        breaks={breaks.map(spotOf)}
      />
    );
  };

  return (
    <>
      <Svg width={width} height={height}>
        <Path
          d={ticks.map((tick) => `M${LEFT} ${y(tick)}H${width - EDGE}`).join('')}
          stroke={colors.border}
          strokeWidth={0.75}
        />
        {halfAfter !== null && (
          <Path d={`M${x(halfAfter)} ${y(0)}V${y(top)}`} stroke={colors.outline} strokeDasharray="2 3" />
        )}
        {lineOf('them')}
        {lineOf('us')}
      </Svg>
      {ticks.map((tick) => (
        <ChartLabel key={tick} x={LEFT - 6} y={y(tick)} align="right" text={tick} />
      ))}
      {halfAfter !== null && (
        <ChartLabel x={x(halfAfter) - 5} y={y(top) + 10} align="right" text={t('recap.chart.half')} />
      )}
    </>
  );
}

const KEY_LINE: Spot[] = [
  [0, 6],
  [28, 6],
];
const KEY_MARK: Spot[] = [[14, 6]];

function Legend(): ReactElement {
  return (
    <Box
      flexDirection="row"
      flexWrap="wrap"
      justifyContent="center"
      alignItems="center"
      columnGap="l"
      marginTop="xs"
      aria-hidden
    >
      {SIDES.map((side) => (
        <Box key={side} flexDirection="row" alignItems="center" gap="xs">
          <Svg width={28} height={12}>
            <ScoreLine side={side} spots={KEY_LINE} breaks={KEY_MARK} />
          </Svg>
          <Text variant="small">{t(`stats.${side}`)}</Text>
        </Box>
      ))}
      <Text variant="small">{t('recap.chart.marks')}</Text>
    </Box>
  );
}

interface ScoreChartProps {
  replay: GameReplay;
  height: number;
  onOpenPoint?: (pointId: string) => void;
}

/** Both teams' scores point by point, with the breaks and half-time marked. */
export function ScoreChart({ replay, height, onOpenPoint }: ScoreChartProps): ReactElement {
  const { points } = replay;
  const handleTap = (x: number, width: number): void => {
    const number = Math.round(scale([LEFT, width - EDGE], [0, points.length])(x));
    const nearest = points[clamp(number, 1, points.length) - 1];
    if (nearest) onOpenPoint?.(nearest.outcome.point.id);
  };
  return (
    <Box padding="m">
      <Chart
        label={t('recap.chart.alt', { scores: points.map(scoreText).join(', ') })}
        height={height}
        onTap={onOpenPoint && handleTap}
      >
        {(width) => <Plot replay={replay} width={width} height={height} />}
      </Chart>
      <Legend />
    </Box>
  );
}
