import { useState } from 'react';
import type { MarkedSession } from '../engine/attendance';
import { namesIn, narrow, type GameField } from '../engine/gameFilter';
import type { GameSummary } from '../engine/replay';
import { seasonName, seasonOf, seasonsOf } from '../engine/seasons';
import type { Filter } from '../types/filters';
import type { Team } from '../types/records';
import { fromCalendarDate } from '../utils/dates';
import { useAttendance } from './useAttendance';
import { useGames } from './useGames';

interface FilteredGames<T> {
  filter: Filter<T>;
  games: readonly GameSummary[];
}

function isIn(season: number | null, time: number, startMonth: number): boolean {
  return season === null || seasonOf(time, startMonth) === season;
}

/** A season's games that have begun, oldest first. It opens on the latest season that has any. */
export function useSeasonGames({ id, seasonStartMonth }: Team): FilteredGames<number> {
  const played = useGames(id)
    .filter(({ status }) => status !== 'scheduled')
    .reverse();
  const seasons = seasonsOf(
    played.map(({ game }) => game.startedAt),
    seasonStartMonth,
  );
  const [chosen, choose] = useState<number | null>();
  const season = chosen === null ? null : (seasons.find((each) => each === chosen) ?? seasons[0] ?? null);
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

/** A season's attendance sessions, or none until they have been read. */
export function useSeasonSessions({ id, seasonStartMonth }: Team, season: number | null): MarkedSession[] {
  const attendance = useAttendance(id);
  const sessions = attendance.state === 'ready' ? attendance.value : [];
  return sessions.filter(({ session }) =>
    isIn(season, fromCalendarDate(session.date).getTime(), seasonStartMonth),
  );
}

/** Narrows games to one tournament or opponent. A choice that none of them bears lapses, so some always remain. */
export function useNarrowedGames(games: readonly GameSummary[], field: GameField): FilteredGames<string> {
  const [chosen, choose] = useState<string | null>(null);
  const narrowed = narrow(games, field, chosen);
  const options = namesIn(games, field).map((name) => ({ value: name, label: name }));
  return { filter: { kind: field, value: narrowed.name, options, onChange: choose }, games: narrowed.games };
}
