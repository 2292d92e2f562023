import { getFirestore } from 'firebase-admin/firestore';
import { TeamBuilder } from '../support/builders';
import { expect, newUser, seed, test } from './support/fixtures';
import type { Phone } from './support/phone';

async function join(phone: Phone, code: string) {
  await phone.fill('Invite code', code);
  await phone.tap('Join team');
}

async function shownCode(phone: Phone) {
  const label = await phone.role('img', /^Invite code/).getAttribute('aria-label');
  return label.replace(/Invite code| /g, '');
}

test('check 11: a player joins by code as a viewer, and later leaves', async ({ launch }) => {
  const team = new TeamBuilder();
  const { inviteCode } = await seed(team);
  const phone = await launch(await newUser());
  await phone.tap('Join with code');
  await join(phone, 'ABC');
  await expect(phone.role('alert')).toHaveText('A code has 6 letters and digits.');
  await join(phone, '222222');
  await expect(phone.role('alert')).toContainText('No team has that code.');

  await phone.page.route(/joinTeam/, (route) => route.abort(), { times: 1 });
  await join(phone, ` ${inviteCode.toLowerCase()} `);
  await expect(phone.role('alert')).toContainText('Check your connection and try again.');

  // A first sync begins by counting, so holding the counts keeps its progress on screen.
  let release: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  await phone.page.route(/runAggregationQuery/, (route) => released.then(() => route.continue()));
  await phone.tap('Join team');
  await expect(phone.role('progressbar', 'Getting your teams')).toBeVisible();
  await expect(phone.text('No teams yet')).toHaveCount(0);
  release();
  await expect(phone.button('Riverside, Viewer')).toBeVisible();

  await phone.open(`/teams/${team.id}/invite`);
  await expect(phone.role('heading', 'Not available to you')).toBeVisible();
  await phone.open(`/teams/${team.id}/members`);
  await phone.tap('Leave team', 'Leave');
  await expect(phone.role('heading', 'No teams yet')).toBeVisible();
});

test('a role, a linked player, a new name and a hand-over reach the member live', async ({ launch }) => {
  const team = new TeamBuilder();
  const users = await seed(team);
  const [owner, member] = await Promise.all([launch(users.owner), launch(users.editor)]);
  await owner.open(`/teams/${team.id}/members`);
  await member.open(`/teams/${team.id}/invite`);
  await expect(member.button('Share')).toBeVisible();
  await expect(member.button('Replace code')).toHaveCount(0);

  await owner.tap('Eddie Editor, Editor');
  await owner.choose('Viewer');
  await expect(member.role('heading', 'Not available to you')).toBeVisible();

  await member.open(`/teams/${team.id}/members`);
  await owner.tap('Linked player');
  await expect(owner.role('radio', '1 Ana')).toContainText('Linked to Ana');
  await owner.choose('2 Ben');
  await expect(member.text('You · #2 Ben')).toBeVisible();

  await owner.tap('Close', 'Team details');
  await owner.fill('Team name', 'Lakeside');
  await owner.tap('Save');
  await expect(member.role('heading', 'Lakeside')).toBeVisible();

  await owner.tap('Eddie Editor, Viewer', 'Hand over the team', 'Hand over');
  await expect(member.button('Olive Owner, Editor')).toBeVisible();
  await expect(owner.button('Leave team')).toBeVisible();
  await expect(owner.dialog).toHaveCount(0);
});

test('a team made offline gets its code on reconnecting, to copy, share and replace', async ({ launch }) => {
  const phone = await launch(await newUser(), { permissions: ['clipboard-read', 'clipboard-write'] });
  const clipboard = () => phone.page.evaluate(() => navigator.clipboard.readText());
  await phone.setOffline(true);
  await phone.tap('Create your first team');
  await phone.fill('Team name', 'Riverside');
  await phone.tap('Create team', 'Riverside, Owner', 'Invite');
  await expect(phone.role('heading', 'Not uploaded yet')).toBeVisible();

  await phone.setOffline(false);
  const code = await shownCode(phone);
  await phone.tap('Copy');
  await expect.poll(clipboard).toBe(code);
  await phone.tap('Share');
  await expect(phone.role('status')).toContainText('Invitation copied.');
  expect(await clipboard()).toMatch(new RegExp(`Riverside.*${code}`));

  await phone.tap('Replace code', 'Replace');
  await expect.poll(() => shownCode(phone)).not.toBe(code);
  expect(
    (
      await getFirestore()
        .doc(`invites/${await shownCode(phone)}`)
        .get()
    ).exists,
  ).toBe(true);

  await phone.setOffline(true);
  await phone.tap('Back', 'Team menu', 'Members');
  await expect(phone.role('heading', 'Members need a connection')).toBeVisible();
  await phone.setOffline(false);
  await expect(phone.button('Pat Newcomer, Owner')).toBeVisible();
});

test('an editor who is demoted behind a question is told that it is too late', async ({ launch }) => {
  const team = new TeamBuilder();
  team.game(['O A>B goal:B>C']);
  const { editor } = await seed(team);
  const phone = await launch(editor);
  await phone.tap(/^vs Ironwood/, 'End game');
  await getFirestore().doc(`memberships/${team.id}_${editor.id}`).update({ role: 'viewer' });
  await expect(phone.text('Not available to you')).toBeVisible();
  await phone.tapInDialog('End game');
  await expect(phone.role('status')).toContainText('That can no longer be done');
  await phone.tap('Back');
  await expect(phone.button(/^vs Ironwood, Live/)).toBeVisible();
});

test('a removed editor loses the team, and their unsent work uploads once they edit again', async ({
  launch,
}) => {
  const team = new TeamBuilder();
  const users = await seed(team);
  const [owner, editor] = await Promise.all([launch(users.owner), launch(users.editor)]);
  const uploaded = async () =>
    (await getFirestore().collection(`teams/${team.id}/players`).where('name', '==', 'Zed').get()).size;
  await editor.open(`/teams/${team.id}/new-player`);
  await editor.fill('Name', 'Zed');
  await editor.fill('Jersey number', '77');
  await editor.setOffline(true);
  await editor.tap('Save', 'Riverside, Editor', 'Team menu', 'Members', 'Leave team');
  await expect(editor.dialog).toContainText('Some of your changes have not been uploaded.');
  await editor.tap('Cancel', 'Back', 'Back');

  await owner.open(`/teams/${team.id}/members`);
  await owner.tap('Eddie Editor, Editor', 'Remove from team', 'Remove');
  await expect(owner.role('status')).toContainText('Eddie Editor was removed');
  await editor.setOffline(false);
  await expect(editor.role('heading', 'No teams yet')).toBeVisible();
  await expect(editor.role('alert')).toContainText('uploads if you become an editor again');

  await owner.tap('Invite people');
  await expect.poll(() => shownCode(owner)).not.toBe(users.inviteCode);
  await editor.tap('Join with code');
  await join(editor, await shownCode(owner));
  await expect(editor.button('Riverside, Viewer')).toBeVisible();
  expect(await uploaded()).toBe(0);

  await owner.tap('Back', 'Eddie Editor, Viewer');
  await owner.choose('Editor');
  await expect.poll(uploaded).toBe(1);
  await expect(editor.button('Riverside, Editor')).toContainText('15 players');
});

test('a rename that the server rejects after a hand-over can be discarded', async ({ launch }) => {
  const team = new TeamBuilder();
  const { owner } = await seed(team);
  const [offline, online] = await Promise.all([launch(owner), launch(owner)]);
  await offline.setOffline(true);
  await offline.tap('Riverside, Owner', 'Team menu', 'Members', 'Team details');
  await offline.fill('Team name', 'Lakeside');
  await offline.tap('Save', 'Back', 'Back');

  await online.open(`/teams/${team.id}/members`);
  await online.tap('Eddie Editor, Editor', 'Hand over the team', 'Hand over');
  await expect(online.button('Leave team')).toBeVisible();

  await offline.setOffline(false);
  await expect(offline.role('alert')).toContainText('The server rejected a change');
  await expect(offline.button('Lakeside, Editor')).toBeVisible();
  await offline.tap('Discard');
  await offline.tapInDialog('Discard');
  await expect(offline.button('Riverside, Editor')).toBeVisible();
  await expect(offline.role('alert')).toHaveCount(0);
});
