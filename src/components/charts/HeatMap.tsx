import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import Svg, { G, Path, Text as SvgText } from 'react-native-svg';
import { rowKey, type Stats } from '../../engine/counts';
import { shortName } from '../../i18n/playText';
import type { Player } from '../../types/records';
import { Box, Surface, Text, useIsWide, useTheme } from '../ui';
import { rectangle } from './scale';

/** The gap in the middle is where neither dark nor light numbers would be legible. */
const SHADES = [
  { opacity: 0.12, ink: 'text' },
  { opacity: 0.25, ink: 'text' },
  { opacity: 0.4, ink: 'text' },
  { opacity: 1, ink: 'onFill' },
] as const;

interface HeatMapProps {
  label: string;
  players: readonly Player[];
  connections: Stats['connections'];
}

/** Completions from each row's player to each column's. The names stay put while the grid scrolls. */
export function HeatMap({ label, players, connections }: HeatMapProps): ReactElement {
  const { colors, textVariants } = useTheme();
  const size = useIsWide() ? 34 : 28;
  const cells = players.flatMap((thrower, row) =>
    players.map((receiver, column) => ({
      x: column * size,
      y: (row + 1) * size,
      count: connections[rowKey([thrower.id, receiver.id])]?.completions ?? 0,
    })),
  );
  const most = cells.reduce((highest, { count }) => Math.max(highest, count), 1);
  const squares = (some: typeof cells): string =>
    some.map(({ x, y }) => rectangle(x + 1, y + 1, size - 2, size - 2)).join('');
  const number = (x: number, y: number, value: number): ReactElement => (
    <SvgText
      key={`${x} ${y}`}
      x={x + size / 2}
      y={y + size / 2 + 4}
      textAnchor="middle"
      fontSize={11}
      fontFamily={textVariants.strong.fontFamily}
    >
      {String(value)}
    </SvgText>
  );

  return (
    <Surface variant="card" flexDirection="row" padding="s">
      <Box width={size * 3.5} style={{ paddingTop: size }} aria-hidden>
        {players.map((player) => (
          <Box key={player.id} height={size} flexDirection="row" alignItems="center" gap="xs">
            <Text variant="small" width={16} textAlign="right" allowFontScaling={false}>
              {player.number}
            </Text>
            <Text variant="captionStrong" flex={1} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {shortName(player.name)}
            </Text>
          </Box>
        ))}
      </Box>
      <ScrollView horizontal>
        <View accessible role="img" aria-label={label} tabIndex={0}>
          <Svg width={players.length * size} height={(players.length + 1) * size}>
            <G fill={colors.textSoft}>
              {players.map((player, column) => number(column * size, 0, player.number))}
            </G>
            <Path d={squares(cells)} fill="none" stroke={colors.border} strokeWidth={0.5} />
            {SHADES.map(({ opacity, ink }, level) => {
              const shaded = cells.filter(
                ({ count }) => Math.ceil((count / most) * SHADES.length) === level + 1,
              );
              return (
                shaded.length > 0 && (
                  <G key={level} fill={colors[ink]}>
                    <Path d={squares(shaded)} fill={colors.accent} fillOpacity={opacity} />
                    {shaded.map(({ x, y, count }) => number(x, y, count))}
                  </G>
                )
              );
            })}
          </Svg>
        </View>
      </ScrollView>
    </Surface>
  );
}
