import { TeamBuilder } from '../support/builders';
import { expect, seed, test } from './support/fixtures';

test('settings are kept across a restart, and a new game starts from them', async ({ launch }) => {
  const { owner } = await seed(new TeamBuilder());
  const phone = await launch(owner);
  await phone.tab('Settings');
  await phone.choose('Dark');
  await phone.role('switch', 'Haptics').uncheck();
  await phone.role('switch', 'Auto-upload').uncheck();
  await phone.tap('Lower Default game to', 'Lower Default game to');

  await phone.open('/settings');
  await expect(phone.role('radio', 'Dark')).toBeChecked();
  await expect(phone.role('heading', 'Settings')).toHaveCSS('color', 'rgb(230, 234, 240)');
  await expect(phone.role('switch', 'Haptics')).not.toBeChecked();
  await expect(phone.role('switch', 'Auto-upload')).not.toBeChecked();
  await phone.tab('Games');
  await phone.tap('New game');
  await expect(phone.role('group', 'Game to')).toContainText('13');
});
