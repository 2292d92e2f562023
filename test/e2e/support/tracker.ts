import type { Game } from '../../../src/types/records';
import { NAMES, TeamBuilder } from '../../support/builders';
import { expect, seed } from './fixtures';
import type { Phone } from './phone';

/** A built player's button, by their initial: "3 Cleo". */
export function player(initial: string) {
  const at = NAMES.findIndex((name) => name.startsWith(initial));
  return `${at + 1} ${NAMES[at]}`;
}

export const goal = (initial: string) => `Goal, ${player(initial)}`;
export const block = (initial: string) => `Block, ${player(initial)}`;

/** Signs an owner in and opens the tracker on a game with these points. */
export async function openTracker(launch, points = [], fields: Partial<Game> = {}, team = new TeamBuilder()) {
  const game = team.game(points, fields);
  const users = await seed(team);
  const phone: Phone = await launch(users.owner);
  await phone.tab('Games');
  await phone.tap(/^vs Ironwood/);
  await expect(phone.button('Game menu')).toBeVisible();
  return { phone, team, game, ...users };
}

/** The header reads like "1–0, Point 2, Defense". */
export async function expectHeader(phone: Phone, header: string) {
  await expect(phone.role('heading', /^\d+–\d+, Point/)).toHaveAccessibleName(header);
}

export async function expectLastPlay(phone: Phone, words: string) {
  await expect(phone.button(/^Last play/)).toHaveAccessibleName(`Last play: ${words}`);
}

export async function toggleLine(phone: Phone, initials: string) {
  for (const initial of initials) await phone.role('checkbox', player(initial)).click();
}

/** The labels of the players picked for the line. */
export function pickedLine(phone: Phone) {
  const picked = phone.role('group', 'Players').getByRole('checkbox', { checked: true });
  return picked.evaluateAll((tiles) => tiles.map((tile) => tile.ariaLabel));
}

export async function expectLine(phone: Phone, initials: string) {
  await expect.poll(async () => (await pickedLine(phone)).sort()).toEqual([...initials].map(player).sort());
}
