import type { ReactElement } from 'react';
import { PlayerSeason } from '../../components/profile/PlayerSeason';
import { ProfileTotals } from '../../components/profile/ProfileTotals';
import { FilterChip } from '../../components/stats/FilterChip';
import { Box, Deferred } from '../../components/ui';
import { attendanceOf } from '../../engine/attendance';
import { useSeasonGames, useSeasonSessions } from '../../hooks/useFilters';
import { useGamesStats } from '../../hooks/useStats';
import type { TeamView } from '../../types/views';
import { Loaded } from '../shared/gates';
import { useStatLinks } from '../stats/useStatLinks';

interface ProfileStatsProps {
  playerId: string;
  view: TeamView;
}

/** It reads the whole team's season, so turning to the next player loads and adds up nothing. */
export function ProfileStats({ playerId, view: { team, playersById } }: ProfileStatsProps): ReactElement {
  const season = useSeasonGames(team);
  const stats = useGamesStats(season.games);
  const sessions = useSeasonSessions(team, season.filter.value);
  const links = useStatLinks(team.id);
  return (
    <>
      <Box alignItems="center" paddingVertical="m">
        {season.filter.options.length > 0 && <FilterChip {...season.filter} />}
      </Box>
      <Loaded loadable={stats}>
        {({ total, games }) => (
          <>
            <ProfileTotals
              counts={total.players[playerId]}
              team={total.team}
              attendance={attendanceOf(sessions, playerId)}
            />
            <Deferred>
              <PlayerSeason playerId={playerId} total={total} games={games} roster={playersById} {...links} />
            </Deferred>
          </>
        )}
      </Loaded>
    </>
  );
}
