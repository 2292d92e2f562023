import { pointsTo, TeamBuilder } from '../support/builders';
import { cloudPoints } from './support/cloud';
import { expect, test } from './support/fixtures';
import { readRecap } from './support/recap';
import {
  block,
  expectHeader,
  expectLastPlay,
  expectLine,
  goal,
  openTracker,
  player,
  toggleLine,
} from './support/tracker';

test('check 3: a pass and a goal credit the completion, the assist and the goal', async ({ launch }) => {
  const { phone } = await openTracker(launch, [], { gameTo: 1 });
  await toggleLine(phone, 'ABCDEF');
  await expect(phone.button('Start point')).toBeDisabled();
  await toggleLine(phone, 'GH');
  await expect(phone.button('Start point')).toBeDisabled();
  await toggleLine(phone, 'H');
  await phone.tap('Start point', player('A'), player('B'), player('B'));
  await expectLastPlay(phone, 'Ana to Ben');
  await phone.role('checkbox', 'Huck').click();
  await phone.tap(goal('C'));

  expect(await readRecap(phone)).toMatchObject({
    scoreUs: 1,
    scoreThem: 0,
    status: 'final',
    tags: { huck: 1 },
    players: { Ana: { completions: 1, assists: 0 }, Ben: { completions: 1, assists: 1 }, Cleo: { goals: 1 } },
  });
});

test('checks 4 and 5: a throwaway puts us on defense, and a Callahan is a block and a goal', async ({
  launch,
}) => {
  const { phone } = await openTracker(launch, ['O']);
  await expect(phone.button('They scored')).toBeDisabled();
  await phone.tap(player('A'), 'Throwaway');
  await expectHeader(phone, '0–0, Point 1, Defense');
  for (const name of [player('A'), player('B'), 'Throwaway', 'Drop', 'Stall'])
    await expect(phone.button(name)).toBeDisabled();
  await expect(phone.button(block('D'))).toBeEnabled();

  await phone.tap('Callahan', player('D'));
  await expectHeader(phone, '1–0, Point 2, Defense');
  await expect(phone.role('checkbox', 'Callahan')).toBeChecked();
  await expect(phone.role('checkbox', 'Callahan')).toBeDisabled();
  await phone.tap('End game');
  await phone.tapInDialog('End game');
  expect(await readRecap(phone)).toMatchObject({
    tags: { callahan: 1 },
    players: { Dan: { blocks: 1, goals: 1, assists: 0 } },
  });
});

test('check 8: the pull timer stores its hang time, and the puller', async ({ launch }) => {
  const { phone, game, team } = await openTracker(launch, ['D']);
  const start = Date.now();
  await phone.page.clock.setFixedTime(start);
  await phone.tap('Puller', player('E'), 'Pull');
  await phone.page.clock.setFixedTime(start + 4030);
  await expect(phone.role('timer')).toHaveText('4.0 s');
  await phone.tap('Caught');
  await expect(phone.button('Pull')).toContainText('4.0 s · Caught');
  await expect
    .poll(() => cloudPoints(game))
    .toMatchObject([{ pullHangMs: 4000, pullOutcome: 'caught', pullerId: team.idOf('E') }]);
});

test('both timers are right after 40 s away, and a pull past 15 s stores no time', async ({ launch }) => {
  const { phone, game } = await openTracker(launch, ['D']);
  const start = Date.now();
  await phone.page.clock.setFixedTime(start);
  await phone.tap('Pull');
  await phone.page.clock.setFixedTime(start + 40_000);
  await expect(phone.role('timer')).toHaveText('—');
  await phone.tap('Brick', 'They scored');
  await expect(phone.role('timer')).toHaveText('75 s');
  await phone.page.clock.setFixedTime(start + 80_000);
  await expect(phone.role('timer')).toHaveText('35 s');
  await expect.poll(() => cloudPoints(game)).toMatchObject([{ pullHangMs: null, pullOutcome: 'brick' }]);
});

test('killed mid-point with no signal, it reopens with the same score, line, possession and holder', async ({
  launch,
}) => {
  const { phone } = await openTracker(launch, [...pointsTo(2, 1), 'D(ABCDEHI)']);
  await phone.blockBackend();
  await phone.tap(block('H'), player('I'));
  await phone.page.reload();
  await expectHeader(phone, '2–1, Point 4, Offense');
  await expect(phone.button(player('I'))).toHaveAttribute('aria-pressed', 'true');
  await phone.tap('Unknown', 'Drop', player('H'));
  await expectLastPlay(phone, 'Drop by Hugo, from Unknown');
});

test('a double tap on Goal scores once and presses nothing behind it', async ({ launch }) => {
  const { phone } = await openTracker(launch, ['D(HIJKLMN) concede', 'O A>B']);
  const { x, y } = await phone.button(goal('C')).boundingBox();
  await phone.page.mouse.dblclick(x + 20, y + 20);
  await expectHeader(phone, '1–1, Point 3, Defense');
  await expectLine(phone, 'HIJKLMN');
});

test('a touch counts once, and a drag across a button not at all', async ({ launch }) => {
  const { phone } = await openTracker(launch, ['O A>B B>C C>D']);
  await phone.swipe(phone.button(player('G')), 'right');
  await phone.button('Undo').tap();
  await phone.button(player('E')).tap();
  await expectLastPlay(phone, 'Cleo to Eve');
});

test('Undo walks back across the game’s end and a point’s, and takes their Callahan back whole', async ({
  launch,
}) => {
  const { phone } = await openTracker(launch, ['D concede', 'O A>B'], { gameTo: 2, halfAtScore: null });
  await phone.tap(goal('C'), 'D line', 'Start point', 'They turned it', player('H'), 'Their Callahan');
  await expect(phone.role('heading', 'Recap')).toBeVisible();

  await phone.tap('Undo');
  await expectHeader(phone, '1–1, Point 3, Offense');
  await expect(phone.button(player('H'))).toHaveAttribute('aria-pressed', 'true');
  await phone.tap('Undo', 'Undo', 'Undo');
  await expectLine(phone, 'HIJKLMN');
  await phone.tap('Undo');
  await expectHeader(phone, '0–1, Point 2, Offense');
  await expectLastPlay(phone, 'Ana to Ben');
});

test('Back from the recap of a game that just ended skips the tracker, however it was reached', async ({
  launch,
}) => {
  const { phone, game } = await openTracker(launch, ['O A>B'], { gameTo: 1 });
  await phone.tap(goal('C'));
  await expect(phone.page).toHaveURL(`/games/${game.id}`);
  await phone.page.goBack();
  await expect(phone.role('heading', 'Games')).toBeVisible();

  await phone.tap(/^vs Ironwood/, 'Undo');
  await expectLastPlay(phone, 'Ana to Ben');
  await phone.open(`/games/${game.id}`);
  await phone.tap('Plays', 'Go to the tracker', goal('D'));
  await expect(phone.role('heading', 'Recap')).toBeVisible();
  await phone.tap('Back');
  await expect(phone.role('heading', 'Teams')).toBeVisible();
});

test('the buttons are 64 pt, fit 375×667 under a status bar, and never move, even with long names', async ({
  launch,
}) => {
  const team = new TeamBuilder(
    { name: 'W'.repeat(40) },
    [...'ABCDEFG'].map((initial) => initial.padEnd(40, 'w')),
  );
  const { phone } = await openTracker(launch, ['D'], {}, team);
  await phone.page.setViewportSize({ width: 375, height: 647 });
  const boxes = (found) =>
    found.evaluateAll((all) => all.map((each) => each.getBoundingClientRect().toJSON()));
  const places = () => boxes(phone.button(/^(\d|Unknown|Goal|Block|Throwaway|Drop|Stall|The|Callahan|Undo)/));
  const isSmall = ({ width, height }) => width < 64 || height < 64;

  const first = await places();
  expect(first).toHaveLength(24);
  expect(first.filter((box) => isSmall(box) || box.right > 375 || box.bottom > 647)).toEqual([]);
  for (const name of ['Pull', /^Block, 1/, /^2 /, /^3 /, 'Drop', /^4 /]) {
    await phone.tap(name);
    expect(await places()).toEqual(first);
  }

  await phone.tap('They scored');
  const picker = await boxes(phone.role('checkbox').or(phone.button(/pull$|line$|^(Clear|Fill|Start|Undo)/)));
  expect(picker).toHaveLength(19);
  expect(picker.filter(isSmall)).toEqual([]);
});

test('a refused write is shown, and lands once storage has room', async ({ launch }) => {
  const { phone } = await openTracker(launch, ['O A>B']);
  await phone.blockBackend();
  await phone.page.evaluate(() => {
    for (let size = 1 << 23; size >= 1; size >>= 1) {
      try {
        localStorage.filler = (localStorage.filler ?? '') + 'x'.repeat(size);
      } catch {
        // Full for this size; try a smaller one.
      }
    }
  });
  await phone.tap(...[...'CDEFGABCDEFGABCDEFG'].map(player));
  await expect(phone.role('alert')).toContainText('Not saved yet');
  await phone.page.evaluate(() => localStorage.removeItem('filler'));
  await expect(phone.role('alert')).toBeHidden();
  await phone.page.reload();
  await expectLastPlay(phone, 'Finn to Gia');
});
