import { test as base, expect, type BrowserContextOptions } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { connectAdmin, seedTeam, seedUser } from '../../../dev/demo/seed';
import type { TeamRecords } from '../../../dev/demo/team';
import { ROLES, type User } from '../../../src/types/account';
import { APP_PORT, HOST } from '../../emulators/address';
import { startHeartbeat } from '../../emulators/heartbeat';
import { Phone } from './phone';

connectAdmin(HOST, APP_PORT);

export function newUser(displayName = 'Pat Newcomer') {
  return seedUser({ email: `${randomUUID().slice(0, 8)}@brickmark.test`, displayName });
}

/** Puts a team in the cloud with a new owner, editor and viewer. The viewer is linked to the first player. */
export async function seed({ records }: { records: TeamRecords }) {
  const names = ['Olive Owner', 'Eddie Editor', records.players[0]?.name ?? 'Vic Viewer'];
  const users = await Promise.all(names.map((name) => newUser(name)));
  const { inviteCode } = await seedTeam(
    records,
    users.map((user, at) => ({ user, role: ROLES[at] })),
  );
  const [owner, editor, viewer] = users;
  return { owner, editor, viewer, inviteCode };
}

/** A new phone. Given a user it is signed in, and past its first sync. */
type Launch = (user?: User, options?: BrowserContextOptions) => Promise<Phone>;

export const test = base.extend<{ launch: Launch }>({
  launch: async ({ browser }, use) => {
    const contexts = [];
    const crashes = [];
    const stopHeartbeat = startHeartbeat();
    await use(async (user, options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      context.on('weberror', (error) => crashes.push(error.error().stack));
      const phone = new Phone(await context.newPage());
      await phone.open('/');
      if (user) {
        await phone.signIn(user.email);
        await expect(phone.role('heading', /^(Your teams|No teams yet)$/)).toBeVisible({
          timeout: test.info().timeout,
        });
      }
      return phone;
    });
    for (const context of contexts) await context.close();
    await stopHeartbeat();
    expect(crashes).toEqual([]);
  },
});

export { expect };
