import type { ReactElement } from 'react';
import type { PointCounts } from '../../engine/counts';
import { playingTime, pointsPlayed, share } from '../../engine/figures';
import { percent } from '../../engine/measures';
import { leaders, type NamedRow, type PlayerRow } from '../../engine/playerRows';
import { t } from '../../i18n';
import { namedFigureText, statName } from '../../i18n/statText';
import { Meter } from '../charts/Meter';
import { Box, JerseyNumber, joinDetails, Press, Section, Text } from '../ui';
import { TrailingFigure } from './FigureListRow';
import { ShortList } from './ShortList';

interface TimeRowProps {
  row: NamedRow;
  team: PointCounts;
  onOpen: (playerId: string) => void;
}

function TimeRow({ row: { player, counts }, team, onOpen }: TimeRowProps): ReactElement {
  const figure = percent(playingTime(counts, team));
  const of = pointsPlayed(team);
  const onOffense = t('stats.lines.oPoints', { points: counts.oPoints });
  const onDefense = t('stats.lines.dPoints', { points: counts.dPoints });
  return (
    <Press
      role="button"
      label={joinDetails([namedFigureText(player.name, figure), onOffense, onDefense])}
      onPress={() => onOpen(player.id)}
      feedback="fill"
      flexDirection="row"
      alignItems="center"
      gap="m"
      paddingHorizontal="l"
      paddingVertical="s"
    >
      <JerseyNumber number={player.number} />
      <Box flex={1} gap="xs">
        <Box flexDirection="row" alignItems="center" gap="s">
          <Text flex={1} numberOfLines={2}>
            {player.name}
          </Text>
          <Text variant="small" color="accent" flexShrink={0}>
            {onOffense}
          </Text>
          <Text variant="small" flexShrink={0}>
            {onDefense}
          </Text>
        </Box>
        <Meter
          parts={[
            { share: share({ made: counts.oPoints, of }), color: 'accent' },
            { share: share({ made: counts.dPoints, of }), color: 'outline' },
          ]}
        />
      </Box>
      <Box minWidth={60}>
        <TrailingFigure figure={figure} />
      </Box>
    </Press>
  );
}

interface PlayingTimeProps {
  rows: readonly PlayerRow[];
  team: PointCounts;
  onOpenPlayer: (playerId: string) => void;
}

export function PlayingTime({ rows, team, onOpenPlayer }: PlayingTimeProps): ReactElement {
  return (
    <Section label={statName('playingTime')}>
      <ShortList items={leaders(rows, 'pointsPlayed')} limit={10}>
        {({ item }) => <TimeRow key={item.id} row={item} team={team} onOpen={onOpenPlayer} />}
      </ShortList>
    </Section>
  );
}
