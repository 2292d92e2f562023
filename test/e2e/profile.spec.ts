import { pointsTo, TeamBuilder } from '../support/builders';
import { paperGame } from '../support/paperGame';
import { expect, seed, test } from './support/fixtures';

function teamWithHistory() {
  const team = new TeamBuilder();
  const playerId = team.idOf('Ben');
  team.game(pointsTo(3, 0), { gameTo: 3, opponent: 'Sawmill', startedAt: new Date(2025, 5, 1).getTime() });
  paperGame(team);
  const marks = { '2024-05-01': 'absent', '2026-05-01': 'late', '2026-05-08': 'absent' } as const;
  for (const [date, status] of Object.entries(marks)) {
    const stamp = team.stamp();
    team.records.sessions.push({ ...stamp, date, type: 'practice', note: '', createdAt: stamp.updatedAt });
    team.records.marks.push({
      ...team.stamp(`${stamp.id}_${playerId}`),
      sessionId: stamp.id,
      playerId,
      status,
    });
  }
  team.records.players.find(({ name }) => name === 'Cleo').active = false;
  return team;
}

test('a profile shows a season’s totals, attendance, partners and games', async ({ launch }) => {
  const team = teamWithHistory();
  const phone = await launch((await seed(team)).editor);
  const expectShown = async (...labels: string[]) => {
    for (const label of labels) await expect(phone.button(label)).toBeVisible();
  };

  await phone.open(`/teams/${team.id}/players/${team.idOf('Ben')}`);
  await expect(phone.text('#2 · Hybrid · O line')).toBeVisible();
  await expectShown('Assists: 1', 'Turns: 1', 'Plus-minus: 0', 'Points played: 3', 'Huck: 1');
  await expectShown('Completion %: 100%, 1 of 1', 'Attendance: 50%, 1 of 2', 'Cleo: 1 · 1 goal', 'Ana: 1');

  // That season had a practice and no game.
  await phone.tap('2026');
  await phone.choose('2024');
  await expectShown('Assists: 0', 'Attendance: 0%, 0 of 1');

  await phone.tap('2024');
  await phone.choose('All seasons');
  await expectShown('Assists: 4', 'Attendance: 33%, 1 of 3');
  await expect(phone.role('img', 'Plus-minus by game: Sawmill: +3; Ironwood: 0')).toBeVisible();
  await phone.tap(/^vs Sawmill: \+3 · Won 3–0/);
  await expect(phone.role('group', 'Riverside 3, Sawmill 0')).toBeVisible();
  await phone.tap('Back', 'Edit player');
  await expect(phone.page).toHaveURL(`/teams/${team.id}/players/${team.idOf('Ben')}/edit`);
});

test('swipes and arrows move along the active roster, and a viewer cannot edit', async ({ launch }) => {
  const team = teamWithHistory();
  const phone = await launch((await seed(team)).viewer);
  await phone.open(`/teams/${team.id}/players/${team.idOf('Ana')}`);
  await expect(phone.button('Previous player')).toBeDisabled();
  await expect(phone.button('Plus-minus: −1')).toBeVisible();
  await expect(phone.button('Edit player')).toHaveCount(0);

  // The swipe starts on a figure, which must not take it for a tap.
  const figures = phone.button(/^Goals: /).locator('..');
  const atRest = (await figures.boundingBox()).x;
  for (const [direction, name] of [
    ['left', 'Ben'],
    ['left', 'Dan'],
    ['right', 'Ben'],
  ] as const) {
    await phone.swipe(figures, direction);
    await expect(phone.role('heading', name)).toBeVisible();
    await expect.poll(async () => (await figures.boundingBox()).x).toBe(atRest);
  }
  await expect(phone.button('Assists: 1')).toBeVisible();

  await phone.button(/^Attendance: /).hover();
  const { x, y, width } = await phone.button(/^Attendance: /).boundingBox();
  await phone.page.mouse.move(x + width - 2, y + 4);
  await phone.page.mouse.down();
  await phone.page.mouse.move(x + 2, y + 4, { steps: 10 });
  await phone.page.mouse.up();
  await expect(phone.role('heading', 'Dan')).toBeVisible();

  await phone.tap('Next player', 'Next player', 'Previous player');
  await expect(phone.role('heading', 'Eve')).toBeVisible();
  await expect(phone.dialog).toHaveCount(0);
  await phone.tap('Back');
  await expect(phone.role('heading', 'Teams')).toBeVisible();
});
