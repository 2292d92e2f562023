import { inspect } from 'node:util';
import { doc, setDoc, Timestamp } from 'firebase/firestore';
import omit from 'lodash/omit';
import * as records from '../../../src/types/records';
import { dbOf, isAllowed, push, seed, setUpRules, synced } from './harness';
import { ids, OTHER_TEAM, pathOf, profile, sample, subs, T0, TEAM } from './samples';

setUpRules();

const NAMES = [
  '',
  ' \t\u00a0\u3000',
  'a\nb',
  ...['x', '飛', '🥏'].flatMap((one) => [one.repeat(40), one.repeat(41)]),
];
const IDS = ['', 'a b', 'a\n', 'x'.repeat(128), 'x'.repeat(129)];
const TIMES = [-1, 0, 1.5, Number.MAX_SAFE_INTEGER, 2 ** 53];
const SORT_KEYS = [-0.5, 0, NaN, Infinity, '1'];
const [SUB] = subs(1);

// Values on both sides of each limit. The schemas say which are valid, and the rules must agree.
const EDGES = {
  teams: {
    name: ['', 'x'.repeat(41)],
    division: [...records.DIVISIONS, 'masters'],
    seasonStartMonth: [0, 1, 12, 13],
  },
  players: {
    name: NAMES,
    number: [-1, -0, 0, 7.5, 99, 100, '7'],
    position: [...records.POSITIONS, 'keeper'],
    line: [...records.LINES, 'o'],
    genderMatch: [...records.GENDER_MATCHES, ''],
    updatedAt: TIMES,
    deviceId: IDS,
  },
  sessions: {
    date: [
      '2026-01-31',
      '2026-04-30',
      '2026-04-31',
      '2026-02-29',
      '2028-02-29',
      '2000-02-29',
      '2100-02-29',
      '2026-13-01',
      '2026-1-1',
      '2026-01-01T00:00',
    ],
    type: [...records.SESSION_TYPES, 'party'],
    note: ['', 'a\nb', '🥏'.repeat(500), 'x'.repeat(501)],
  },
  marks: { status: [...records.MARK_STATUSES, 'excused'] },
  games: {
    opponent: ['', 'x'.repeat(41)],
    tournament: ['', 'x'.repeat(41)],
    gameTo: [0, 1, records.MAX_GAME_TO, records.MAX_GAME_TO + 1],
    playersOnField: [records.MIN_LINE_SIZE - 1, records.MIN_LINE_SIZE, records.MAX_LINE_SIZE + 1],
    ratioRule: [...records.RATIO_RULES, 'C'],
    firstMajority: [...records.MAJORITIES, 'none'],
    halfAtScore: [0, 1, records.MAX_GAME_TO, records.MAX_GAME_TO + 1],
    halfAfterIndex: [2.5, NaN],
  },
  points: {
    index: [2.5, NaN],
    lineup: [[], ids(1), ids(records.MAX_LINE_SIZE + 1), [''], [7], [null], [{}], ['a,b'], ['a', 'b c'], 'a'],
    subs: [
      ...[0, 7, 8, 14, 15, records.MAX_SUBS, records.MAX_SUBS + 1].map(subs),
      subs(records.MAX_SUBS).map((sub) => ({ ...sub, outId: null })),
      ...[
        { inId: null },
        { inId: 7 },
        { outId: null },
        { outId: 7 },
        { outId: '' },
        { afterSeq: '1' },
        { afterSeq: NaN },
      ].map((change) => [SUB, { ...SUB, ...change }]),
      [{ ...omit(SUB, 'outId'), extra: 1 }],
      ['abc'],
      [null],
    ],
    majority: [...records.MAJORITIES, 'none'],
    pullHangMs: [-1, 0, 0.5, records.MAX_HANG_MS, records.MAX_HANG_MS + 1],
    pullOutcome: [...records.PULL_OUTCOMES, 'dropped'],
    scoreOnly: [...records.SIDES, 'open'],
  },
  actions: {
    seq: SORT_KEYS,
    type: [...records.ACTION_TYPES, 'foul'],
    tags: [[], records.TAGS, [...records.TAGS, 'huck'], ['hammer'], [7], 'huck'],
  },
};

const put = (path, data) => isAllowed(setDoc(doc(dbOf('owner'), path), data));
const resetTeam = () => seed({ [`teams/${TEAM}`]: synced(sample('teams')) });

describe.each(records.KINDS)('%s', (kind) => {
  if (kind === 'teams') beforeEach(resetTeam);

  test.each(Object.keys(sample(kind)))('the rules and the schema agree on %s', async (field) => {
    const byRules = {};
    const bySchema = {};
    for (const value of [undefined, null, {}, ...(EDGES[kind][field] ?? [])]) {
      const valid = sample(kind);
      const record = value === undefined ? omit(valid, field) : { ...valid, [field]: value };
      byRules[inspect(value)] = await put(pathOf(kind, valid), synced(record));
      bySchema[inspect(value)] = records.recordSchemas[kind].safeParse(record).success;
    }
    expect(byRules).toEqual(bySchema);
  });

  test.each([
    ['an unknown field', { syncState: 'synced' }],
    ['an id other than its path', { id: 'other' }],
    ["another team's id", { teamId: OTHER_TEAM }],
  ])('%s is refused, in a new record and in an edit', async (_, change) => {
    const record = sample(kind);
    const path = pathOf(kind, record);
    expect(await push(path, { ...record, ...change })).toBe(false);
    expect(await push(path, record)).toBe(true);
    expect(await push(path, { ...change, updatedAt: T0 + 1 })).toBe(false);
  });

  test("syncedAt must be the server's time", async () => {
    const record = sample(kind);
    expect(await put(pathOf(kind, record), record)).toBe(false);
    expect(await put(pathOf(kind, record), { ...record, syncedAt: Timestamp.fromMillis(T0) })).toBe(false);
  });
});

test('a bad sub is refused in every place of the list', async () => {
  for (let before = 0; before < records.MAX_SUBS; before++) {
    const point = sample('points', { subs: [...subs(before), { ...SUB, inId: 7 }] });
    expect([before, await push(pathOf('points', point), point)]).toEqual([before, false]);
  }
});

test.each([
  ['points', { gameId: 'other' }],
  ['points', { subs: [{ inId: 'a', outId: 'b', afterSeq: 0, extra: 1 }] }],
  ['actions', { gameId: 'other' }],
  ['marks', { sessionId: 'other' }],
  ['marks', { playerId: 'other' }],
  ['teams', { ownerId: 'editor' }],
  ['teams', { createdAt: T0 + 1 }],
  ['teams', { deleted: true }],
])('not even the owner writes %s with %j', async (kind, change) => {
  const record = sample(kind, { updatedAt: T0 + 1 });
  expect(await push(pathOf(kind, record), { ...record, ...change })).toBe(false);
});

test.each([
  ['players', { id: 'a b' }],
  ['points', { gameId: 'a b' }],
  ['actions', { gameId: 'a b' }],
])('%s with %j are refused even at the matching path', async (kind, change) => {
  const record = sample(kind, change);
  expect(await push(pathOf(kind, record), record)).toBe(false);
});

test.each([
  ['no name yet', true, { ...profile('owner'), displayName: '' }],
  ['a role', false, { ...profile('owner'), role: 'owner' }],
  ["another user's id", false, profile('viewer')],
  ['no address', false, omit(profile('owner'), 'email')],
  ['too long a name', false, { ...profile('owner'), displayName: 'x'.repeat(257) }],
  ['a date as text', false, { ...profile('owner'), createdAt: '2026-05-02' }],
])('a user with %s is accepted: %s', async (_, expected, data) => {
  expect(await put('users/owner', data)).toBe(expected);
});
