import { generateTeam } from '../../../dev/demo/team';
import { createGame, deleteGame, updateGame } from '../../../src/store/commands/games';
import { logPlay } from '../../../src/store/commands/tracking';
import { gameKey } from '../../../src/store/ledger';
import { pointsTo, TeamBuilder } from '../../support/builders';
import { FakeClock, MemoryStorage, settle } from '../../support/fakeDevice';
import { openStore, storeWith } from '../../support/stores';
import { recordsOn } from '../../support/syncedDevice';

async function twoGames(role?) {
  const team = new TeamBuilder();
  const [done, live] = [team.game(pointsTo(15, 9)), team.game(['D'])];
  const store = await storeWith(team, role);
  await store.flush();
  const { storage, clock } = store.env;
  const key = gameKey(live.id);
  const concede = () => store.edit(key, (draft) => logPlay(draft, 'opp_goal'));
  const relaunch = (values = storage.values) =>
    openStore({ storage: new MemoryStorage(values), clock: new FakeClock() });
  return { team, store, storage, clock, done, live, key, concede, relaunch };
}

test('a season comes back from storage as it went in, in under a tenth of the 5 MB', async () => {
  const store = await storeWith({ records: generateTeam({ seed: 1, year: 2026 }) });
  await store.flush();
  expect(await recordsOn(await openStore(store.env))).toEqual(await recordsOn(store));
  expect([...store.env.storage.values].flat().join('').length).toBeLessThan(500_000);
});

test('start-up and stats read no game', async () => {
  const { relaunch, done, store } = await twoGames();
  const key = gameKey(done.id);
  const reopened = await relaunch();
  await reopened.loadStats([key]);
  expect(reopened.games).toMatchObject([{ status: 'live' }, { status: 'final', scoreUs: 15, scoreThem: 9 }]);
  expect(reopened.stats(key)).toEqual(store.stats(key));
  expect(reopened.get(key)).toBeUndefined();
});

test('after a kill between any two writes, the list, the stats and the queue agree with the game', async () => {
  const { store, storage, key, concede, relaunch } = await twoGames();
  const moments = [];
  storage.beforeWrite = () => moments.push(new Map(storage.values));
  concede();
  await store.flush();
  const seen = [];
  for (const values of [...moments, storage.values]) {
    const reopened = await relaunch(values);
    await reopened.loadStats([key]);
    const { game, unsent } = reopened.summaries.get(key);
    seen.push([game.scoreThem, reopened.stats(key).team.dDecided, unsent].join());
  }
  expect(seen).toEqual(['0,0,0', '0,0,0', '1,1,1', '1,1,1', '1,1,1']);
});

test('a failed write is shown, kept in memory and retried', async () => {
  const { store, storage, clock, key, concede, relaunch } = await twoGames();
  storage.beforeWrite = (_, value) => {
    if (value !== null) throw new Error('full');
  };
  concede();
  await clock.advance(60_000);
  expect(store.isSaveFailing).toBe(true);
  expect(store.get(key)).toBeDefined();

  storage.beforeWrite = () => undefined;
  await clock.advance(2000);
  expect(store.isSaveFailing).toBe(false);
  expect((await relaunch()).games[0].scoreThem).toBe(1);
});

test('on a full device, deleting an old game makes room for the live one', async () => {
  const { store, storage, clock, done, concede, relaunch } = await twoGames();
  const oldGame = `brickmark/user/owner/ledger/${gameKey(done.id)}`;
  storage.beforeWrite = (name, value) => {
    if (value !== null && name !== oldGame && storage.values.get(oldGame).length > 1000)
      throw new Error('full');
  };
  concede();
  deleteGame(store, done.id);
  await clock.advance(10_000);
  expect((await relaunch()).games).toMatchObject([{ scoreThem: 1 }]);
});

test.each(['{"version":1,"data":{"teamId"', '{"version":2,"data":{}}'])(
  '%s is set aside, not overwritten',
  async (text) => {
    const { storage, key, relaunch, team } = await twoGames();
    storage.values.set(`brickmark/user/owner/ledger/${key}`, text);
    const store = await relaunch();
    store.cursors.advance(team.id, { games: { completeTo: 5, newest: 5, seenAt: 5 } });
    await store.load(key);
    await settle();
    expect([...storage.values].filter(([, value]) => value === text).map(([name]) => name)).toEqual([
      expect.stringContaining('/unreadable/'),
    ]);
    expect([store.unreadable, store.games.length, store.cursors.of(team.id)]).toEqual([1, 1, {}]);
  },
);

test('a game leaves memory once nobody holds it', async () => {
  const { store, clock, key, done } = await twoGames();
  const release = store.hold(key);
  await clock.advance(10_000);
  expect([!!store.get(key), !!store.get(gameKey(done.id))]).toEqual([true, false]);
  release();
  await clock.advance(10_000);
  expect(store.get(key)).toBeUndefined();
});

test('another account on the device sees none of it', async () => {
  const { storage } = await twoGames();
  expect(await openStore({ storage, userId: 'own' })).toMatchObject({ games: [], teams: [] });
});

test('an invalid change, or a viewer’s, is refused whole', async () => {
  const { store, key, team, live } = await twoGames();
  expect(() =>
    store.edit(key, (draft) => [logPlay(draft, 'opp_goal'), updateGame(draft, { opponent: ' ' })]),
  ).toThrow('nameRequired');
  expect(() => createGame(store, team.id, { ...live, gameTo: 26 }, true)).toThrow('gameToRange');
  expect(store.games.map(({ scoreThem }) => scoreThem)).toEqual([0, 9]);
  expect((await twoGames('viewer')).concede).toThrow('Only an owner or an editor');
});
