import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getCountFromServer,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  setDoc,
  startAfter,
  Timestamp,
  updateDoc,
  where,
} from 'firebase/firestore';
import {
  dbOf,
  EDITORS,
  isAllowed,
  MEMBERS,
  PEOPLE,
  push,
  seed,
  seedMembers,
  setUpRules,
  synced,
  unseed,
  whoMay,
  whoMayInTurn,
} from './harness';
import { CHILD_KINDS, membership, OTHER_TEAM, pathOf, profile, sample, T0, TEAM } from './samples';

setUpRules();

const NOBODY = [];
const SIGNED_IN = PEOPLE.filter((person) => person !== 'signedOut');
const ofTeam = where('teamId', '==', TEAM);
const sinceCursor = [where('syncedAt', '>', Timestamp.fromMillis(0)), orderBy('syncedAt')];

function recordCase(kind) {
  const [stored, fresh] = [sample(kind), sample(kind)];
  return {
    name: kind,
    stored: [pathOf(kind, stored), synced(stored)],
    fresh: [pathOf(kind, fresh), synced(fresh)],
    edit: synced({ updatedAt: T0 + 1 }),
    filters: sinceCursor,
    may: { get: MEMBERS, list: MEMBERS, create: EDITORS, update: EDITORS },
  };
}

const CASES = [
  ...CHILD_KINDS.map(recordCase),
  {
    name: 'teams',
    stored: [`teams/${TEAM}`, synced(sample('teams'))],
    fresh: ['teams/new', synced(sample('teams', { id: 'new', teamId: 'new' }))],
    edit: synced({ name: 'Lakeside', updatedAt: T0 + 1 }),
    filters: [where('ownerId', '==', 'owner')],
    may: { get: MEMBERS, list: NOBODY, create: NOBODY, update: ['owner'] },
  },
  {
    name: 'users',
    stored: ['users/viewer', profile('viewer')],
    fresh: ['users/outsider', profile('outsider')],
    edit: { displayName: 'Ana' },
    filters: [],
    may: { get: ['viewer'], list: NOBODY, create: ['outsider'], update: ['viewer'] },
  },
  {
    name: 'memberships',
    stored: [`memberships/${TEAM}_viewer`, membership(TEAM, 'viewer', 'viewer')],
    fresh: [`memberships/${TEAM}_outsider`, membership(TEAM, 'outsider', 'editor')],
    edit: { role: 'editor' },
    filters: [ofTeam],
    may: { get: ['viewer', 'owner'], list: ['owner'], create: NOBODY, update: NOBODY },
  },
  {
    name: 'invites',
    stored: ['invites/ABCDEF', { code: 'ABCDEF', teamId: TEAM }],
    fresh: ['invites/GHJKMN', { code: 'GHJKMN', teamId: TEAM }],
    edit: { code: 'GHJKMN' },
    filters: [ofTeam],
    may: { get: EDITORS, list: EDITORS, create: NOBODY, update: NOBODY },
  },
  ...['joinAttempts', 'unknown', `teams/${TEAM}/unknown`].map((path) => ({
    name: path.replace(TEAM, '{t}'),
    stored: [`${path}/owner`, { teamId: TEAM }],
    fresh: [`${path}/editor`, { teamId: TEAM }],
    edit: { since: 0 },
    filters: [],
    may: { get: NOBODY, list: NOBODY, create: NOBODY, update: NOBODY },
  })),
];

describe.each(CASES)(
  '$name',
  ({ stored: [path, data], fresh: [freshPath, freshData], edit, filters, may }) => {
    const names = (people) => people.join(', ') || 'nobody';

    beforeAll(() => seed({ [path]: data }));

    test(`get: ${names(may.get)}`, async () => {
      expect(await whoMay((db) => getDoc(doc(db, path)))).toEqual(may.get);
    });

    test(`list: ${names(may.list)}`, async () => {
      expect(await whoMay((db) => getDocs(query(doc(db, path).parent, ...filters)))).toEqual(may.list);
    });

    test(`create: ${names(may.create)}`, async () => {
      const create = (db) => setDoc(doc(db, freshPath), freshData).then(() => unseed(freshPath));
      expect(await whoMayInTurn(create)).toEqual(may.create);
    });

    test(`update: ${names(may.update)}`, async () => {
      expect(await whoMayInTurn((db) => updateDoc(doc(db, path), edit))).toEqual(may.update);
    });

    test('delete: nobody', async () => {
      expect(await whoMayInTurn((db) => deleteDoc(doc(db, path)))).toEqual(NOBODY);
    });
  },
);

describe.each(['points', 'actions'])('the %s collection group', (kind) => {
  const group = (db, ...filters) => query(collectionGroup(db, kind), ...filters);

  test("members page through and count their team's", async () => {
    const page = [...sinceCursor, startAfter(Timestamp.fromMillis(1)), limit(10)];
    expect(await whoMay((db) => getDocs(group(db, ofTeam, ...page)))).toEqual(MEMBERS);
    expect(await whoMay((db) => getCountFromServer(group(db, ofTeam, ...sinceCursor)))).toEqual(MEMBERS);
  });

  test('nobody queries beyond their own teams', async () => {
    expect(await whoMay((db) => getDocs(group(db, ...sinceCursor)))).toEqual(NOBODY);
    expect(await whoMay((db) => getDocs(group(db, where('teamId', 'in', [TEAM, OTHER_TEAM]))))).toEqual(
      NOBODY,
    );
  });

  test("another team's editor cannot plant a record in it", async () => {
    const record = sample(kind);
    expect(await push(pathOf(kind, { ...record, teamId: OTHER_TEAM }), record, 'rival')).toBe(false);
    expect(await push(`users/rival/${kind}/${record.id}`, record, 'rival')).toBe(false);
  });
});

test.each(CHILD_KINDS)('a viewer counts %s and learns that one is missing', async (kind) => {
  const missing = doc(dbOf('viewer'), pathOf(kind, sample(kind)));
  expect((await getDoc(missing)).exists()).toBe(false);
  expect(await isAllowed(getCountFromServer(query(missing.parent, ...sinceCursor)))).toBe(true);
});

test('anyone signed in learns that a team has not been made yet', async () => {
  expect(await whoMay((db) => getDoc(doc(db, 'teams/unsent')))).toEqual(SIGNED_IN);
});

test('a user lists only their own memberships', async () => {
  const ofViewer = (db) => getDocs(query(collection(db, 'memberships'), where('userId', '==', 'viewer')));
  expect(await whoMay(ofViewer)).toEqual(['viewer']);
});

test('only its user learns that a membership is missing', async () => {
  expect(await whoMay((db) => getDoc(doc(db, `memberships/${TEAM}_outsider`)))).toEqual(['outsider']);
});

test.each(['memberships', 'invites'])('nobody lists all %s', async (name) => {
  expect(await whoMay((db) => getDocs(collection(db, name)))).toEqual(NOBODY);
});

test('an unused code is refused like a used one, so reads cannot test guesses', async () => {
  expect(await whoMay((db) => getDoc(doc(db, 'invites/ZZZZZZ')))).toEqual(NOBODY);
});

test('a change of role takes effect on the next request', async () => {
  const player = sample('players');
  const path = pathOf('players', player);
  await seedMembers(membership(TEAM, 'captain', 'editor'));
  expect(await push(path, player, 'captain')).toBe(true);
  await seedMembers(membership(TEAM, 'captain', 'viewer'));
  expect(await push(path, player, 'captain')).toBe(false);
  await unseed(`memberships/${TEAM}_captain`);
  expect(await isAllowed(getDoc(doc(dbOf('captain'), path)))).toBe(false);
});

test("ids that spell someone else's membership grant nothing", async () => {
  await seedMembers(membership(TEAM, 'an_outsider', 'editor'));
  const player = sample('players', { teamId: `${TEAM}_an` });
  expect(await push(pathOf('players', player), player, 'outsider')).toBe(false);
});
