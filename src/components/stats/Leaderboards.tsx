import chunk from 'lodash/chunk';
import type { ReactElement } from 'react';
import { TARGET } from '../../config/theme';
import type { PlayerStat } from '../../engine/measures';
import { leaders, type PlayerRow } from '../../engine/playerRows';
import { t } from '../../i18n';
import { statName } from '../../i18n/statText';
import { Box, Card, Columns, Icon, JerseyNumber, Text } from '../ui';
import { Explained } from './Explained';
import { FigureListRow } from './FigureListRow';
import { NoPlayerStats } from './NoPlayerStats';

const BOARDS: PlayerStat[] = [
  'plusMinus',
  'goals',
  'assists',
  'blocks',
  'hockeyAssists',
  'completions',
  'completionRate',
  'catchRate',
];
const PLACES = 3;

interface LeaderboardsProps {
  rows: readonly PlayerRow[];
  onOpenPlayer: (playerId: string) => void;
}

export function Leaderboards({ rows, onOpenPlayer }: LeaderboardsProps): ReactElement {
  const boards = BOARDS.map((stat) => ({ stat, best: leaders(rows, stat).slice(0, PLACES) })).filter(
    ({ best }) => best.length > 0,
  );
  if (boards.length === 0) return <NoPlayerStats />;
  return (
    <>
      {chunk(boards, 2).map((pair, at) => (
        <Columns key={at}>
          {pair.map(({ stat, best }) => (
            <Box key={stat} role="group" aria-label={statName(stat)} paddingTop="s">
              <Explained
                stat={stat}
                label={statName(stat)}
                feedback="dim"
                alignSelf="flex-start"
                flexDirection="row"
                alignItems="center"
                gap="xs"
                minHeight={TARGET}
                paddingHorizontal="xs"
              >
                <Text variant="label">{statName(stat)}</Text>
                <Icon name="information-circle-outline" size={14} color="textSoft" />
              </Explained>
              <Card>
                {best.map(({ item: { player }, figure, isSmallSample }) => (
                  <FigureListRow
                    key={player.id}
                    leading={<JerseyNumber number={player.number} />}
                    title={player.name}
                    details={[isSmallSample && t('stats.smallSample')]}
                    figure={figure}
                    onPress={() => onOpenPlayer(player.id)}
                  />
                ))}
              </Card>
            </Box>
          ))}
        </Columns>
      ))}
    </>
  );
}
