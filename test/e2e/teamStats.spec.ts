import { pointsTo, TeamBuilder } from '../support/builders';
import { paperGame } from '../support/paperGame';
import { expect, seed, test } from './support/fixtures';
import { readPlayerTable, readStat } from './support/recap';

test('team stats add up the games of a season, a tournament or an opponent', async ({ launch }) => {
  const team = new TeamBuilder();
  team.game(pointsTo(2, 0), { gameTo: 2, startedAt: new Date(2025, 5, 1).getTime() });
  paperGame(team, { tournament: 'Regionals' });
  team.game(pointsTo(4, 5), { gameTo: 5, opponent: 'Sawmill' });
  team.game([], { opponent: 'Monsoon', startedAt: new Date(2027, 5, 1).getTime() });
  const phone = await launch((await seed(team)).viewer);
  const expectRecord = async (record: string, goals: string) => {
    await expect(phone.role('group', `Won–lost: ${record}`)).toBeVisible();
    await expect(phone.role('group', `Goals for–against: ${goals}`)).toBeVisible();
  };
  const filter = async (chip: string, choice: string) => {
    await phone.tap(chip);
    await phone.choose(choice);
  };

  await phone.open(`/teams/${team.id}/stats`);
  await expectRecord('1–1', '9–8');
  expect([await readStat(phone, 'holds'), await readStat(phone, 'breaks')]).toEqual([7, 2]);
  await expect(phone.role('img', 'Margin by game: Ironwood: +2; Sawmill: −1')).toBeVisible();
  await phone.choose('Hold%');
  await expect(
    phone.role('img', 'Hold % by game: Ironwood: 75%, 3 of 4; Sawmill: 80%, 4 of 5'),
  ).toBeVisible();

  await phone.tab('Leaders');
  // Jon completed his only throw, and still does not make the board.
  await expect(phone.role('group', 'Completion %')).toHaveText(
    /Ben100%5 of 5.*Ana75%6 of 8.*IrisSmall sample/,
  );
  await phone.tab('Passes');
  await expect(phone.role('img', /The most: Ben to Cleo: 5; Ana to Ben: 5/)).toBeVisible();
  await phone.tab('Lines');
  await expect(phone.role('list', 'Best lines')).toHaveText(
    /^Ana, Ben, Cleo, Dan, Eve, Finn, Gia71%5 of 7.*HugoSmall sample100%1 of 1$/,
  );
  await expect(phone.button('Ana: 71%, 12 of 17 · O: 8 · D: 4')).toBeVisible();

  await phone.tab('Players');
  await filter('Tournament', 'Regionals');
  await expectRecord('1–0', '5–3');
  await filter('Regionals', 'All tournaments');
  await filter('2026', 'All seasons');
  await filter('Opponent', 'Ironwood');
  await expectRecord('2–0', '7–3');
  expect((await readPlayerTable(phone)).Cleo).toMatchObject({ goals: 4, pointsPlayed: 5 });
});
