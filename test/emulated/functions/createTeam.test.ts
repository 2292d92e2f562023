import { Timestamp } from 'firebase-admin/firestore';
import { codesOf, newTeam, newUser, refused, REPEATS, rolesOf, stored, teamInput } from './harness';

test("makes the team with the device's stamp, its owner and a code without look-alikes", async () => {
  const { owner, input, teamId, code } = await newTeam({ name: ' Riverside ', updatedAt: 5 });
  expect(await stored(`teams/${teamId}`)).toEqual({
    ...input,
    name: 'Riverside',
    teamId,
    ownerId: owner.uid,
    deleted: false,
    syncedAt: expect.any(Timestamp),
  });
  expect(await rolesOf(teamId)).toEqual({ [owner.uid]: 'owner' });
  expect(code).toMatch(/^[A-HJKMNP-Z2-9]{6}$/);
  expect(await stored(`invites/${code}`)).toMatchObject({ code, teamId });
});

test('ignores an owner, a team id or a deletion in its input', async () => {
  const { owner, teamId } = await newTeam({ ownerId: 'someone', teamId: 'another', deleted: true });
  expect(await stored(`teams/${teamId}`)).toMatchObject({ ownerId: owner.uid, teamId, deleted: false });
});

test.each(REPEATS)('two calls %s make one team with one code', async (_, twice) => {
  const owner = await newUser();
  const input = teamInput();
  const [first, second] = await twice(() => owner.call('createTeam', input));
  expect(second).toEqual(first);
  expect(await codesOf(input.id)).toEqual([first.inviteCode]);
});

test('a repeat brings a newer name with it, and a late one does not undo that', async () => {
  const { owner, input, teamId } = await newTeam();
  await owner.call('createTeam', {
    ...input,
    name: 'Lakeside',
    updatedAt: input.updatedAt + 1,
    createdAt: 0,
  });
  await owner.call('createTeam', input);
  expect(await stored(`teams/${teamId}`)).toMatchObject({ name: 'Lakeside', createdAt: input.createdAt });
});

test("refuses the id of someone else's team", async () => {
  const { owner, input, teamId } = await newTeam();
  const other = await newUser();
  await expect(other.call('createTeam', input)).rejects.toMatchObject(
    refused('already-exists', 'teamIdTaken'),
  );
  expect(await rolesOf(teamId)).toEqual({ [owner.uid]: 'owner' });
});
