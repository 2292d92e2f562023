import { callSchemas } from '../../../src/types/calls';
import { accounts, newUser, refused, signedOut, teamInput } from './harness';

const NAMES = Object.keys(callSchemas);
const INPUTS = {
  createTeam: teamInput(),
  joinTeam: { code: 'ABCDEF' },
  changeMember: { teamId: 'team', userId: 'user', role: 'editor' },
  removeMember: { teamId: 'team', userId: 'user' },
  replaceInvite: { teamId: 'team', code: 'ABCDEF' },
  deleteAccount: { teamNames: {} },
};
const SIGNED_OUT = refused('unauthenticated', 'signedOut');
const BAD_INPUT = refused('invalid-argument', 'badInput');

let user, deleted, disabled;

beforeAll(async () => {
  [user, deleted, disabled] = await Promise.all([newUser(), newUser(), newUser()]);
  await accounts.deleteUser(deleted.uid);
  await accounts.updateUser(disabled.uid, { disabled: true });
});

test.each(NAMES)('%s refuses someone who is signed out or disabled', async (name) => {
  await expect(signedOut().call(name, INPUTS[name])).rejects.toMatchObject(SIGNED_OUT);
  await expect(disabled.call(name, INPUTS[name])).rejects.toMatchObject(SIGNED_OUT);
});

test.each(NAMES.filter((name) => name !== 'deleteAccount'))(
  "%s refuses a deleted user's token",
  async (name) => {
    await expect(deleted.call(name, INPUTS[name])).rejects.toMatchObject(SIGNED_OUT);
  },
);

test.each(NAMES)('%s refuses input of the wrong shape', async (name) => {
  for (const input of [null, 'text', [], {}]) {
    await expect(user.call(name, input)).rejects.toMatchObject(BAD_INPUT);
  }
});

test.each([
  ['createTeam', { id: 'not-a-uuid' }],
  ['createTeam', { name: '  ' }],
  ['createTeam', { name: 'x'.repeat(41) }],
  ['createTeam', { division: 'masters' }],
  ['createTeam', { seasonStartMonth: 13 }],
  ['joinTeam', { code: 'ABC' }],
  ['changeMember', { role: 'admin' }],
  ['changeMember', { playerId: 'a/b' }],
  ['removeMember', { teamId: 'a/b' }],
  ['replaceInvite', { code: 7 }],
  ['deleteAccount', { teamNames: { team: 7 } }],
])('%s refuses %j', async (name, change) => {
  await expect(user.call(name, { ...INPUTS[name], ...change })).rejects.toMatchObject(BAD_INPUT);
});
