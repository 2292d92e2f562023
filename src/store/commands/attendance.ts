import type { Marks, SessionEntry } from '../../engine/attendance';
import type { Session } from '../../types/records';
import type { Draft } from '../draft';
import { attendanceKey, recordsIn } from '../ledger';
import type { Store } from '../store';

function findSession(draft: Draft, sessionId: string): Session | undefined {
  return recordsIn(draft.ledger, 'sessions').find(({ id, deleted }) => id === sessionId && !deleted);
}

/** A mark's id comes from its session and player, so two devices that mark one player write one record. */
function setMarks(draft: Draft, sessionId: string, marks: Marks): void {
  for (const [playerId, status] of Object.entries(marks)) {
    const mark = recordsIn(draft.ledger, 'marks', sessionId).find((other) => other.playerId === playerId);
    if (mark) draft.update('marks', mark, { status });
    else draft.create('marks', { sessionId, playerId, status }, `${sessionId}_${playerId}`);
  }
}

/** The team's first session starts its attendance ledger. */
export function createSession(store: Store, teamId: string, { marks, ...details }: SessionEntry): Session {
  const create = (draft: Draft): Session => {
    const session = draft.create('sessions', { ...details, createdAt: draft.author.now });
    setMarks(draft, session.id, marks);
    return session;
  };
  return store.edit(attendanceKey(teamId), create, teamId);
}

/** Players who are not in `marks` stay as they are, marked or not. */
export function updateSession(
  draft: Draft,
  sessionId: string,
  { marks = {}, ...details }: Partial<SessionEntry>,
): void {
  const session = findSession(draft, sessionId);
  if (!session) return;
  draft.update('sessions', session, details);
  setMarks(draft, sessionId, marks);
}

/** Marks count only through their session, so they need no tombstones of their own. */
export function deleteSession(draft: Draft, sessionId: string): void {
  const session = findSession(draft, sessionId);
  if (session) draft.remove('sessions', session);
}
