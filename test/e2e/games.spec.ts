import { addDays, format } from 'date-fns';
import { seedTeam } from '../../dev/demo/seed';
import { pointsTo, TeamBuilder } from '../support/builders';
import { expect, seed, test } from './support/fixtures';

test('a game is scheduled under the last tournament, and the list groups by day and filters by team', async ({
  launch,
}) => {
  const team = new TeamBuilder();
  team.game(pointsTo(15, 9), { tournament: 'Lakeshore Open' });
  const { owner } = await seed(team);
  const other = new TeamBuilder({ name: 'Juniors' });
  other.game(['D goal:A>B'], { opponent: 'Foxglove', startedAt: new Date(2026, 0, 3).getTime() });
  await seedTeam(other.records, [{ user: owner, role: 'owner' }]);

  const phone = await launch(owner);
  await expect(phone.button(/, Owner$/)).toHaveCount(2);
  await phone.tab('Games');
  await expect(phone.role('heading', 'Sat, Jun 13, 2026 · Lakeshore Open')).toBeVisible();
  await expect(phone.text('Your teams')).toHaveCount(0);
  await expect(phone.button('vs Foxglove, Live, 1–0, Needs review, Synced')).toBeVisible();
  await phone.choose('Riverside');
  await expect(phone.button(/^vs /)).toHaveAccessibleName('vs Ironwood, Final, 15–9, Synced');

  const day = addDays(new Date(), 7);
  await phone.tap('New game', 'Start game');
  await expect(phone.role('alert')).toHaveText('Enter a name.');
  await phone.fill('Opponent', 'Sawmill');
  await phone.choose('Juniors');
  await expect(phone.role('textbox', /^Tournament/)).toHaveValue('');
  await phone.choose('Riverside');
  await phone.tap('Next week');
  await phone.choose(format(day, 'EEEE, MMMM d, yyyy'));
  await phone.tap('Schedule game');
  await expect(phone.role('heading', `${format(day, 'EEE, MMM d, yyyy')} · Lakeshore Open`)).toBeVisible();
  await expect(phone.button('vs Sawmill, Scheduled, Synced')).toBeVisible();
});
