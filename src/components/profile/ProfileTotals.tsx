import type { ReactElement } from 'react';
import { attendanceRate, type AttendanceCounts } from '../../engine/attendance';
import { noPlayerCounts, type PlayerCounts, type TeamCounts } from '../../engine/counts';
import { playingTime } from '../../engine/figures';
import { percent, PLAYER_STATS, readings } from '../../engine/measures';
import { StatTiles } from '../stats/StatTiles';
import { Box, useIsWide } from '../ui';

const TOTALS = [
  'goals',
  'assists',
  'blocks',
  'plusMinus',
  'completions',
  'completionRate',
  'catchRate',
  'turns',
] as const;

interface ProfileTotalsProps {
  /** Undefined for a player who has not played. */
  counts: PlayerCounts | undefined;
  team: TeamCounts;
  attendance: AttendanceCounts;
}

export function ProfileTotals({ counts: played, team, attendance }: ProfileTotalsProps): ReactElement {
  const isWide = useIsWide();
  const counts = played ?? noPlayerCounts();
  return (
    <Box gap="m">
      <StatTiles readings={readings(PLAYER_STATS, TOTALS, counts)} perRow={isWide ? 8 : 4} />
      <StatTiles
        readings={[
          ...readings(PLAYER_STATS, ['pointsPlayed'], counts),
          { stat: 'playingTime', figure: percent(playingTime(counts, team)) },
          { stat: 'attendance', figure: percent(attendanceRate(attendance)) },
        ]}
      />
    </Box>
  );
}
