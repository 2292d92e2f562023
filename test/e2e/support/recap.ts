import { expect } from '@playwright/test';
import { PLAYER_COLUMNS, type PlayerStat, type Stat } from '../../../src/engine/measures';
import { stats } from '../../../src/i18n/en/stats';
import { TAGS, type Tag } from '../../../src/types/records';
import type { Phone } from './phone';

/** "+3", "−2", "0.25" and "94%" as numbers, and "—" as null. */
function numberIn(text: string) {
  return text.startsWith('—') ? null : parseFloat(text.replace('−', '-'));
}

/** A figure that the screen shows under a stat's name. */
export async function readStat(phone: Phone, stat: Stat) {
  const prefix = `${stats.stat[stat].name}: `;
  const label = await phone
    .button(new RegExp(`^${prefix}`))
    .first()
    .getAttribute('aria-label');
  return numberIn(label.slice(prefix.length));
}

/** The open player table by name, in the order of its rows. */
export async function readPlayerTable(phone: Phone) {
  const table = phone.role('table', 'Player stats');
  await expect(table.or(phone.role('heading', 'No player stats'))).toBeVisible();
  await expect(phone.page.locator('[role=table][aria-busy=true]')).toHaveCount(0);
  const rows = await table.locator('[role=row][aria-label]').evaluateAll((elements) =>
    elements.map((row) => ({
      name: row.ariaLabel,
      cells: [...row.children].map((cell) => cell.textContent),
    })),
  );
  const figures = (cells: string[]) =>
    Object.fromEntries(PLAYER_COLUMNS.map((stat, at) => [stat, numberIn(cells[at])]));
  return Object.fromEntries(
    rows.map(({ name, cells }) => [name, figures(cells) as Record<PlayerStat, number | null>]),
  );
}

/** Reads the open recap of a game that has points, and leaves it on its summary. The status is "live" or "final". */
export async function readRecap(phone: Phone) {
  const shown = (id: string) => phone.page.getByTestId(id).filter({ visible: true }).textContent();
  await phone.tab('Players');
  const players = await readPlayerTable(phone);
  await phone.tab('Summary');
  const [scoreUs, scoreThem] = (await shown('recap-score')).split('–').map(Number);
  const tags = {} as Record<Tag, number>;
  for (const tag of TAGS) tags[tag] = await readStat(phone, tag);
  return {
    scoreUs,
    scoreThem,
    status: (await shown('recap-status')).toLowerCase(),
    holds: await readStat(phone, 'holds'),
    breaks: await readStat(phone, 'breaks'),
    players,
    tags,
  };
}
