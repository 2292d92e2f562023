import { format } from 'date-fns/format';
import uniq from 'lodash/uniq';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { Figure } from '../../engine/measures';
import { t } from '../../i18n';
import { figureText, namedFigureText } from '../../i18n/statText';
import type { Game } from '../../types/records';
import { Box, Text, useTheme } from '../ui';
import { Chart } from './Chart';
import { ChartLabel } from './ChartLabel';
import { rectangle, scale } from './scale';

const HEIGHT = 160;
const LABEL_HEIGHT = 18;
const LETTER_WIDTH = 7;
const MAX_BAR_WIDTH = 36;

export interface GameBar {
  game: Game;
  figure: Figure;
}

function Plot({ bars, width }: { bars: readonly GameBar[]; width: number }): ReactElement {
  const { colors } = useTheme();
  const values = bars.map(({ figure }) => figure.value ?? 0);
  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  const floor = HEIGHT - LABEL_HEIGHT * (lowest < 0 ? 2 : 1);
  const y = scale([Math.min(0, lowest), Math.max(0, highest)], [floor, LABEL_HEIGHT]);
  const slot = width / bars.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, slot * 0.7);
  const middle = (at: number): number => slot * (at + 0.5);
  const barsOf = (sign: number): string =>
    values
      .map((value, at) =>
        value * sign > 0 ? rectangle(middle(at) - barWidth / 2, y(0), barWidth, y(value) - y(0)) : '',
      )
      .join('');

  // Every bar has its value where they all fit; otherwise the extremes give the scale.
  const texts = bars.map(({ figure }) => figureText(figure));
  const allFit = texts.every((text) => text.length * LETTER_WIDTH < slot);
  const extremes = [values.indexOf(highest), lowest < 0 ? values.indexOf(lowest) : null];
  const dateAlign = (at: number): 'center' | 'left' | 'right' =>
    slot > 44 ? 'center' : at === 0 ? 'left' : 'right';

  return (
    <>
      <Svg width={width} height={HEIGHT}>
        {highest > 0 && <Path d={barsOf(1)} fill={colors.accent} />}
        {lowest < 0 && <Path d={barsOf(-1)} fill={colors.them} />}
        <Path d={`M0 ${y(0)}H${width}`} stroke={colors.outline} />
      </Svg>
      {values.map(
        (value, at) =>
          (allFit || extremes.includes(at)) && (
            <ChartLabel key={at} x={middle(at)} y={y(value) + (value < 0 ? 9 : -9)} text={texts[at] ?? ''} />
          ),
      )}
      {uniq([0, bars.length - 1]).map((at) => (
        <ChartLabel
          key={at}
          x={{ center: middle(at), left: 0, right: width }[dateAlign(at)]}
          y={HEIGHT - 7}
          align={dateAlign(at)}
          text={format(bars[at]?.game.startedAt ?? 0, 'MMM d')}
        />
      ))}
    </>
  );
}

interface GameBarsProps {
  name: string;
  /** At least one, oldest first. */
  bars: readonly GameBar[];
  onOpenGame: (gameId: string) => void;
}

export function GameBars({ name, bars, onOpenGame }: GameBarsProps): ReactElement {
  if (bars.every(({ figure }) => !figure.value)) {
    return (
      <Box minHeight={HEIGHT} justifyContent="center" paddingHorizontal="xl">
        <Text variant="caption" textAlign="center">
          {t('stats.trend.nothing')}
        </Text>
      </Box>
    );
  }
  const values = bars.map(({ game, figure }) => namedFigureText(game.opponent, figure)).join('; ');
  const handleTap = (x: number, width: number): void => {
    const bar = bars[Math.floor((x / width) * bars.length)];
    if (bar) onOpenGame(bar.game.id);
  };
  return (
    <Chart label={t('stats.trend.alt', { name, values })} height={HEIGHT} onTap={handleTap}>
      {(width) => <Plot bars={bars} width={width} />}
    </Chart>
  );
}
