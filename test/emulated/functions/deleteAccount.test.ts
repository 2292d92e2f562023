import { Timestamp } from 'firebase-admin/firestore';
import { DEMO_PROJECT_ID } from '../../../dev/ports';
import { HOST, PORTS } from '../../emulators/address';
import {
  accounts,
  codesOf,
  db,
  newMember,
  newTeam,
  newUser,
  refused,
  REPEATS,
  rolesOf,
  stored,
  teamInput,
  teamOf,
} from './harness';

// The last one's game never arrived.
const RECORDS = [
  'players/p',
  'sessions/s',
  'marks/s_p',
  'games/g',
  'games/g/points/p',
  'games/g/actions/a',
  'games/unsent/actions/a',
];

const recordsOf = ({ teamId }) => RECORDS.map((path) => db.doc(`teams/${teamId}/${path}`));
const fill = (team) => Promise.all(recordsOf(team).map((ref) => ref.set({ teamId: team.teamId })));
const countRecords = async (team) =>
  (await db.getAll(...recordsOf(team))).filter(({ exists }) => exists).length;
const deleteAccount = (user, teamNames = {}) => user.call('deleteAccount', { teamNames });

async function expectTeamGone(team) {
  const { teamId } = team;
  expect(await stored(`teams/${teamId}`)).toEqual({
    id: teamId,
    teamId,
    deleted: true,
    updatedAt: expect.any(Number),
    deviceId: 'server',
    syncedAt: expect.any(Timestamp),
  });
  expect(await countRecords(team)).toBe(0);
  expect(await rolesOf(teamId)).toEqual({});
  expect(await codesOf(teamId)).toEqual([]);
}

async function expectTeamKept(team, owner) {
  expect(await stored(`teams/${team.teamId}`)).toMatchObject({ deleted: false, ownerId: owner.uid });
  expect(await countRecords(team)).toBe(RECORDS.length);
  expect(await rolesOf(team.teamId)).toEqual({ [owner.uid]: 'owner' });
  expect(await codesOf(team.teamId)).toEqual([team.code]);
  expect(await accounts.getUser(owner.uid)).toBeDefined();
}

async function expectUserGone({ uid }) {
  await expect(accounts.getUser(uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  expect(await stored(`users/${uid}`)).toBeUndefined();
  expect(await stored(`joinAttempts/${uid}`)).toBeUndefined();
  expect((await db.collection('memberships').where('userId', '==', uid).get()).size).toBe(0);
}

/** The Auth emulator takes a refreshed token's `auth_time` from the account's last sign-in. */
async function ageSignIn(user, minutes) {
  await fetch(
    `http://${HOST}:${PORTS.auth}/identitytoolkit.googleapis.com/v1/projects/${DEMO_PROJECT_ID}/accounts:update`,
    {
      method: 'POST',
      headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
      body: JSON.stringify({ localId: user.uid, lastLoginAt: String(Date.now() - minutes * 60_000) }),
    },
  );
  await user.auth.currentUser.getIdToken(true);
}

test.each(REPEATS)(
  "two calls %s leave nothing of the user or their teams, and spare others' teams",
  async (_, twice) => {
    const joined = await newTeam();
    const user = await newMember(joined, 'editor');
    const first = await teamOf(user);
    const second = await teamOf(user, { name: 'Montréal' });
    const member = await newMember(first);
    await Promise.all([joined, first, second].map(fill));
    await db.doc(`users/${user.uid}`).set({ id: user.uid });
    await expect(user.call('joinTeam', { code: '000000' })).rejects.toThrow();

    const names = { [first.teamId]: ' Riverside ', [second.teamId]: 'Montréal'.normalize('NFD') };
    expect(await twice(() => deleteAccount(user, names))).toEqual([null, null]);

    await expectUserGone(user);
    await expectTeamGone(first);
    await expectTeamGone(second);
    await expectTeamKept(joined, joined.owner);
    await expect(member.call('createTeam', first.input)).rejects.toMatchObject(
      refused('already-exists', 'teamIdTaken'),
    );
  },
);

test('one wrong or missing name deletes nothing', async () => {
  const first = await newTeam();
  const second = await teamOf(first.owner, { name: 'Lakeside' });
  await Promise.all([first, second].map(fill));
  for (const rest of [{}, { [second.teamId]: 'Riverside' }, { [second.teamId]: 'lakeside' }]) {
    await expect(deleteAccount(first.owner, { [first.teamId]: 'Riverside', ...rest })).rejects.toMatchObject(
      refused('failed-precondition', 'teamNameMismatch'),
    );
  }
  await expectTeamKept(first, first.owner);
  await expectTeamKept(second, first.owner);
});

test('needs a sign-in within the last five minutes', async () => {
  const team = await newTeam();
  const names = { [team.teamId]: 'Riverside' };
  await fill(team);
  await ageSignIn(team.owner, 6);
  await expect(deleteAccount(team.owner, names)).rejects.toMatchObject(
    refused('failed-precondition', 'staleSignIn'),
  );
  await expectTeamKept(team, team.owner);

  await ageSignIn(team.owner, 4);
  await deleteAccount(team.owner, names);
  await expectUserGone(team.owner);
});

test('a team that was handed over stays, even if its name is typed', async () => {
  const team = await newTeam();
  await fill(team);
  const heir = await newMember(team, 'owner');
  await deleteAccount(team.owner, { [team.teamId]: 'Riverside' });
  await expectUserGone(team.owner);
  await expectTeamKept(team, heir);
});

test('finishes a call that was cut off once the memberships were gone, without the names', async () => {
  const team = await newTeam();
  await fill(team);
  await db.doc(`invites/${team.code}`).delete();
  await db.doc(`memberships/${team.teamId}_${team.owner.uid}`).delete();
  await db.doc(`teams/${team.teamId}/games/g`).delete();
  await expect(team.owner.call('createTeam', team.input)).rejects.toMatchObject(
    refused('already-exists', 'teamIdTaken'),
  );

  await deleteAccount(team.owner);
  await expectUserGone(team.owner);
  await expectTeamGone(team);
});

test("clears what another of the user's devices uploaded during the deletion", async () => {
  const user = await newUser();
  await accounts.deleteUser(user.uid);
  const input = teamInput();
  const team = { ...input, teamId: input.id, ownerId: user.uid, deleted: false };
  await db.doc(`teams/${team.id}`).set(team);
  await db.doc(`users/${user.uid}`).set({ id: user.uid });

  await deleteAccount(user);
  await expectUserGone(user);
  await expectTeamGone(team);
});

test('deletes a team with more plays than a batch holds', async () => {
  const { owner, teamId } = await newTeam();
  const batch = db.batch();
  for (let seq = 0; seq < 600; seq++) batch.set(db.doc(`teams/${teamId}/games/g/actions/${seq}`), { teamId });
  await batch.commit();
  await deleteAccount(owner, { [teamId]: 'Riverside' });
  expect((await db.collectionGroup('actions').where('teamId', '==', teamId).get()).size).toBe(0);
});
