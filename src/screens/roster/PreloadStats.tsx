import { useSeasonGames } from '../../hooks/useFilters';
import { useGamesStats } from '../../hooks/useStats';
import type { Team } from '../../types/records';

/** Reads the latest season's stats from the device, so that team stats and profiles open with them at hand. */
export function PreloadStats({ team }: { team: Team }): null {
  useGamesStats(useSeasonGames(team).games);
  return null;
}
