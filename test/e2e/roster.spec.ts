import { TeamBuilder } from '../support/builders';
import { expect, seed, test } from './support/fixtures';
import type { Phone } from './support/phone';

const playerRows = (phone: Phone) => phone.button(/^\d+ \w+$/);

async function enterPlayer(phone: Phone, name: string, number: string) {
  await phone.fill('Name', name);
  await phone.fill('Jersey number', number);
}

test('check 2: a second #7 is refused inline, and players are listed by number', async ({ launch }) => {
  const { owner } = await seed(new TeamBuilder({ division: 'mixed' }, []));
  const phone = await launch(owner);
  await phone.tap('Riverside, Owner', 'Add player', 'Save');
  await expect(phone.role('alert')).toHaveText(['Enter a name.', 'Enter a number from 0 to 99.']);

  await enterPlayer(phone, 'Gia', '7');
  for (const choice of ['Handler', 'O line', 'FMP']) await phone.choose(choice);
  await phone.tap('Save and add another');
  await expect(phone.text('Added #7 Gia')).toBeVisible();
  await expect(phone.role('textbox', 'Name')).toBeFocused();
  await expect(phone.role('textbox', 'Name')).toBeEmpty();

  await enterPlayer(phone, 'Hugo', '7');
  await phone.tap('Save');
  await expect(phone.role('alert')).toHaveText('An active player already wears this number.');
  await phone.fill('Jersey number', '100');
  await expect(phone.role('alert')).toHaveText('Enter a number from 0 to 99.');
  await phone.fill('Jersey number', '0');
  await phone.tap('Save');
  await expect(playerRows(phone)).toHaveText(['0HugoHybrid', '7GiaHandler · O line · FMP']);
});

test('a swipe archives, Undo restores, and a taken number is asked for again', async ({ launch }) => {
  const team = new TeamBuilder({}, ['Ana', 'Ben']);
  team.player({ name: 'Zed', number: 2, active: false });
  const phone = await launch((await seed(team)).editor);
  await phone.tap('Riverside, Editor');

  await phone.swipe(phone.button('1 Ana'), 'left');
  await expect(playerRows(phone)).toHaveText([/Ben/]);
  await phone.tap('Undo');
  await expect(playerRows(phone)).toHaveText([/Ana/, /Ben/]);

  await phone.tap('Options for Ana', 'Archive');
  await phone.choose('Inactive');
  await expect(playerRows(phone)).toHaveText([/Ana/, /Zed/]);
  await phone.tap('Options for Zed', 'Restore');
  await expect(phone.dialog).toContainText('An active player now wears 2.');
  await expect(phone.button('2')).toBeHidden();
  await phone.tapInDialog('9');
  await phone.choose('Active');
  await expect(playerRows(phone)).toHaveText([/^2Ben/, /^9Zed/]);
});

test('an archived player leaves the line picker and keeps their history', async ({ launch }) => {
  const team = new TeamBuilder();
  const game = team.game(['O A>B goal:B>C']);
  const phone = await launch((await seed(team)).owner);
  await phone.tap('Riverside, Owner', '3 Cleo', 'Edit player');
  await phone.role('switch', 'Active').click();
  await phone.tap('Save');
  await expect(phone.text(/· Archived$/)).toBeVisible();
  await expect(phone.button('Goals: 1')).toBeVisible();

  await phone.open(`/games/${game.id}/track`);
  await expect(phone.role('checkbox', '2 Ben')).toBeVisible();
  await expect(phone.role('checkbox', '3 Cleo')).toBeHidden();
});

test('a number given out on two devices is flagged, and an edit keeps the other’s change', async ({
  launch,
}) => {
  const team = new TeamBuilder({}, ['Ana']);
  team.player({ name: 'Zed', number: 1 });
  const { owner, editor } = await seed(team);
  const [phone, other] = await Promise.all([launch(owner), launch(editor)]);
  await phone.tap('Riverside, Owner');
  await expect(phone.role('alert')).toContainText('Number 1 is shared.');
  await phone.tap('Change');
  await phone.fill('Jersey number', '5');

  await other.tap('Riverside, Editor', 'Options for Ana', 'Edit player');
  await other.fill('Name', 'Anabel');
  await other.tap('Save');
  await expect(other.button('1 Anabel')).toBeVisible();
  await phone.tap('Save');
  for (const device of [phone, other]) await expect(playerRows(device)).toHaveText([/^1Zed/, /^5Anabel/]);
  await expect(phone.role('alert')).toBeHidden();
});

test('a viewer gets no edit control, by tap, swipe or link', async ({ launch }) => {
  const team = new TeamBuilder({}, ['Ana', 'Ben']);
  const phone = await launch((await seed(team)).viewer);
  await phone.tap('Riverside, Viewer');
  await phone.swipe(phone.button('2 Ben'), 'left');
  await expect(phone.role('button')).toHaveText([
    /./,
    /My stats/,
    /Team stats/,
    /Attendance/,
    /Members/,
    /Ana/,
    /Ben/,
  ]);
  await phone.tap('My stats');
  await expect(phone.page).toHaveURL(`/teams/${team.id}/players/${team.idOf('A')}`);

  for (const link of [
    'new-player',
    `players/${team.idOf('A')}/edit`,
    'new-session',
    'import-roster',
    'import-games',
  ]) {
    await phone.open(`/teams/${team.id}/${link}`);
    await expect(phone.role('heading', 'Not available to you')).toBeVisible();
  }
});
