import { randomUUID } from 'node:crypto';
import { db, newMember, newTeam, newUser, refused, REPEATS, rolesOf, stored } from './harness';

const BAD_CODE = refused('not-found', 'badCode');
const TOO_MANY = refused('resource-exhausted', 'tooManyGuesses');

// No real code holds a zero.
const guess = (user, number) => user.call('joinTeam', { code: String(number).padStart(6, '0') });

async function guessWrong(user, times) {
  for (let number = 0; number < times; number++)
    await expect(guess(user, number)).rejects.toMatchObject(BAD_CODE);
}

let team;
const join = (user) => user.call('joinTeam', { code: team.code });

beforeAll(async () => {
  team = await newTeam();
});

test('makes a viewer, whatever the case and spacing of the code or the role asked for', async () => {
  const user = await newUser({ displayName: 'Ana Ruiz' });
  const code = [...team.code.toLowerCase()].join(' ');
  const { membership } = await user.call('joinTeam', { code, role: 'owner' });
  expect(membership).toEqual({
    id: `${team.teamId}_${user.uid}`,
    teamId: team.teamId,
    userId: user.uid,
    displayName: 'Ana Ruiz',
    role: 'viewer',
    playerId: null,
  });
  expect(await stored(`memberships/${membership.id}`)).toEqual(membership);
});

test('names a nameless user by their address', async () => {
  const { membership } = await join(await newUser({ email: `ana.ruiz@${randomUUID()}.example.com` }));
  expect(membership.displayName).toBe('ana.ruiz');
});

test('cuts a name to 40 whole characters', async () => {
  const { membership } = await join(await newUser({ displayName: `A${'🥏'.repeat(45)}` }));
  expect(membership.displayName).toBe(`A${'🥏'.repeat(39)}`);
});

test.each(REPEATS)('two calls %s give the same membership', async (_, twice) => {
  const user = await newUser();
  const [first, second] = await twice(() => join(user));
  expect(second).toEqual(first);
  expect(await rolesOf(team.teamId)).toMatchObject({ [user.uid]: 'viewer' });
});

test('joining again never demotes', async () => {
  const editor = await newMember(team, 'editor');
  expect((await join(editor)).membership.role).toBe('editor');
  expect((await join(team.owner)).membership.role).toBe('owner');
  expect(await rolesOf(team.teamId)).toMatchObject({ [editor.uid]: 'editor', [team.owner.uid]: 'owner' });
});

test.each(['000000', 'AB/CDE', '__AB__', 'ÄÖÜÄÖÜ'])('the code %s is not found', async (code) => {
  const user = await newUser();
  await expect(user.call('joinTeam', { code })).rejects.toMatchObject({
    ...BAD_CODE,
    message: expect.stringContaining('No team has that code.'),
  });
});

test('ten wrong codes shut out that user alone, for an hour', async () => {
  const user = await newUser();
  await guessWrong(user, 10);
  await expect(join(user)).rejects.toMatchObject(TOO_MANY);
  await expect(join(await newUser())).resolves.toHaveProperty('membership');

  await db.doc(`joinAttempts/${user.uid}`).update({ since: Date.now() - 61 * 60_000 });
  await expect(join(user)).resolves.toHaveProperty('membership');
});

test('a repeated wrong code counts once, and a right one clears nothing', async () => {
  const user = await newUser();
  await guessWrong(user, 9);
  await guessWrong(user, 2);
  await join(user);
  await expect(guess(user, 10)).rejects.toMatchObject(BAD_CODE);
  await expect(guess(user, 11)).rejects.toMatchObject(TOO_MANY);
});

test('guesses made at once cannot pass the limit', async () => {
  const user = await newUser();
  await guessWrong(user, 9);
  const reasons = await Promise.all(
    [10, 11].map((number) => guess(user, number).catch((error) => error.details.reason)),
  );
  expect(reasons.sort()).toEqual(['badCode', 'tooManyGuesses']);
});
