import chunk from 'lodash/chunk';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Reading } from '../../engine/measures';
import { figureText, readingText, sampleText, statName } from '../../i18n/statText';
import { Box, Card, Text } from '../ui';
import { Explained } from './Explained';
import { figureColor } from './figureColor';

function StatTile({ stat, figure }: Reading): ReactElement {
  const sample = sampleText(figure);
  return (
    <Explained
      stat={stat}
      label={readingText({ stat, figure })}
      flex={1}
      alignItems="center"
      paddingVertical="m"
    >
      <Text variant="figure" color={figureColor(figure)}>
        {figureText(figure)}
      </Text>
      <Text variant="small" textAlign="center">
        {sample ? `${statName(stat)}\n${sample}` : statName(stat)}
      </Text>
    </Explained>
  );
}

interface StatTilesProps {
  readings: readonly Reading[];
  /** At the usual text size. Larger text puts fewer in a row. */
  perRow?: number;
}

/** A card of figures, each a number over its name. */
export function StatTiles({ readings, perRow = 4 }: StatTilesProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const rows = chunk(readings, Math.max(1, Math.round(perRow / Math.max(1, fontScale))));
  return (
    <Card>
      {rows.map((row, at) => (
        <Box key={at} flexDirection="row" paddingHorizontal="xs">
          {row.map((reading) => (
            <StatTile key={reading.stat} {...reading} />
          ))}
        </Box>
      ))}
    </Card>
  );
}
