import type { Game } from '../../src/types/records';
import { TeamBuilder } from '../support/builders';
import { Feed } from './support/feed';
import { expect, seed, test } from './support/fixtures';

/** The game's plays on an editor's phone, and on a second one that only watches. */
async function onTwoPhones(launch, team: TeamBuilder, game: Game) {
  const { editor, viewer } = await seed(team);
  const [feed, watched] = await Promise.all(
    [editor, viewer].map(async (user) => Feed.open(await launch(user), game)),
  );
  return { phone: feed.phone, feed, watched };
}

test('each repair of a play reaches a second device', async ({ launch }) => {
  const team = new TeamBuilder();
  const { phone, feed, watched } = await onTwoPhones(launch, team, team.game(['O A>B B>C C>D']));

  await phone.tap('Ben to Cleo');
  await phone.choose('4 Dan');
  await expect(phone.text(/^Dan receives the next throw and cannot make it too/)).toBeVisible();
  await phone.choose('5 Eve');
  await feed.part('Thrower');
  await phone.choose('6 Finn');
  await feed.finish();
  await watched.expectPlays(['Ana to Finn', 'Finn to Eve', 'Eve to Dan']);

  await phone.tap('Eve to Dan');
  await feed.part('Thrower');
  await phone.choose('7 Gia');
  await feed.tick('Also change the pass before');
  await feed.part('Play');
  await phone.choose('Goal');
  await feed.finish();
  await watched.expectPlays(['Ana to Finn', 'Finn to Eve', 'Goal: Gia to Dan']);

  await phone.tap('Finn to Eve', 'Add play after');
  await phone.button('Add play').dblclick();
  const repaired = ['Ana to Finn', 'Finn to Eve', 'Eve to Gia', 'Goal: Gia to Dan'];
  await watched.expectPlays(repaired);

  await phone.tap('Ana to Finn', 'Delete');
  await feed.expectPlays(repaired.slice(1));
  await phone.tap('Undo', 'Goal: Gia to Dan', 'Delete');
  await watched.expectPlays(repaired.slice(0, -1));
});

test('each repair of a point reaches a second device', async ({ launch }) => {
  const team = new TeamBuilder();
  const { phone, feed, watched } = await onTwoPhones(launch, team, team.game(['O callahan:D', 'D turn']));

  await feed.point(1).click();
  await phone.choose('Defense');
  await feed.part('Line');
  await feed.tick('7 Gia');
  await phone.tap('Save');
  await expect(phone.role('alert')).toContainText('Pick 7 players. You have 6.');
  await feed.tick('8 Hugo');
  await feed.part('Subs');
  await feed.tick('1 Ana', '9 Iris');
  await feed.part('Pull');
  await phone.tap('+1 s', '−0.1 s');
  await phone.choose('Landed');
  await phone.choose('8 Hugo');
  await feed.finish();
  await expect(watched.point(1)).toHaveText(/Break.*Finn, 8\sHugo.*On later: 9\sIris.*Hugo · 5.9 s · Landed/);

  await feed.point(2).click();
  await phone.choose('Cut short');
  await feed.finish();
  await feed.point(2).click();
  await phone.tap('Add point before');
  await expect(phone.role('dialog')).toHaveCount(1);
  await phone.tap('They scored');
  await feed.finish('Done');
  await expect(watched.point(2)).toHaveText(/They held.*1–1.*Score only/);
  await expect(watched.point(3)).toContainText('Cut short');

  await feed.point(1).click();
  await phone.tap('Delete', 'Delete point');
  await expect(watched.scoreBar).toContainText('0–1');
  await watched.expectPlays(['They turned it']);
});

test('what two devices tracked while apart is compared and settled for both', async ({ launch }) => {
  const team = new TeamBuilder();
  const game = team.game(['O goal:A>B', 'D turn goal:C>D']);
  team.point(game, { index: 1, plays: 'D concede' });
  team.run(team.records.points[1], 'C>E goal:E>F', { from: 2, loggedBy: 'other' });
  const { phone, feed, watched } = await onTwoPhones(launch, team, game);
  await expect(watched.phone.text(/^Two devices tracked this/)).toHaveCount(2);

  await phone.button('Compare').first().click();
  await expect(phone.role('group')).toContainText(['Goal: Ana to Ben', 'They scored']);
  await feed.finish('Keep both');
  await expect(watched.scoreBar).toContainText('2–1');

  await phone.tap('Compare');
  await expect(phone.role('group')).toContainText(['Goal: Cleo to Dan', 'Goal: Eve to Finn']);
  await phone.button('Keep this one').last().click();
  await watched.expectPlays([
    'Goal: Ana to Ben',
    'They scored',
    'They turned it',
    'Cleo to Eve',
    'Goal: Eve to Finn',
  ]);
  await expect(watched.phone.text(/^Two devices tracked this/)).toHaveCount(0);
});

test('tracking starts at 5–3 after one tap for each missed point', async ({ launch }) => {
  const team = new TeamBuilder();
  const game = team.game();
  const phone = await launch((await seed(team)).owner);
  const feed = await Feed.open(phone, game);
  const [us, them] = ['We scored', 'They scored'];
  await phone.tap('Add missed points', us, them, them, 'Undo', us, them, us, them, us, us);
  await feed.finish('Done');
  await expect(feed.scoreBar).toHaveText(/^5–3.*Live$/);
  await expect(feed.point(8)).toBeInViewport();
  await expect(feed.point(8)).toContainText('Break');
  await phone.tap('Go to the tracker');
  await expect(phone.text(/Point 9/)).toBeVisible();
});
