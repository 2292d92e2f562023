import { teamSchema } from '../../../src/types/records';
import { db, newMember, newTeam, newUser, nonOwners, refused, REPEATS, rolesOf, stored } from './harness';

const NOT_OWNER = refused('permission-denied', 'notOwner');

async function teamWithMember(overrides) {
  const team = await newTeam(overrides);
  const member = await newMember(team);
  return {
    ...team,
    member,
    change: (fields, caller = team.owner) =>
      caller.call('changeMember', { teamId: team.teamId, userId: member.uid, ...fields }),
    membershipOf: (user) => stored(`memberships/${team.teamId}_${user.uid}`),
  };
}

test.each(REPEATS)('two calls %s make an editor, who can be made a viewer again', async (_, twice) => {
  const { member, change, membershipOf } = await teamWithMember();
  expect(await twice(() => change({ role: 'editor' }))).toEqual([null, null]);
  expect((await membershipOf(member)).role).toBe('editor');
  await change({ role: 'viewer' });
  expect((await membershipOf(member)).role).toBe('viewer');
});

test('the role and the linked player change independently', async () => {
  const { teamId, owner, member, change, membershipOf } = await teamWithMember();
  await db.doc(`teams/${teamId}/players/ana`).set({ deleted: false });
  await change({ playerId: 'ana' });
  expect(await membershipOf(member)).toMatchObject({ role: 'viewer', playerId: 'ana' });
  await change({ role: 'editor' });
  expect(await membershipOf(member)).toMatchObject({ role: 'editor', playerId: 'ana' });
  await change({ playerId: null });
  expect(await membershipOf(member)).toMatchObject({ role: 'editor', playerId: null });
  await change({ userId: owner.uid, playerId: 'ana' });
  expect(await membershipOf(owner)).toMatchObject({ role: 'owner', playerId: 'ana' });
});

test("refuses a missing, deleted or other team's player, and changes nothing", async () => {
  const { teamId, owner, member, change } = await teamWithMember();
  await db.doc(`teams/${teamId}/players/gone`).set({ deleted: true });
  await db.doc(`teams/${(await newTeam()).teamId}/players/theirs`).set({ deleted: false });
  for (const playerId of ['missing', 'gone', 'theirs']) {
    await expect(change({ role: 'owner', playerId })).rejects.toMatchObject(
      refused('not-found', 'noSuchPlayer'),
    );
  }
  expect(await rolesOf(teamId)).toEqual({ [owner.uid]: 'owner', [member.uid]: 'viewer' });
});

test('only the owner changes anyone, themselves included', async () => {
  const team = await teamWithMember();
  for (const caller of await nonOwners(team)) {
    await expect(team.change({ role: 'editor' }, caller)).rejects.toMatchObject(NOT_OWNER);
    await expect(team.change({ userId: caller.uid, role: 'owner' }, caller)).rejects.toMatchObject(NOT_OWNER);
  }
});

test('refuses to change someone who is not a member', async () => {
  const { change } = await teamWithMember();
  const { uid } = await newUser();
  await expect(change({ userId: uid, role: 'owner' })).rejects.toMatchObject(
    refused('not-found', 'notMember'),
  );
});

test('the owner cannot step down without handing over', async () => {
  const { owner, change } = await teamWithMember();
  await expect(change({ userId: owner.uid, role: 'editor' })).rejects.toMatchObject(
    refused('failed-precondition', 'ownerMustHandOver'),
  );
});

describe('handing over', () => {
  test.each(REPEATS)('two calls %s leave a new owner and an editor', async (_, twice) => {
    const { teamId, owner, member, change } = await teamWithMember({ updatedAt: 5 });
    const before = await stored(`teams/${teamId}`);
    const startedAt = Date.now();
    expect(await twice(() => change({ role: 'owner' }))).toEqual([null, null]);

    const after = await stored(`teams/${teamId}`);
    expect(after).toMatchObject({ ownerId: member.uid, deviceId: 'server' });
    expect(after.updatedAt).toBeGreaterThanOrEqual(startedAt);
    expect(after.syncedAt.toMillis()).toBeGreaterThan(before.syncedAt.toMillis());
    expect(await rolesOf(teamId)).toEqual({ [owner.uid]: 'editor', [member.uid]: 'owner' });
    await expect(change({ role: 'viewer' })).rejects.toMatchObject(NOT_OWNER);
    await expect(change({ role: 'owner', playerId: 'ana' })).rejects.toMatchObject(NOT_OWNER);
  });

  const tomorrow = Date.now() + 86_400_000;
  test.each([
    ['beats a clock that runs ahead', tomorrow, tomorrow + 1],
    ['stays a safe integer', Number.MAX_SAFE_INTEGER, Number.MAX_SAFE_INTEGER],
  ])('the stamp %s', async (_, updatedAt, expected) => {
    const { teamId, change } = await teamWithMember({ updatedAt });
    await change({ role: 'owner' });
    expect(teamSchema.parse(await stored(`teams/${teamId}`)).updatedAt).toBe(expected);
  });

  test('to two members at once leaves one owner', async () => {
    const team = await teamWithMember();
    const heirs = [team.member.uid, (await newMember(team)).uid];
    await Promise.allSettled(heirs.map((userId) => team.change({ userId, role: 'owner' })));
    const roles = await rolesOf(team.teamId);
    expect(Object.values(roles).sort()).toEqual(['editor', 'owner', 'viewer']);
    expect(roles[(await stored(`teams/${team.teamId}`)).ownerId]).toBe('owner');
  });
});
