import type { Mark, Session } from '../types/records';

export type MarkStatus = Mark['status'];

/** By player id. A player who is not here was not marked, and the session does not count for them. */
export type Marks = Readonly<Record<string, MarkStatus>>;

export interface MarkedSession {
  session: Session;
  marks: Marks;
}

/** The attendance rate is `attended / marked`, so joining the team late costs nothing. */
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

/** One player's counts over these sessions. */
export function attendanceOf(sessions: readonly MarkedSession[], playerId: string): AttendanceCounts {
  return countMarks(sessions.flatMap(({ marks }) => marks[playerId] ?? []));
}
