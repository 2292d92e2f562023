import sortBy from 'lodash/sortBy';
import type { Mark, Player, Session } from '../types/records';
import type { Rate } from './figures';

export type MarkStatus = Mark['status'];

/** By player id. A player who is not here was not marked, and the session does not count for them. */
export type Marks = Readonly<Record<string, MarkStatus>>;

export interface MarkedSession {
  session: Session;
  marks: Marks;
}

/** What a user enters for a session. */
export type SessionEntry = Pick<Session, 'date' | 'type' | 'note'> & { marks: Marks };

export interface AttendanceCounts {
  /** Present or late. */
  attended: number;
  late: number;
  marked: number;
}

export function countMarks(statuses: readonly MarkStatus[]): AttendanceCounts {
  return {
    attended: statuses.filter((status) => status !== 'absent').length,
    late: statuses.filter((status) => status === 'late').length,
    marked: statuses.length,
  };
}

/** Over the sessions that have a mark, so joining the team late costs nothing. */
export function attendanceRate({ attended, marked }: AttendanceCounts): Rate {
  return { made: attended, of: marked };
}

/** One player's counts over these sessions. */
export function attendanceOf(sessions: readonly MarkedSession[], playerId: string): AttendanceCounts {
  return countMarks(sessions.flatMap(({ marks }) => marks[playerId] ?? []));
}

export interface PlayerAttendance {
  player: Player;
  counts: AttendanceCounts;
}

/** The active players, then the archived ones who were marked in any of these sessions. */
export function attendanceHistory(
  sessions: readonly MarkedSession[],
  players: readonly Player[],
): PlayerAttendance[] {
  return sortBy(players, ({ active }) => !active)
    .map((player) => ({ player, counts: attendanceOf(sessions, player.id) }))
    .filter(({ player, counts }) => player.active || counts.marked > 0);
}

/** How a new session starts, so that only the exceptions need marking. */
export function everyonePresent(players: readonly Player[]): Marks {
  return Object.fromEntries(players.filter(({ active }) => active).map(({ id }) => [id, 'present']));
}
