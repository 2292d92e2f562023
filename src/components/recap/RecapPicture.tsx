import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';
import { playerRows, topPerformers } from '../../engine/playerRows';
import type { GameReplay } from '../../engine/replay';
import { gameStats } from '../../engine/stats';
import { t } from '../../i18n';
import type { TeamView } from '../../types/views';
import { ScoreChart } from '../charts/ScoreChart';
import { Box, Surface, Text } from '../ui';
import { PerformerRow } from './PerformerRow';
import { ScoreHeader } from './ScoreHeader';

interface RecapPictureProps {
  replay: GameReplay;
  view: TeamView;
  /** The view to capture. Its corners are square, since a chat app fills clear pixels as it likes. */
  ref: Ref<View>;
}

export function RecapPicture({ replay, view, ref }: RecapPictureProps): ReactElement {
  const best = topPerformers(playerRows(gameStats(replay), view.playersById));
  return (
    <Surface variant="card">
      <View ref={ref} collapsable={false}>
        <Box backgroundColor="card">
          <Box paddingHorizontal="m">
            <ScoreHeader summary={replay} teamName={view.team.name} />
          </Box>
          <ScoreChart replay={replay} height={130} />
          {best.map((row) => (
            <Surface key={row.id} variant="ruleAbove">
              <PerformerRow row={row} />
            </Surface>
          ))}
          <Box backgroundColor="accent" padding="xs">
            <Text variant="label" color="onFill" textAlign="center">
              {t('common.appName')}
            </Text>
          </Box>
        </Box>
      </View>
    </Surface>
  );
}
