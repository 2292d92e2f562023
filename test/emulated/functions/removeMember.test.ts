import { codesOf, newMember, newTeam, nonOwners, refused, REPEATS, rolesOf } from './harness';

const remove = (caller, { teamId }, user) => caller.call('removeMember', { teamId, userId: user.uid });

test.each(REPEATS)('two removals %s take the member out and replace the code', async (_, twice) => {
  const team = await newTeam();
  const member = await newMember(team, 'editor');
  expect(await twice(() => remove(team.owner, team, member))).toEqual([null, null]);

  expect(await rolesOf(team.teamId)).toEqual({ [team.owner.uid]: 'owner' });
  expect(await codesOf(team.teamId)).toEqual([expect.not.stringContaining(team.code)]);
  await expect(member.call('joinTeam', { code: team.code })).rejects.toMatchObject(
    refused('not-found', 'badCode'),
  );
});

test('a repeated removal keeps the code that the first one made', async () => {
  const team = await newTeam();
  const member = await newMember(team);
  await remove(team.owner, team, member);
  const codes = await codesOf(team.teamId);
  await remove(team.owner, team, member);
  expect(await codesOf(team.teamId)).toEqual(codes);
});

test.each(REPEATS)('leaving twice %s keeps the code', async (_, twice) => {
  const team = await newTeam();
  const member = await newMember(team);
  expect(await twice(() => remove(member, team, member))).toEqual([null, null]);
  expect(await rolesOf(team.teamId)).toEqual({ [team.owner.uid]: 'owner' });
  expect(await codesOf(team.teamId)).toEqual([team.code]);
});

test('the owner cannot leave without handing over', async () => {
  const team = await newTeam();
  await expect(remove(team.owner, team, team.owner)).rejects.toMatchObject(
    refused('failed-precondition', 'ownerMustHandOver'),
  );
});

test('only the owner removes others', async () => {
  const team = await newTeam();
  const member = await newMember(team);
  for (const caller of await nonOwners(team)) {
    for (const target of [member, team.owner]) {
      await expect(remove(caller, team, target)).rejects.toMatchObject(
        refused('permission-denied', 'notOwner'),
      );
    }
  }
  expect(await rolesOf(team.teamId)).toMatchObject({ [member.uid]: 'viewer', [team.owner.uid]: 'owner' });
});
