import { randomUUID } from 'node:crypto';
import { KINDS } from '../../../src/types/records';

export const TEAM = randomUUID();
export const OTHER_TEAM = randomUUID();
export const GAME = randomUUID();
export const T0 = 1_700_000_000_000;

export const CHILD_KINDS = KINDS.filter((kind) => kind !== 'teams');

export const ids = (length) => Array.from({ length }, () => randomUUID());
export const subs = (length) =>
  ids(length).map((inId, at) => ({ inId, outId: randomUUID(), afterSeq: at + 0.5 }));

// No nullable field is null here, so that each sample takes the longest way through the rules.
const FIELDS = {
  teams: () => ({
    id: TEAM,
    name: 'Riverside',
    division: 'mixed',
    seasonStartMonth: 1,
    ownerId: 'owner',
    createdAt: T0,
  }),
  players: () => ({
    name: 'Ana',
    number: 7,
    position: 'handler',
    line: 'O',
    genderMatch: 'fmp',
    active: true,
  }),
  sessions: () => ({ date: '2026-05-02', type: 'practice', note: 'Zone drills', createdAt: T0 }),
  marks: () => {
    const [sessionId, playerId] = ids(2);
    return { id: `${sessionId}_${playerId}`, sessionId, playerId, status: 'present' };
  },
  games: () => ({
    opponent: 'Harbour',
    tournament: 'Regionals',
    gameTo: 15,
    playersOnField: 7,
    startOffense: true,
    ratioRule: 'A',
    firstMajority: 'fmp',
    halfAtScore: 8,
    halfAfterIndex: 12,
    trackerId: 'phone-m',
    startedAt: T0,
    endedAt: T0,
  }),
  points: () => ({
    gameId: GAME,
    index: 1,
    startedOnOffense: false,
    lineup: ids(7),
    subs: subs(1),
    majority: 'fmp',
    pullerId: randomUUID(),
    pullHangMs: 4000,
    pullOutcome: 'caught',
    scoreOnly: 'us',
    cutShort: false,
    createdAt: T0,
  }),
  actions: () => ({
    gameId: GAME,
    pointId: randomUUID(),
    seq: 1,
    type: 'pass',
    actorId: randomUUID(),
    receiverId: randomUUID(),
    tags: ['huck'],
    loggedBy: 'phone-m',
    createdAt: T0,
  }),
};

/** A valid record of the test team. Any but the team itself has a new id. */
export function sample(kind, overrides = {}) {
  const stamp = { id: randomUUID(), teamId: TEAM, deleted: false, updatedAt: T0, deviceId: 'phone-m' };
  return { ...stamp, ...FIELDS[kind](), ...overrides };
}

export function stampOf({ id, teamId, deleted, updatedAt, deviceId }) {
  return { id, teamId, deleted, updatedAt, deviceId };
}

export function pathOf(kind, { id, teamId, gameId }) {
  if (kind === 'teams') return `teams/${id}`;
  return gameId ? `teams/${teamId}/games/${gameId}/${kind}/${id}` : `teams/${teamId}/${kind}/${id}`;
}

export function membership(teamId, userId, role) {
  return { id: `${teamId}_${userId}`, teamId, userId, displayName: userId, role, playerId: null };
}

export function profile(id) {
  return { id, email: `${id}@example.com`, displayName: id, createdAt: T0 };
}
