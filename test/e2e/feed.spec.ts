import { pointsTo, TeamBuilder } from '../support/builders';
import { Feed } from './support/feed';
import { expect, seed, test } from './support/fixtures';
import { readRecap } from './support/recap';

test('check 6: swapping the scorer moves the goal, and the recap follows', async ({ launch }) => {
  const team = new TeamBuilder();
  const game = team.game(pointsTo(2, 1), { gameTo: 2 });
  const phone = await launch((await seed(team)).owner);
  await phone.open(`/games/${game.id}`);
  expect((await readRecap(phone)).players).toMatchObject({ Cleo: { goals: 2 }, Eve: { goals: 0 } });

  await phone.tap('Plays');
  const feed = new Feed(phone);
  await feed.plays('Goal: Ben to Cleo').first().click();
  await phone.choose('5 Eve');
  // Bringing a control into view, as the keyboard does, leaves the sheet on the screen's bottom edge.
  await phone.button('Save').evaluate((save) => save.scrollIntoView());
  const bottom = () => phone.dialog.evaluate((sheet) => sheet.getBoundingClientRect().bottom);
  await expect.poll(bottom).toBeCloseTo(phone.page.viewportSize().height, 0);
  await feed.finish();
  await phone.tap('Back');
  expect((await readRecap(phone)).players).toMatchObject({ Cleo: { goals: 1 }, Eve: { goals: 1 } });
});

test('check 7: deleting the final goal reopens the point and the game', async ({ launch }) => {
  const team = new TeamBuilder();
  const game = team.game(pointsTo(15, 12));
  const phone = await launch((await seed(team)).owner);
  const feed = await Feed.open(phone, game, team.records.points.at(-1));
  await expect(feed.scoreBar).toHaveText(/^15–12.*Final$/);

  await feed.plays('Goal').last().click();
  await feed.finish('Delete');
  await expect(feed.scoreBar).toHaveText(/^14–12.*Live$/);
  await expect(feed.point(27)).toContainText('In play');
  await phone.tap('Go to the tracker');
  await expect(phone.button('Last play: Ana to Ben')).toBeVisible();
});

test('a viewer reads each point, sees plays arrive, and has nothing to tap', async ({ launch }) => {
  const team = new TeamBuilder();
  const pull = { pullerId: team.idOf('H'), pullHangMs: 5400, pullOutcome: 'caught' } as const;
  const game = team.game(
    ['O A>B+huck goal:B>C', { plays: 'D(HIJKLMN) callahan:I', ...pull }, ...pointsTo(2, 2), 'D'],
    { halfAtScore: 2 },
  );
  const { owner, viewer } = await seed(team);
  const [tracker, phone] = await Promise.all([launch(owner), launch(viewer)]);
  const [feed] = await Promise.all([Feed.open(phone, game), tracker.open(`/games/${game.id}/track`)]);
  await expect(feed.point(7)).toBeInViewport();

  await tracker.tap('They turned it');
  await expect(feed.plays('They turned it')).toBeInViewport({ ratio: 1 });
  await tracker.tap('Plays');
  await expect(new Feed(tracker).plays('They turned it')).toBeInViewport();

  await feed.list.press('Home');
  await expect(feed.point(1)).toHaveText(/Point 1\s*O\s*Hold\s*1–0\s*1\sAna.*7\sGia$/);
  await expect(feed.point(2)).toHaveText(/D\s*Break\s*2–0.*14\sNoah\s*Pull: 8\sHugo · 5.4 s · Caught$/);
  await expect(feed.plays().first()).toContainText('Huck');
  await expect(phone.text('Half-time · 2–0')).toBeVisible();
  await expect(phone.role('button')).toHaveAccessibleName('Back');
});

test('a game of 750 plays opens at point 40 and renders only what is near', async ({ launch }) => {
  const team = new TeamBuilder();
  const passes = 'A>B B>A '.repeat(7);
  const pair = [`O ${passes} goal:A>C`, `D turn ${passes} stall:A concede`];
  const game = team.game(Array.from({ length: 24 }, () => pair).flat(), { gameTo: 25 });
  const feed = await Feed.open(await launch((await seed(team)).owner), game, team.records.points[39]);
  await expect(feed.point(40)).toBeInViewport({ ratio: 1 });
  await expect(feed.list).toContainText(/Goal: Ana to Cleo.*Point 40/);
  expect(await feed.plays().count()).toBeLessThan(80);

  await feed.list.evaluate((list) => (list.scrollTop = 0));
  await expect(feed.point(1)).toBeInViewport();
  await expect(feed.point(40)).not.toBeAttached();
});

test('the edit sheet offers the line first, tags a play, and deletes with an Undo', async ({ launch }) => {
  const team = new TeamBuilder();
  const game = team.game(['O(HIJKLMN) H>I goal:I>J']);
  const phone = await launch((await seed(team)).editor);
  const feed = await Feed.open(phone, game);
  await phone.tap('Goal: Iris to Jon');
  await expect(phone.role('radio')).toHaveText([
    /Hugo/,
    /Iris/,
    /Jon/,
    /Kim/,
    /Leo/,
    /Mia/,
    /Noah/,
    'Unknown',
  ]);
  await expect(phone.role('radio', '9 Iris')).toBeDisabled();
  await phone.tap('Others');
  await phone.choose('1 Ana');
  await feed.tick('Sky');
  await feed.finish();

  await phone.tap('Goal: Iris to Ana · Sky', 'Delete');
  await expect(feed.scoreBar).toContainText('0–0');
  await phone.tap('Back', 'Undo');
  await phone.tab('Games');
  await phone.tap(/^vs Ironwood, Live, 1–0/, 'Plays');
  await expect(phone.button('Goal: Iris to Ana · Sky')).toBeVisible();
});

test('a game that needs review leads to each amber spot, which says why and offers the fix', async ({
  launch,
}) => {
  const team = new TeamBuilder();
  team.game([...pointsTo(5, 5), 'D goal:D>E', 'O A>F concede', 'O goal:A>G goal:G>F', 'O A>D'], {
    endedAt: Date.now(),
  });
  const phone = await launch((await seed(team)).owner);
  await phone.tab('Games');
  await phone.tap(/Needs review/, 'Review');
  const feed = new Feed(phone);
  await expect(phone.text(/^They had the disc/)).toBeInViewport();
  await phone.tap('Add their turnover', 'Show what needs review');
  await expect(phone.text(/^We had the disc/)).toBeInViewport();
  await phone.tap('Add our throwaway');
  await expect(feed.plays('Throwaway by Finn')).toBeVisible();
  await phone.tap('Make the goal a pass');
  await expect(phone.button('Ana to Gia')).toBeVisible();

  await expect(phone.text(/^Nobody scored this point/)).toBeVisible();
  await phone.tap('Finish it', 'We scored');
  await phone.choose('2 Ben');
  await feed.finish('Add play');
  await expect(feed.plays('Goal: Dan to Ben')).toBeVisible();
  await phone.tap('Back', 'Back');
  await expect(phone.button(/^vs Ironwood, Final, 8–6/)).not.toContainText('Needs review');
});
