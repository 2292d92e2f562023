import { TeamBuilder } from '../support/builders';
import { point, seasonFile } from '../unit/csv/files';
import { expect, seed, test } from './support/fixtures';
import type { Phone } from './support/phone';

async function chooseFile(phone: Phone, content: string | Buffer) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap('Choose a file');
  await (await chooser).setFiles({ name: 'export.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}

test('a pasted roster is fixed in place, and importing it again adds nobody', async ({ launch }) => {
  const roster = 'Name\tNo.\tPosition\nInès\t4\thandler\n\t5\t\nKofi\t1\tgoalie\nWren\t120\t\nAna\t1\t';
  const phone = await launch((await seed(new TeamBuilder({}, ['Ana']))).editor);
  const field = (row: number, name: string) =>
    phone.role('group', `Row ${row}`).getByLabel(name, { exact: true });
  await phone.tap('Riverside, Editor', 'Team menu', 'Import roster');
  await chooseFile(phone, Buffer.from(roster, 'latin1'));
  await expect(phone.role('alert')).toContainText('This file is not UTF-8 text.');

  await phone.fill('Or paste rows from a spreadsheet', roster);
  await phone.tap('Preview');
  await expect(phone.role('alert')).toHaveText([
    'Enter a name.',
    'Ana already wears number 1.',
    /“goalie” is not a position/,
    '“120” is not a jersey number from 0 to 99.',
  ]);
  await field(3, 'Name').fill('Eli');
  await field(4, 'Jersey number').fill('4');
  await expect(phone.text('Number 4 is also on row 2.')).toBeVisible();
  await field(4, 'Jersey number').fill('44');
  await phone.choose('Cutter');
  await expect(phone.text('1 row still needs a fix and will be left out.')).toBeVisible();
  await phone.tap('Add 3 players');
  await expect(phone.button(/^\d+ /)).toHaveText([/^1Ana/, '4InèsHandler', '5EliHybrid', '44KofiCutter']);

  await phone.tap('Team menu', 'Import roster');
  await chooseFile(phone, roster);
  await expect(phone.button('Nobody to add')).toBeDisabled();
});

test('a season imports with its names matched, and another device adds only the new game', async ({
  launch,
}) => {
  const herons = { start: '5/6/2024 09:30' };
  const season = seasonFile(
    point('O', '1-0', ['Offense Catch Ada Bo', 'Offense Juggle Bo', 'Offense Goal Bo Cy'], herons),
    point('D', '1-1', ['Defense Pull Ada 4.2', 'Defense Goal'], herons),
    point('D', '1-0', ['Defense Callahan Di'], { start: '6/6/2024 11:00', opponent: 'Owls' }),
  );
  const { owner, editor } = await seed(new TeamBuilder({}, ['Ada Moss', 'Robert', 'Cy']));
  const phone = await launch(owner);
  await phone.tap('Riverside, Owner', 'Team menu', 'Import games');
  await chooseFile(phone, 'Name,Number\nAda,7');
  await expect(phone.role('alert')).toContainText('This is not a CSV export from UltiAnalytics');
  await chooseFile(phone, season);
  await phone.tap('Day, then month');
  await expect(phone.role('checkbox', 'Herons, 1–1, Wed, Jun 5, 2024')).toBeChecked();
  await phone.role('checkbox', /^Owls/).click();

  await phone.choose('Left out (1)');
  await expect(phone.text('Row 3: The unknown action “Juggle” (Offense) was left out.')).toBeVisible();
  await phone.choose('Names (7)');
  await expect(phone.button('Ada, #1 Ada Moss, Guess')).toBeVisible();
  await phone.tap('Bo, New player, archived');
  await phone.choose('2 Robert');
  await phone.role('switch', 'Add new players as active').click();
  await expect(phone.text('Names: 2 matched · 1 guessed · 4 new')).toBeVisible();
  await phone.tap('Import 1 game', 'Done');
  await expect(phone.button(/^\d+ /)).toHaveText([
    /Ada Moss/,
    /Robert/,
    /Cy/,
    /^4Di/,
    /^5Ed/,
    /^6Flo/,
    /^7Gus/,
  ]);
  await phone.tap('Back');
  await phone.tab('Games');
  await expect(phone.button(/^vs Herons, Final, 1–1, Synced/)).toBeVisible();

  const other = await launch(editor);
  await other.tap('Riverside, Editor', 'Team menu', 'Import games');
  await chooseFile(other, season);
  await other.tap('Day, then month');
  await expect(other.text('Wed, Jun 5, 2024 · Already imported')).toBeVisible();
  await other.tap('Import 1 game', 'Go to Games');
  for (const device of [other, phone]) await expect(device.button(/^vs /)).toHaveText([/Owls/, /Herons/]);
});
