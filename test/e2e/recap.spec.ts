import { TeamBuilder } from '../support/builders';
import { paperGame } from '../support/paperGame';
import { expect, seed, test } from './support/fixtures';
import { readPlayerTable, readRecap } from './support/recap';

test('a viewer reads a game’s story, figures and table, and is offered no edit', async ({ launch }) => {
  const team = new TeamBuilder();
  paperGame(team);
  const phone = await launch((await seed(team)).viewer);
  await phone.tab('Games');
  await phone.tap(/^vs Ironwood/);

  expect(await readRecap(phone)).toMatchObject({
    scoreUs: 5,
    scoreThem: 3,
    status: 'final',
    holds: 3,
    breaks: 2,
    tags: { huck: 2, layout: 1, sky: 1, greatest: 0, callahan: 1 },
    players: {
      Ana: { completions: 2, attempts: 3, hockeyAssists: 2, holdRate: 67, breakRate: null },
      Iris: { plusMinus: -2, throwaways: 1, stalls: 1, dPoints: 4 },
      Unknown: { assists: 1 },
    },
  });
  await expect(phone.text(/We scored 3 in a row, from 0–0 to 3–0/)).toBeVisible();
  await expect(phone.button('Cleo: +2 · 2 goals')).toBeVisible();
  await expect(phone.button(/^(Game menu|Track game|Undo)$/)).toHaveCount(0);

  await test.step('a point of the chart opens its plays', async () => {
    const chart = phone.role('img', /^The score after each point: 1–0, 2–0, 3–0, 3–1/);
    await chart.tap({ position: { x: (await chart.boundingBox()).width - 10, y: 60 } });
    await expect(phone.page).toHaveURL(new RegExp(`plays\\?pointId=${team.records.points[7].id}`));
    await phone.tap('Back', 'Point 5, Broken, 3–2');
    await expect(phone.page).toHaveURL(new RegExp(`plays\\?pointId=${team.records.points[4].id}`));
    await phone.tap('Back');
  });

  await test.step('a stat explains itself', async () => {
    await phone.tab('Team');
    await expect(phone.button('Turns: us 4, them 5')).toBeVisible();
    await phone.tap('Break chances converted: 67%, 2 of 3');
    await expect(phone.dialog).toContainText('Breaks out of the D points on which we had the disc.');
    await phone.tapInDialog('Close');
  });

  await test.step('the table sorts, divides by points and opens a profile', async () => {
    const first = async () => Object.keys(await readPlayerTable(phone))[0];
    await phone.tab('Players');
    expect(await first()).toBe('Cleo');
    await phone.tap('Sort by Plus-minus');
    expect(await first()).toBe('Iris');
    await phone.tap('Sort by Drops');
    expect(await first()).toBe('Ben');
    await expect(phone.button('2 Ben')).toBeInViewport();
    await phone.choose('Per point');
    expect((await readPlayerTable(phone)).Cleo).toMatchObject({ goals: 0.67, pointsPlayed: 3 });
    await phone.tap('2 Ben');
    await expect(phone.role('heading', 'Ben')).toBeVisible();
  });
});

test('a live game shows the disc and leads an editor to its review and its tracker', async ({ launch }) => {
  const team = new TeamBuilder();
  const live = team.game(['D goal:A>B', 'D block:D A>C']);
  const scheduled = team.game([], { opponent: 'Sawmill' });
  const phone = await launch((await seed(team)).editor);

  await phone.open(`/games/${live.id}`);
  await expect(phone.text('Cleo has the disc')).toBeVisible();
  await expect(phone.text('Ana to Cleo')).toBeVisible();
  await phone.tap('Review');
  await expect(phone.page).toHaveURL(`/games/${live.id}/plays?pointId=${team.records.points[0].id}`);

  await phone.open(`/games/${scheduled.id}`);
  await expect(phone.role('heading', 'Not started yet')).toBeVisible();
  await expect(phone.button(/^(Game menu|Plays)$/)).toHaveCount(2);
  await phone.tap('Track game');
  await expect(phone.button('Start point')).toBeVisible();
});
