import { memo, type ReactElement } from 'react';
import { ProfileHeader } from '../../components/profile/ProfileHeader';
import { ProfileTotals } from '../../components/profile/ProfileTotals';
import { FilterChip } from '../../components/stats/FilterChip';
import { Box } from '../../components/ui';
import { attendanceOf, type MarkedSession } from '../../engine/attendance';
import type { GamesStats } from '../../hooks/useStats';
import type { Filter } from '../../types/filters';
import type { Player } from '../../types/records';
import type { Loadable } from '../../types/views';
import { Loaded } from '../shared/gates';

interface ProfilePageProps {
  player: Player;
  isMixed: boolean;
  season: Filter<number>;
  stats: Loadable<GamesStats>;
  sessions: readonly MarkedSession[];
}

/** The part of a profile that a swipe moves: who the player is, and their totals. */
export const ProfilePage = memo(function ProfilePage({
  player,
  isMixed,
  season,
  stats,
  sessions,
}: ProfilePageProps): ReactElement {
  return (
    <>
      <ProfileHeader player={player} isMixed={isMixed} />
      <Box alignItems="center" paddingVertical="m">
        {season.options.length > 0 && <FilterChip {...season} />}
      </Box>
      <Loaded loadable={stats}>
        {({ total }) => (
          <ProfileTotals
            counts={total.players[player.id]}
            team={total.team}
            attendance={attendanceOf(sessions, player.id)}
          />
        )}
      </Loaded>
    </>
  );
});
