// The fixtures are frozen. If this fails, write a migration; never make them again.
import { gameStats } from '../../../src/engine/stats';
import { DeviceStore } from '../../../src/store/device';
import { gameKey } from '../../../src/store/ledger';
import { liveGameOf } from '../../../src/store/live';
import { teamViewOf } from '../../../src/store/views';
import { KINDS, recordSchemas } from '../../../src/types/records';
import cloud from '../../fixtures/format-1/cloud.json';
import stored from '../../fixtures/format-1/device.json';
import { FakeClock, MemoryStorage } from '../../support/fakeDevice';
import { entriesOf, openStore, storeWith } from '../../support/stores';
import { recordsOn } from '../../support/syncedDevice';

const frozenStorage = () => new MemoryStorage(new Map(Object.entries(stored)));
const [played, live] = cloud.games;
const PLAYED_TOTALS = {
  goals: 2,
  assists: 1,
  blocks: 2,
  completions: 4,
  throwaways: 1,
  drops: 1,
  stalls: 1,
  holds: 1,
  breaks: 1,
  huck: 1,
  hangMs: 6400,
};

test('a device of format 1 opens with its settings and its user', async () => {
  const { state } = await DeviceStore.open(frozenStorage(), new FakeClock(), () => 'new');
  expect(state).toMatchObject({
    deviceId: 'phone',
    lastUser: { id: 'owner' },
    settings: { theme: 'sunlight', autoUpload: false, haptics: false, defaultGameTo: 13 },
  });
});

test('a store of format 1 opens whole, with its unsent work and its point in play', async () => {
  const store = await openStore({ storage: frozenStorage() });
  await store.loadStats([gameKey(played.id)]);
  const cachedStats = store.stats(gameKey(played.id));
  const synced = Object.fromEntries(
    entriesOf(cloud).map(({ kind, record }) => [`${kind}/${record.id}`, record]),
  );

  expect(await recordsOn(store)).toMatchObject({
    ...synced,
    [`games/${live.id}`]: { tournament: 'Sectionals', unsent: { fields: ['tournament'] } },
  });
  expect(store.games.map(({ game }) => store.summaries.get(gameKey(game.id)))).toMatchObject([
    { unsent: 1, localOnly: true, game: { status: 'scheduled' } },
    { unsent: 2, localOnly: false, game: { status: 'live' } },
    { unsent: 0, game: { status: 'final', scoreUs: 2, scoreThem: 2 } },
  ]);
  expect(liveGameOf(store.get(gameKey(live.id)))).toMatchObject({
    holderId: cloud.players[0].id,
    isCapPending: true,
  });
  expect(cachedStats).toEqual(gameStats(liveGameOf(store.get(gameKey(played.id))).replay));
  expect(cachedStats.team).toMatchObject(PLAYED_TOTALS);
  expect(teamViewOf(store.teams[0])).toMatchObject({ role: 'owner', inviteCode: 'HUCK42' });
  expect(store.cursors.of(played.teamId).actions.completeTo).toBe(1781344000000000);
  expect(store.unreadable).toBe(0);
});

test('cloud records of format 1 parse unchanged and give the same totals', async () => {
  for (const kind of KINDS)
    expect(cloud[kind].map((record) => recordSchemas[kind].parse(record))).toMatchObject(cloud[kind]);
  expect((await storeWith({ records: cloud })).stats(gameKey(played.id)).team).toMatchObject(PLAYED_TOTALS);
});
