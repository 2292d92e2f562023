import { TeamBuilder } from '../support/builders';
import { expect, seed, test } from './support/fixtures';

test('check 12: present at three of four sessions shows 75%', async ({ launch }) => {
  const { owner } = await seed(new TeamBuilder({}, ['Ana', 'Ben']));
  const phone = await launch(owner);
  await phone.tap('Riverside, Owner', 'Attendance');
  for (const choices of [[], ['Ben, Late'], [], ['Game', 'Ana, Absent']]) {
    await phone.tap('New session');
    for (const choice of choices) await phone.choose(choice);
    await phone.tap('Save');
  }
  await expect(phone.button('1 Ana, 75%')).toContainText('3 of 4');
  await expect(phone.button('2 Ben, 100%')).toContainText('4 of 4 · 1 late');

  await phone.choose('Game');
  await expect(phone.button('1 Ana, 0%')).toBeVisible();
  await phone.choose('Sessions');
  await phone.tap(/^Game, /, 'Delete session', 'Delete');
  await phone.choose('All');
  await phone.choose('Players');
  await expect(phone.button('1 Ana, 100%')).toContainText('3 of 3');
});

test('a session edited in Auckland is the same day in Los Angeles, and marks no newcomer', async ({
  launch,
}) => {
  const team = new TeamBuilder({}, ['Ana', 'Ben']);
  const session = { ...team.stamp(), date: '2026-06-09', type: 'practice', note: '', createdAt: 1 } as const;
  const playerId = team.idOf('A');
  team.records.sessions.push(session);
  team.records.marks.push({
    ...team.stamp(`${session.id}_${playerId}`),
    sessionId: session.id,
    playerId,
    status: 'absent',
  });
  const { editor, viewer } = await seed(team);
  const [auckland, losAngeles] = await Promise.all([
    launch(editor, { timezoneId: 'Pacific/Auckland' }),
    launch(viewer, { timezoneId: 'America/Los_Angeles' }),
  ]);

  await auckland.tap('Riverside, Editor', 'Attendance');
  await auckland.choose('Sessions');
  await auckland.tap('Practice, Tue, Jun 9, 2026');
  for (const choice of ['Wednesday, June 10, 2026', 'Ana, Late', 'Ben, Absent', 'Ben, Absent']) {
    await auckland.choose(choice);
  }
  await expect(auckland.text('0 present · 1 late · 0 absent')).toBeVisible();
  await auckland.fill('Note (optional)', 'Zone drills');
  await auckland.tap('Save');

  await losAngeles.tap('Riverside, Viewer', 'Attendance');
  await expect(losAngeles.button('1 Ana, 100%')).toBeVisible();
  await expect(losAngeles.button('2 Ben, —')).toContainText('Not marked');
  await losAngeles.choose('Sessions');
  await expect(losAngeles.text('Wed, Jun 10, 2026')).toBeVisible();
  await expect(losAngeles.text('Practice · 1 of 1 · 1 late · Zone drills')).toBeVisible();
  await expect(losAngeles.button(/^(New session|Practice, )/)).toHaveCount(0);
});
