import { useSession } from '../context/SessionContext';
import type { MarkedSession, SessionEntry } from '../engine/attendance';
import { createSession, deleteSession, updateSession } from '../store/commands/attendance';
import { attendanceKey } from '../store/ledger';
import { sessionsOf } from '../store/sessions';
import type { Loadable } from '../types/views';
import { useCommands, type Bound } from './useCommands';
import { useLedger } from './useLedger';

const NO_SESSIONS: Loadable<readonly MarkedSession[]> = { state: 'ready', value: [] };

/** A team's sessions with their marks, latest first. It is never "missing": a new team has no sessions. */
export function useAttendance(teamId: string): Loadable<readonly MarkedSession[]> {
  const sessions = useLedger(attendanceKey(teamId), sessionsOf);
  return sessions.state === 'missing' ? NO_SESSIONS : sessions;
}

/** Like the commands below, it needs `useAttendance` to be ready. */
export function useCreateSession(teamId: string): (entry: SessionEntry) => void {
  const { store } = useSession();
  return (entry) => void createSession(store, teamId, entry);
}

const ATTENDANCE_COMMANDS = { updateSession, deleteSession };

export function useAttendanceCommands(teamId: string): Bound<typeof ATTENDANCE_COMMANDS> {
  return useCommands(attendanceKey(teamId), ATTENDANCE_COMMANDS);
}
