import { useMemo, useState } from 'react';
import type { MarkedSession } from '../engine/attendance';
import { namesIn, narrow, type GameField } from '../engine/gameFilter';
import type { GameSummary } from '../engine/replay';
import { seasonName, seasonOf, seasonsOf } from '../engine/seasons';
import type { Filter } from '../types/filters';
import type { Team } from '../types/records';
import { fromCalendarDate } from '../utils/dates';
import { memoizeWeak } from '../utils/memoize';
import { useAttendance } from './useAttendance';
import { useGames } from './useGames';

interface FilteredGames<T> {
  filter: Filter<T>;
  games: readonly GameSummary[];
}

function isIn(season: number | null, time: number, startMonth: number): boolean {
  return season === null || seasonOf(time, startMonth) === season;
}

/**
 * A season's games that have begun, oldest first. It opens on the latest season that has any.
 * The seasons of `otherTimes` can be chosen too.
 */
export function useSeasonGames(
  { id, seasonStartMonth }: Team,
  otherTimes?: readonly number[],
): FilteredGames<number> {
  const [chosen, choose] = useState<number | null>();
  const played = useGames(id)
    .filter(({ status }) => status !== 'scheduled')
    .reverse();
  const starts = played.map(({ game }) => game.startedAt);
  const [latest = null] = seasonsOf(starts, seasonStartMonth);
  const seasons = seasonsOf(starts.concat(otherTimes ?? []), seasonStartMonth);
  const season = chosen === null ? null : (seasons.find((each) => each === chosen) ?? latest);
  return {
    filter: {
      kind: 'season',
      value: season,
      options: seasons.map((value) => ({ value, label: seasonName(value, seasonStartMonth) })),
      onChange: choose,
    },
    games: played.filter(({ game }) => isIn(season, game.startedAt, seasonStartMonth)),
  };
}

const timeOf = memoizeWeak(({ session }: MarkedSession): number => fromCalendarDate(session.date).getTime());

/** A season's games and its attendance sessions, of which there are none until they have been read. */
export function useSeasonActivity(team: Team): FilteredGames<number> & { sessions: MarkedSession[] } {
  const attendance = useAttendance(team.id);
  const sessions = attendance.state === 'ready' ? attendance.value : undefined;
  const times = useMemo(() => sessions?.map(timeOf), [sessions]);
  const { filter, games } = useSeasonGames(team, times);
  const inSeason = sessions?.filter((marked) => isIn(filter.value, timeOf(marked), team.seasonStartMonth));
  return { filter, games, sessions: inSeason ?? [] };
}

/** Narrows games to one tournament or opponent. A choice that none of them bears lapses, so some always remain. */
export function useNarrowedGames(games: readonly GameSummary[], field: GameField): FilteredGames<string> {
  const [chosen, choose] = useState<string | null>(null);
  const narrowed = narrow(games, field, chosen);
  const options = namesIn(games, field).map((name) => ({ value: name, label: name }));
  return { filter: { kind: field, value: narrowed.name, options, onChange: choose }, games: narrowed.games };
}
