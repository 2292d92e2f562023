import { randomUUID } from 'node:crypto';
import { TeamBuilder } from '../support/builders';
import { expect, newUser, seed, test } from './support/fixtures';
import { linkSentTo } from './support/inbox';

test('a new account is checked inline, refused for a taken address, and then created', async ({ launch }) => {
  const taken = await newUser();
  const phone = await launch();
  await phone.tap('Create account', 'Create account');
  await expect(phone.role('alert')).toHaveText([/Enter a name/, /Enter an e-mail/, /6 characters/]);

  await phone.fill('Your name', 'Sam Rivera');
  await phone.fill('E-mail', taken.email);
  await phone.fill('Password', 'hammer-time');
  await phone.tap('Create account');
  await expect(phone.role('alert')).toContainText('This e-mail already has an account.');

  await phone.fill('E-mail', ` ${randomUUID()}@brickmark.test `);
  await phone.page.keyboard.press('Enter');
  await expect(phone.role('textbox', 'Password')).toBeFocused();
  await phone.page.keyboard.press('Enter');
  await phone.tab('Settings');
  await expect(phone.text('Sam Rivera')).toBeVisible();
});

test('a wrong password shows the service’s text, and a reset gives a new one', async ({ launch }) => {
  const { email } = await newUser();
  const phone = await launch();
  await phone.fill('E-mail', email);
  await phone.fill('Password', 'forgotten');
  await phone.tap('Sign in');
  await expect(phone.role('alert')).toContainText('The e-mail or the password is wrong.');
  await expect(phone.role('alert')).toContainText('Firebase: Error (auth/wrong-password).');

  await phone.tap('Forgot password?', 'Send reset link', 'Back to sign in');
  const reset = new URL(await linkSentTo(email));
  reset.searchParams.set('newPassword', 'remembered');
  await fetch(reset);
  await phone.signIn(email, 'remembered');
});

test('the last session opens with no backend, and works on when the service has lost it', async ({
  launch,
}) => {
  const { owner } = await seed(new TeamBuilder());
  const phone = await launch(owner);
  await expect(phone.button('Riverside, Owner')).toBeVisible();
  await phone.blockBackend();
  await phone.open('/');
  await expect(phone.button('Riverside, Owner')).toBeVisible();

  await phone.unblockBackend();
  await phone.page.addInitScript(() => localStorage.removeItem('firebase:authUser:demo-key:[DEFAULT]'));
  await phone.open('/');
  await expect(phone.role('alert')).toContainText('Your sign-in has ended');
  await expect(phone.button('Riverside, Owner')).toBeVisible();
  await phone.tap('Sign in');
  await phone.tapInDialog('Sign in');
  await phone.signIn(owner.email);
  await expect(phone.button('Riverside, Owner')).toBeVisible();
  await expect(phone.role('alert')).toHaveCount(0);
});

test('signed out, a link to a team leads to sign-in, which says to retry while offline', async ({
  launch,
}) => {
  const { email } = await newUser();
  const phone = await launch();
  await phone.open('/teams/someone-elses/members');
  await phone.fill('E-mail', email);
  await phone.fill('Password', 'anything');
  await phone.setOffline(true);
  await phone.tap('Sign in');
  await expect(phone.role('alert')).toContainText('Check your connection and try again.');
  await phone.setOffline(false);
  await phone.signIn(email);
});
