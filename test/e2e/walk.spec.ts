// Opens every screen and checks it with axe. With SCREENSHOTS=folder it also saves a picture of each,
// and each role walks them in every theme at every size.
import AxeBuilder from '@axe-core/playwright';
import once from 'lodash/once';
import { randomUUID } from 'node:crypto';
import { generateTeam } from '../../dev/demo/team';
import { expect, newUser, seed, test } from './support/fixtures';
import type { Phone } from './support/phone';

const SCREENSHOTS = process.env.SCREENSHOTS;
const SIZES = [
  [375, 667],
  [390, 844],
  [1280, 800],
];
const ROLES = ['owner', 'editor', 'viewer'];
const THEMES = ['Standard', 'Dark', 'Sunlight'];
const LOOKS = THEMES.flatMap((theme) => SIZES.map((size) => [theme, size]));
const looksFor = (at: number) => (SCREENSHOTS ? LOOKS : [[THEMES[at], SIZES[at]]]);

/** A team whose last game is in its final point. Walks share it, since every record slows the emulator. */
const teamInPlay = once(() => {
  const records = generateTeam({ seed: randomUUID(), year: 2026, gamesPerSeason: SCREENSHOTS ? 6 : 2 });
  records.actions.pop();
  return seed({ records });
});

/** Each stop is its name and the taps that lead there from the stop before. */
function stopsFor(role: string) {
  const only = (isFor: boolean, ...stops) => (isFor ? stops : []);
  const isEditor = role !== 'viewer';
  return [
    ['settings'],
    ['delete-account', 'Delete account'],
    ['games', 'Back', 'Games'],
    ['recap', /, Final, /],
    ['recap-team', 'Team'],
    ['recap-players', 'Players'],
    ['share', 'Share'],
    ['plays', 'Close', 'Plays'],
    ...only(isEditor, ['edit-play', /^\S+ \S+ to /], ['edit-point', 'Close', /^Point 1\b/], [null, 'Close']),
    ['live', 'Back', 'Back', /, Live, /],
    ...only(
      isEditor,
      ['game-menu', 'Game menu'],
      ['new-game', 'Close', 'Back', 'New game'],
      ['line-picker', ['Opponent', 'Sawmill'], 'Start game', 'O line'],
      ['pull', 'Start point'],
      [null, 'Undo'],
    ),
    ['teams', 'Back', 'Teams'],
    ['join', 'Join with code'],
    ['new-team', 'Back', 'New team'],
    ['roster', 'Back', /^Riverside Herons, /],
    ['profile', /^\d+.*Theo/],
    ['team-stats', 'Back', 'Team stats'],
    ...['Leaders', 'Players', 'Passes', 'Lines'].map((tab) => [`team-${tab.toLowerCase()}`, tab]),
    ['attendance', 'Back', 'Attendance'],
    ...only(
      isEditor,
      ['new-session', 'New session'],
      ['new-player', 'Back', 'Back', 'Add player'],
      ['invite', 'Back', 'Invite'],
    ),
    ...only(
      role === 'owner',
      ['import-roster', 'Back', 'Team menu', 'Import roster'],
      ['import-games', 'Back', 'Team menu', 'Import games'],
    ),
    ['members', 'Back', ...only(isEditor, 'Team menu'), 'Members'],
    ...only(
      role === 'owner',
      ['team-details', 'Team details'],
      ['member', 'Back', /, Editor$/],
      [null, 'Close'],
    ),
    ['sign-out', 'Back', 'Back', 'Settings', 'Sign out'],
    ['sign-in', 'Sign out'],
    ['create-account', /^Create/],
    ['reset-password', 'Back', /^Forgot/],
    ['sign-in-link', 'Back', /link/],
  ];
}

/** From an account with nothing in it, through each empty state. */
const NEW_OWNER_STOPS = [
  ['no-team-games', 'Games'],
  ['no-teams', 'Teams'],
  ['no-players', 'Create your first team', ['Team name', 'Riverside'], 'Create team', 'Riverside, Owner'],
  ['no-games', 'Back', 'Games'],
  ['no-line', 'New game', ['Opponent', 'Sawmill'], 'Start game'],
  ['no-plays', 'Plays'],
  ['one-player', 'Back', 'Add player', ['Name', 'Ana'], ['Jersey number', '1'], 'Save'],
  ['end-game', 'End game'],
  ['no-points', 'End game'],
  ['no-sessions', 'Back', 'Teams', 'Riverside, Owner', 'Attendance'],
  ['no-stats', 'Back', 'Team stats'],
  ['no-history', 'Back', /^1.*Ana/],
];

async function act(phone: Phone, step) {
  if (Array.isArray(step)) return phone.fill(...step);
  const within = (await phone.dialog.isVisible()) ? phone.dialog : phone.page;
  const named = (role) => within.getByRole(role, { name: step, exact: true });
  await named('button').or(named('tab')).first().click();
  if (within !== phone.page) await expect(phone.dialog).toBeHidden();
}

/** A sheet or the line picker leaves the tab order a moment after it is hidden. */
const STILL_IN_TAB_ORDER =
  '[role=dialog][aria-hidden=true], [aria-hidden=true] [aria-label="Start point"]:not([inert] *):visible';

async function walk(phone: Phone, walker: string, theme: string, stops) {
  test.setTimeout(300_000);
  const { width } = phone.page.viewportSize();
  await phone.tab('Settings');
  await phone.choose(theme);
  const faults = [];
  for (const [name, ...steps] of stops) {
    for (const step of steps) await act(phone, step);
    if (!name) continue;
    await phone.page.waitForTimeout(SCREENSHOTS ? 600 : 200);
    await expect(phone.page.locator(STILL_IN_TAB_ORDER)).toHaveCount(0);
    if (SCREENSHOTS)
      await phone.page.screenshot({ path: `${SCREENSHOTS}/${walker}-${theme}-${width}/${name}.png` });
    const { violations } = await new AxeBuilder({ page: phone.page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'] })
      .analyze();
    for (const { id, impact, nodes } of violations) {
      if (impact === 'serious' || impact === 'critical')
        faults.push(`${name}: ${id} at ${nodes[0].html.slice(0, 160)}`);
    }
    if (await phone.page.evaluate(() => document.documentElement.scrollWidth > innerWidth))
      faults.push(`${name}: too wide`);
    if (/NaN|undefined|\{\{/.test(await phone.page.innerText('body'))) faults.push(`${name}: a raw value`);
  }
  expect(faults).toEqual([]);
}

const title = (walker, theme, [width, height]) =>
  `every screen is accessible and fits, for the ${walker} in ${theme} at ${width}×${height}`;
const sized = ([width, height]) => ({ viewport: { width, height } });

for (const [at, role] of ROLES.entries()) {
  for (const [theme, size] of looksFor(at)) {
    test(title(role, theme, size), async ({ launch }) => {
      const users = await teamInPlay();
      await walk(await launch(users[role], sized(size)), role, theme, stopsFor(role));
    });
  }
}

for (const [theme, size] of looksFor(0)) {
  test(title('newcomer', theme, size), async ({ launch }) => {
    const phone = await launch(await newUser(), sized(size));
    await phone.setOffline(true);
    await walk(phone, 'newcomer', theme, NEW_OWNER_STOPS);
  });
}
