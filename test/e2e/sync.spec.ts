import { TeamBuilder } from '../support/builders';
import { expect, seed, test } from './support/fixtures';
import { Phone } from './support/phone';
import { readRecap } from './support/recap';
import { expectLastPlay, goal, openTracker, player } from './support/tracker';

test('check 9: a game ended in airplane mode is local, then failed, then synced with no tap', async ({
  launch,
}) => {
  const { phone, editor } = await openTracker(launch, ['O A>B'], { gameTo: 1 });
  await phone.page.clock.install();
  await phone.setOffline(true);
  await phone.tap(goal('C'));
  await expect(phone.role('heading', 'Recap')).toBeVisible();
  await phone.tap('Back');
  await expect(phone.button('vs Ironwood, Final, 1–0, On this device')).toBeVisible();

  await expect(async () => {
    await phone.page.clock.fastForward(125_000);
    await expect(phone.button('vs Ironwood, Final, 1–0, Upload failed')).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [0] });
  await phone.setOffline(false);
  await expect(phone.button('vs Ironwood, Final, 1–0, Synced')).toBeVisible();

  const second = await launch(editor);
  await second.tab('Games');
  await expect(second.button('vs Ironwood, Final, 1–0, Synced')).toBeVisible();
});

test('check 10: a play reaches the account’s other device, which can take over', async ({ launch }) => {
  const { phone, owner } = await openTracker(launch);
  await phone.tap('O line', 'Start point');
  const second = await launch(owner);
  await second.tap(/^vs Ironwood, Live/);
  await expect(second.role('heading', 'Tracked on another device')).toBeVisible();
  await second.tap('Plays');

  await phone.tap(player('A'), player('B'));
  await expect(second.text('Ana to Ben')).toBeVisible();
  await second.tap('Back', 'Take over', player('C'));
  await expectLastPlay(second, 'Ben to Cleo');
  await expect(phone.role('heading', 'Tracked on another device')).toBeVisible();
});

test('check 11: a viewer follows a game live, with no way to track or edit by tap or link', async ({
  launch,
}) => {
  const { phone, viewer, game, team } = await openTracker(launch, ['O A>B']);
  const fan = await launch(viewer);
  await fan.tab('Games');
  await expect(fan.button('New game')).toBeHidden();
  await fan.tap(/^vs Ironwood/);
  await phone.tap(goal('C'));
  await expect(fan.text('Goal: Ben to Cleo')).toBeVisible();
  expect(await readRecap(fan)).toMatchObject({ scoreUs: 1, status: 'live' });
  await expect(fan.button(/Track game|Game menu|Undo/)).toHaveCount(0);

  for (const link of [`games/${game.id}/track`, `games/${game.id}/edit`, `teams/${team.id}/edit`]) {
    await fan.open(`/${link}`);
    await expect(fan.role('heading', 'Not available to you')).toBeVisible();
  }
  await fan.open('/new-game');
  await expect(fan.role('heading', 'No team to track')).toBeVisible();
  await fan.tap('Back');
  await expect(fan.role('heading', 'Teams')).toBeVisible();
});

test('with auto-upload off, a game stays on the device until Upload', async ({ launch }) => {
  const { owner, viewer } = await seed(new TeamBuilder());
  const phone = await launch(owner);
  await phone.tab('Settings');
  await phone.role('switch', 'Auto-upload').click();
  await phone.tab('Games');
  await phone.tap('New game');
  await phone.fill('Opponent', 'Sawmill');
  await phone.tap('Start game', 'O line', 'Start point', 'Game menu');

  const fan = await launch(viewer);
  await fan.tab('Games');
  await expect(fan.role('heading', 'No games yet')).toBeVisible();
  await phone.tap('Upload');
  await expect(phone.dialog.getByText('Synced')).toBeVisible();
  await expect(fan.button(/^vs Sawmill, Live/)).toBeVisible();
});

test('a second browser tab takes over, so that two never write at once', async ({ launch }) => {
  const { phone } = await openTracker(launch, ['O A>B']);
  const tab = new Phone(await phone.page.context().newPage());
  await tab.open(phone.page.url());
  await tab.tap(player('C'));
  await phone.tap('Use this tab');
  await expectLastPlay(phone, 'Ben to Cleo');
});
