import { codesOf, newTeam, newUser, nonOwners, refused, REPEATS } from './harness';

test('the new code joins the team and the old one does not', async () => {
  const { owner, teamId, code } = await newTeam();
  const { inviteCode } = await owner.call('replaceInvite', { teamId, code });
  const user = await newUser();
  await expect(user.call('joinTeam', { code })).rejects.toMatchObject(refused('not-found', 'badCode'));
  expect(await user.call('joinTeam', { code: inviteCode })).toMatchObject({ membership: { teamId } });
});

test.each(REPEATS)('two calls %s replace the code once', async (_, twice) => {
  const { owner, teamId, code } = await newTeam();
  const [first, second] = await twice(() => owner.call('replaceInvite', { teamId, code }));
  expect(first.inviteCode).not.toBe(code);
  expect(second).toEqual(first);
  expect(await codesOf(teamId)).toEqual([first.inviteCode]);
});

test('only the owner replaces the code', async () => {
  const team = await newTeam();
  const { teamId, code } = team;
  for (const caller of await nonOwners(team)) {
    await expect(caller.call('replaceInvite', { teamId, code })).rejects.toMatchObject(
      refused('permission-denied', 'notOwner'),
    );
  }
  expect(await codesOf(teamId)).toEqual([code]);
});
