import { expect, newUser, test } from './support/fixtures';

test('check 1: a new account creates its first team and owns it', async ({ launch }) => {
  const user = await newUser();
  const phone = await launch(user);
  await expect(phone.button('Join with code')).toBeVisible();
  await phone.tap('Create your first team', 'Create team');
  await expect(phone.role('alert')).toHaveText('Enter a name.');
  await phone.fill('Team name', 'R'.repeat(41));
  await expect(phone.role('alert')).toHaveText('Use 40 characters or fewer.');

  await phone.fill('Team name', 'Riverside');
  await phone.tap('Back', 'Keep editing', 'Create team');
  await expect(phone.button('Riverside, Owner')).toContainText('Owner');

  const second = await launch(user);
  await expect(second.button('Riverside, Owner')).toBeVisible();
});
