import { randomUUID } from 'node:crypto';
import type { TeamRecords } from '../../dev/demo/team';
import { entryOf } from '../../src/store/ledger';
import { Store, type StoreEnv } from '../../src/store/store';
import { noteTeam } from '../../src/sync/access';
import { receive } from '../../src/sync/receive';
import type { Role } from '../../src/types/account';
import { KINDS } from '../../src/types/records';
import { FakeClock, MemoryStorage } from './fakeDevice';

/** The real store over memory. Pass another store's `env` to relaunch on its storage. */
export function openStore(env: Partial<StoreEnv> = {}) {
  return Store.open({
    userId: 'owner',
    deviceId: 'phone',
    storage: new MemoryStorage(),
    clock: new FakeClock(),
    newId: () => randomUUID(),
    ...env,
  });
}

export function entriesOf(records: TeamRecords) {
  return KINDS.flatMap((kind) => records[kind].map((record) => entryOf(kind, record)));
}

/** A store that has synced one team. */
export async function storeWith(
  { records }: { records: TeamRecords },
  role: Role = 'owner',
  env: Partial<StoreEnv> = {},
) {
  const store = await openStore(env);
  const teamId = records.teams[0].id;
  noteTeam(store, teamId, { role, downloaded: true });
  await receive(store, teamId, entriesOf(records), () => true);
  return store;
}
