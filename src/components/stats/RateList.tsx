import type { ReactElement } from 'react';
import type { Reading } from '../../engine/measures';
import { figureText, readingText, sampleText, statName } from '../../i18n/statText';
import { Meter } from '../charts/Meter';
import { Box, Card, Text } from '../ui';
import { Explained } from './Explained';

/** Rates, each with its counts and a bar. */
export function RateList({ readings }: { readings: readonly Reading[] }): ReactElement {
  return (
    <Card>
      {readings.map(({ stat, figure }) => (
        <Explained
          key={stat}
          stat={stat}
          label={readingText({ stat, figure })}
          paddingHorizontal="l"
          paddingVertical="m"
          gap="xs"
        >
          <Box flexDirection="row" alignItems="center" gap="s">
            <Text flex={1}>{statName(stat)}</Text>
            <Text variant="caption">{sampleText(figure)}</Text>
            <Text variant="jersey" minWidth={44} textAlign="right">
              {figureText(figure)}
            </Text>
          </Box>
          {figure.unit === 'percent' && figure.value !== null && (
            <Meter parts={[{ share: figure.value, color: 'accent' }]} />
          )}
        </Explained>
      ))}
    </Card>
  );
}
