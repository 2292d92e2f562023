import { expect, newUser, test } from './support/fixtures';
import { linkSentTo } from './support/inbox';
import type { Phone } from './support/phone';

async function requestLink(phone: Phone, email: string) {
  await phone.fill('E-mail', email);
  await phone.tap('E-mail me a sign-in link', 'Send link');
  await expect(phone.text('Check your e-mail')).toBeVisible();
  return linkSentTo(email);
}

async function signOut(phone: Phone) {
  await phone.tap('Sign out');
  await phone.tapInDialog('Sign out');
  await expect(phone.button('Sign in')).toBeVisible();
}

async function expectSignedInAs(phone: Phone, email: string) {
  await phone.tab('Settings');
  await expect(phone.text(email)).toBeVisible();
}

test('a link signs in the device that asked for it, and works only once', async ({ launch }) => {
  const { email } = await newUser();
  const phone = await launch();
  const link = await requestLink(phone, email);
  await phone.open(link);
  await expectSignedInAs(phone, email);

  await signOut(phone);
  await phone.open(link);
  await phone.fill('E-mail', email);
  await phone.tap('Sign in');
  await expect(phone.role('alert')).toContainText('This link has expired or was already used.');
});

test('another device asks for the e-mail, and leaves the link unused while someone is signed in', async ({
  launch,
}) => {
  const [{ email }, someoneElse] = await Promise.all([newUser(), newUser()]);
  const link = await requestLink(await launch(), email);
  const phone = await launch(someoneElse);
  await phone.open(link);
  await expect(phone.role('heading', 'You are already signed in')).toBeVisible();
  await phone.tap('Continue');
  await expectSignedInAs(phone, someoneElse.email);

  await signOut(phone);
  await phone.open(link);
  await phone.fill('E-mail', someoneElse.email);
  await phone.tap('Sign in');
  await expect(phone.role('alert')).toContainText('only with the address that it was sent to');
  await phone.fill('E-mail', email);
  await phone.tap('Sign in');
  await expectSignedInAs(phone, email);
});

test('a link is pasted by hand, and an expired one leads to a new one', async ({ launch }) => {
  const { email } = await newUser();
  const phone = await launch();
  const link = await requestLink(phone, email);
  await phone.fill('Link from the e-mail', link.slice(0, link.indexOf('%') + 1));
  await phone.tap('Use this link');
  await expect(phone.role('alert')).toHaveText('Paste the whole link from the e-mail.');

  // The emulator's links never expire, so this is the answer that the service documents.
  await phone.page.route(
    /signInWithEmailLink/,
    (route) => route.fulfill({ status: 400, json: { error: { code: 400, message: 'EXPIRED_OOB_CODE' } } }),
    { times: 1 },
  );
  await phone.fill('Link from the e-mail', link);
  await phone.tap('Use this link');
  await expect(phone.role('alert')).toContainText(/has expired.*auth\/expired-action-code/);

  await phone.tap('Get a new link', 'Send link');
  await expect(phone.text('Check your e-mail')).toBeVisible();
  await phone.fill('Link from the e-mail', ` ${await linkSentTo(email)} `);
  await phone.tap('Use this link');
  await expectSignedInAs(phone, email);
});
