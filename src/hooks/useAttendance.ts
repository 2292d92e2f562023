import type { MarkedSession } from '../engine/attendance';
import { attendanceKey } from '../store/ledger';
import { sessionsOf } from '../store/sessions';
import type { Loadable } from '../types/views';
import { useLedger } from './useLedger';

const NO_SESSIONS: Loadable<readonly MarkedSession[]> = { state: 'ready', value: [] };

/** A team's sessions with their marks, latest first. It is never "missing": a new team has no sessions. */
export function useAttendance(teamId: string): Loadable<readonly MarkedSession[]> {
  const sessions = useLedger(attendanceKey(teamId), sessionsOf);
  return sessions.state === 'missing' ? NO_SESSIONS : sessions;
}
