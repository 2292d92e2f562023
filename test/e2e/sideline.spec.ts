import { pointsTo, TeamBuilder } from '../support/builders';
import { expect, test } from './support/fixtures';
import { readRecap } from './support/recap';
import {
  expectHeader,
  expectLastPlay,
  expectLine,
  goal,
  openTracker,
  player,
  toggleLine,
} from './support/tracker';

test('lines: the last line of the side, the shortcuts, workloads and a late arrival', async ({ launch }) => {
  const team = new TeamBuilder();
  team.player({ name: 'Retired', number: 50, active: false });
  const { phone } = await openTracker(launch, ['O(ABCDEFH) goal:A>B', 'D(AIJKLMN) concede'], {}, team);
  await expectLine(phone, 'ABCDEFH');
  await expect(phone.role('checkbox', player('A'))).toContainText('2 pts · just on');
  await expect(phone.role('checkbox', player('B'))).toContainText('1 pt · 1 off');
  await expect(phone.role('checkbox', '50 Retired')).toBeHidden();

  await phone.tap('They pull');
  await expectHeader(phone, '1–1, Point 3, Defense');
  await expectLine(phone, 'AIJKLMN');
  await phone.tap('O line');
  await expectLine(phone, 'ABCDEFG');
  await phone.tap('D line');
  await expectLine(phone, 'HIJKLMN');
  await phone.tap('Clear', 'Fill');
  await expectLine(phone, 'GBCDEFH');

  await phone.setOffline(true);
  await toggleLine(phone, 'H');
  await phone.tap('Add player');
  await phone.fill('Name', 'Zed');
  await phone.fill('Jersey number', '77');
  await phone.tap('Save');
  await phone.role('checkbox', '77 Zed').click();
  await phone.tap('Start point', 'Block, 77 Zed');
  await expectLastPlay(phone, 'Block by Zed');
});

test('mixed: rule A sets the ratio, Fill keeps to it, and a line off it may still start', async ({
  launch,
}) => {
  const { phone } = await openTracker(
    launch,
    ['O goal:A>B'],
    { ratioRule: 'A' },
    new TeamBuilder({ division: 'mixed' }),
  );
  await expect(phone.button('3 FMP : 4 MMP')).toBeVisible();
  await phone.tap('Fill');
  await expect(phone.text('FMP 3 of 3 · MMP 4 of 4')).toBeVisible();
  await toggleLine(phone, 'HA');
  await expect(phone.text('Off ratio · FMP 4 of 3 · MMP 3 of 4')).toBeVisible();
  await phone.tap('Start point', 'They scored');
  await expect(phone.button('3 FMP : 4 MMP')).toBeVisible();
  await phone.tap('Start point', player('A'), goal('B'));
  await expect(phone.button('4 FMP : 3 MMP')).toBeVisible();
});

test('mixed: under rule B the ratio is picked each point', async ({ launch }) => {
  const { phone } = await openTracker(
    launch,
    ['O goal:A>B'],
    { ratioRule: 'B' },
    new TeamBuilder({ division: 'mixed' }),
  );
  await phone.tap('4 FMP : 3 MMP', 'D line');
  await expect(phone.text('FMP 3 of 3 · MMP 4 of 4')).toBeVisible();
  await phone.tap('Start point', 'They scored');
  await expect(phone.button('3 FMP : 4 MMP')).toBeVisible();
});

test('a dropped pull, then a substitute who scores: both players get the point', async ({ launch }) => {
  const { phone } = await openTracker(launch, ['O'], { gameTo: 1 });
  await phone.tap('Dropped pull', player('A'));
  await expectLastPlay(phone, 'Pull dropped by Ana');
  const place = await phone.button(player('C')).boundingBox();
  await phone.tap('They turned it', 'Substitute');
  await phone.choose(player('C'));
  await phone.tapInDialog(player('N'));
  await expect(phone.dialog).toBeHidden();
  expect(await phone.button(player('N')).boundingBox()).toEqual(place);
  await phone.tap(player('B'), goal('N'));
  expect((await readRecap(phone)).players).toMatchObject({
    Ana: { drops: 1 },
    Cleo: { pointsPlayed: 1 },
    Noah: { pointsPlayed: 1, goals: 1 },
  });
});

test('two taps correct the last play’s receiver, also after a goal', async ({ launch }) => {
  const { phone } = await openTracker(launch, ['O A>B']);
  await phone.tap(/^Last play/);
  await phone.choose(player('D'));
  await expectLastPlay(phone, 'Ana to Dan');
  await phone.tap(goal('C'), /^Last play/);
  await phone.choose(player('E'));
  await expectLastPlay(phone, 'Goal: Dan to Eve');
});

test('we pulled first, so we receive after our eighth goal, unless half-time is moved', async ({
  launch,
}) => {
  const { phone } = await openTracker(launch, [...Array(7).fill('D callahan:A'), 'D turn A>B'], {
    startOffense: false,
  });
  await phone.tap(goal('C'));
  await expect(phone.text('Half-time')).toBeVisible();
  await expectHeader(phone, '8–0, Point 9, Offense');
  await phone.tap('Game menu', 'Half-time');
  await phone.choose('After point 7');
  await expectHeader(phone, '8–0, Point 9, Defense');
});

test('the game menu changes the rules and the details, resumes the game and deletes it', async ({
  launch,
}) => {
  const { phone } = await openTracker(launch, pointsTo(3, 2));
  await phone.tap('Game menu', 'Lower Game to');
  await expect(phone.role('group', 'Game to')).toContainText('14');
  await phone.tap('Lower Players on the line', 'Play to a cap');
  await expect(phone.role('group', 'Game to')).toContainText('4');
  await phone.tap('Edit details');
  await phone.fill('Opponent', 'Sawmill');
  await phone.tap('Save');
  await expect(phone.button('Start point')).toContainText('7 of 6');

  await phone.tap('End game');
  await phone.tapInDialog('End game');
  await expect(phone.role('heading', 'Recap')).toBeVisible();
  await phone.tap('Game menu', 'Resume game');
  await toggleLine(phone, 'G');
  await phone.tap('Start point', 'Callahan', player('A'));
  expect(await readRecap(phone)).toMatchObject({ status: 'final', scoreUs: 4, scoreThem: 2 });

  await phone.tap('Game menu', 'Delete game');
  await phone
    .role('dialog', 'Delete the game against Sawmill?')
    .getByRole('button', { name: 'Delete game' })
    .click();
  await expect(phone.role('heading', 'No games yet')).toBeVisible();
});
