import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';
import { pointsTo, TeamBuilder } from '../support/builders';
import { paperGame } from '../support/paperGame';
import { expect, seed, test } from './support/fixtures';
import type { Phone } from './support/phone';

async function download(phone: Phone, button: string) {
  const [file] = await Promise.all([phone.page.waitForEvent('download'), phone.tapInDialog(button)]);
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}

async function downloadCsv(phone: Phone, button: string) {
  const { name, bytes } = await download(phone, button);
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  const options = { header: true, dynamicTyping: true, skipEmptyLines: true };
  return { name, rows: Papa.parse<Record<string, unknown>>(bytes.toString(), options).data };
}

test('a game and a season export as CSV, and a recap as a picture', async ({ launch }) => {
  const team = new TeamBuilder();
  paperGame(team, { opponent: 'A/B' });
  team.game(pointsTo(2, 0), { gameTo: 2 });
  team.records.players[2].name = '=1+1';
  team.records.players[8].name = 'Inès';
  const phone = await launch((await seed(team)).viewer);

  await phone.tab('Games');
  await phone.tap(/^vs A\/B/, 'Share');
  const players = await downloadCsv(phone, 'Player stats CSV');
  expect(players.name).toBe('2026-06-13-Riverside-vs-A-B-player-stats.csv');
  expect(players.rows[2]).toMatchObject({ Player: "'=1+1", Goals: 2 });
  expect(players.rows[8]).toMatchObject({ Player: 'Inès', 'Plus-minus': -2, 'Completion %': 33.3 });
  const plays = await downloadCsv(phone, 'Play-by-play CSV');
  expect(plays.rows).toHaveLength(22);
  expect(plays.rows[1]).toMatchObject({ Opponent: 'A/B', Play: 'Goal', Player: 'Ben', Receiver: "'=1+1" });

  const { name, bytes } = await download(phone, 'Share picture');
  expect(name).toBe('2026-06-13-Riverside-vs-A-B-recap.png');
  expect(bytes.toString('ascii', 1, 4)).toBe('PNG');
  // A blank picture of this size would compress to a few kilobytes.
  expect(bytes.length).toBeGreaterThan(15_000);

  await phone.blockBackend();
  await phone.open(`/teams/${team.id}/stats`);
  await phone.tap('Export');
  expect((await downloadCsv(phone, 'Player stats CSV')).rows[2]).toMatchObject({ Goals: 4 });
  const season = await downloadCsv(phone, 'Play-by-play CSV');
  expect(season.name).toBe('Riverside-2026-play-by-play.csv');
  expect(season.rows.map(({ Opponent }) => Opponent)).toEqual([
    ...Array(22).fill('A/B'),
    ...Array(5).fill('Ironwood'),
  ]);
});
