import type { ReactElement } from 'react';
import { topPerformers, type PlayerRow } from '../../engine/playerRows';
import type { GameReplay } from '../../engine/replay';
import { gameStats } from '../../engine/stats';
import { storyOf } from '../../engine/story';
import { t } from '../../i18n';
import { storyText } from '../../i18n/storyText';
import { ScoreChart } from '../charts/ScoreChart';
import { KeyFigures } from '../stats/KeyFigures';
import { TagSummary } from '../stats/TagSummary';
import { Box, Card, Columns, Deferred, Section, Text, useIsWide } from '../ui';
import { PerformerRow } from './PerformerRow';
import { PointStrip } from './PointStrip';

interface RecapSummaryProps {
  replay: GameReplay;
  rows: readonly PlayerRow[];
  onOpenPoint: (pointId: string) => void;
  onOpenPlayer: (playerId: string) => void;
}

export function RecapSummary({ replay, rows, onOpenPoint, onOpenPlayer }: RecapSummaryProps): ReactElement {
  const isWide = useIsWide();
  const { team } = gameStats(replay);
  const story = storyOf(replay);
  const best = topPerformers(rows);
  return (
    <>
      <Box paddingTop="l" gap="l">
        {story && (
          <Text marginHorizontal="xs" textAlign={isWide ? 'center' : 'left'}>
            {storyText(story)}
          </Text>
        )}
        <KeyFigures team={team} />
      </Box>
      <Deferred>
        <Columns>
          {story && (
            <Section label={t('recap.chart.title')}>
              <Card>
                <ScoreChart replay={replay} height={isWide ? 204 : 170} onOpenPoint={onOpenPoint} />
                <PointStrip replay={replay} onOpenPoint={onOpenPoint} />
              </Card>
            </Section>
          )}
          <>
            {best.length > 0 && (
              <Section label={t('recap.topPerformers')}>
                <Card>
                  {best.map((row) => (
                    <PerformerRow key={row.id} row={row} onPress={() => onOpenPlayer(row.player.id)} />
                  ))}
                </Card>
              </Section>
            )}
            <TagSummary counts={team} />
          </>
        </Columns>
      </Deferred>
    </>
  );
}
