import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { DEMO_PASSWORD } from '../../dev/demo/logins';
import type { User } from '../../src/types/account';
import { TeamBuilder } from '../support/builders';
import { expect, seed, test } from './support/fixtures';
import { linkSentTo } from './support/inbox';
import type { Phone } from './support/phone';

/** Makes the phone's present sign-in an hour old to `deleteAccount`. The emulator's tokens are unsigned. */
async function ageSignIn(phone: Phone) {
  const until = Math.floor(Date.now() / 1000);
  await phone.page.route(/\/deleteAccount$/, (route) => {
    const headers = route.request().headers();
    const [head, body] = headers.authorization.split('.');
    const claims = JSON.parse(Buffer.from(body, 'base64url').toString());
    if (claims.auth_time <= until) claims.auth_time -= 3600;
    const authorization = `${head}.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.`;
    return route.continue({ headers: { ...headers, authorization } });
  });
  // A token counts whole seconds, so the next sign-in must fall in a later one.
  await expect.poll(() => Math.floor(Date.now() / 1000)).toBeGreaterThan(until);
}

async function expectNothingLeft(phone: Phone, { id, email }: User) {
  await expect(phone.text('Your account was deleted.')).toBeVisible();
  await phone.page.clock.fastForward('03:00');
  const stored = await phone.page.evaluate(() => JSON.stringify(localStorage));
  expect(stored).not.toContain(id);
  expect(stored).not.toContain(email);
  expect((await getFirestore().doc(`users/${id}`).get()).exists).toBe(false);
  expect((await getFirestore().collection('teams').where('ownerId', '==', id).get()).size).toBe(0);
  await expect(getAuth().getUser(id)).rejects.toMatchObject({ code: 'auth/user-not-found' });
}

test('signing out warns of unsent work, and keeps it from the next account and for this one', async ({
  launch,
}) => {
  const { owner, editor } = await seed(new TeamBuilder());
  const phone = await launch(owner);
  await phone.tab('Settings');
  await phone.role('switch', 'Auto-upload').uncheck();
  await phone.tab('Games');
  await phone.tap('New game');
  await phone.fill('Opponent', 'Ironwood');
  await phone.tap('Start game', 'Back');
  await phone.tab('Settings');
  await phone.tap('Sign out');
  await expect(phone.dialog).toContainText('1 game has not been fully uploaded.');
  await phone.tap('Sign out anyway');

  await phone.signIn(editor.email);
  await expect(phone.button('Riverside, Editor')).toBeVisible();
  await phone.tab('Games');
  await expect(phone.role('heading', 'No games yet')).toBeVisible();
  await phone.tab('Settings');
  await phone.tap('Sign out');
  await expect(phone.dialog).toContainText('All your work is uploaded.');
  await phone.tapInDialog('Sign out');
  await expect(phone.button('Sign in')).toBeVisible();

  await phone.open('/');
  await phone.signIn(owner.email);
  await phone.tab('Games');
  await expect(phone.button(/Ironwood.*On this device/)).toBeVisible();
});

test('deleting an account needs each owned team’s name and a fresh password, and leaves nothing', async ({
  launch,
}) => {
  const { owner } = await seed(new TeamBuilder({ name: 'St Anne’s' }));
  const phone = await launch(owner);
  await phone.page.clock.install();
  await ageSignIn(phone);
  await phone.page.route(/createTeam/, (route) => route.abort());
  await phone.tap('New team');
  await phone.fill('Team name', 'Never Sent');
  await phone.tap('Create team');
  await phone.tab('Settings');
  await phone.tap('Delete account');
  await phone.fill('Type “St Anne’s”', "St Anne's");
  await phone.fill('Type “Never Sent”', 'never sent');
  await phone.tap('Delete my account');
  await expect(phone.role('alert')).toHaveText('Type the name exactly as shown, capitals included.');

  await phone.fill('Type “Never Sent”', 'Never Sent');
  await phone.tap('Delete my account', 'Delete');
  await phone.fill('Password', 'forgotten');
  await phone.tap('Sign in');
  await expect(phone.role('alert')).toContainText('auth/wrong-password');
  await phone.fill('Password', DEMO_PASSWORD);
  await phone.tap('Sign in', 'Delete my account', 'Delete');
  await expectNothingLeft(phone, owner);
});

test('a deletion that cannot reach the server changes nothing, and a link can confirm the next', async ({
  launch,
}) => {
  const team = new TeamBuilder();
  const { viewer } = await seed(team);
  const phone = await launch(viewer);
  await phone.page.clock.install();
  await ageSignIn(phone);
  await phone.page.route(/\/deleteAccount$/, (route) => route.abort(), { times: 1 });
  await phone.tab('Settings');
  await phone.tap('Delete account', 'Delete my account', 'Delete');
  await expect(phone.role('alert')).toContainText('Check your connection and try again.');

  await getFirestore().doc(`memberships/${team.id}_${viewer.id}`).update({ role: 'editor' });
  await phone.tap('Back');
  await phone.tab('Teams');
  await expect(phone.button('Riverside, Editor')).toBeVisible();

  await phone.tab('Settings');
  await phone.tap('Delete account', 'Delete my account', 'Delete', 'E-mail me a sign-in link');
  await expect(phone.text('Check your e-mail')).toBeVisible();
  await phone.open(await linkSentTo(viewer.email));
  await expect(phone.text('Confirmed. You can delete your account now.')).toBeVisible();
  await phone.tap('Delete my account', 'Delete');
  await expectNothingLeft(phone, viewer);
});
