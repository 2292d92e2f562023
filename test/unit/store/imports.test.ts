import { readRoster } from '../../../src/csv/roster/read';
import { findOnRoster, settleNames } from '../../../src/csv/season/matches';
import { readSeason } from '../../../src/csv/season/read';
import { deleteGame, updateGame } from '../../../src/store/commands/games';
import { importRoster, importSeason, isImported } from '../../../src/store/commands/imports';
import { updatePlayer } from '../../../src/store/commands/players';
import { entryOf, gameKey, teamKey, unsentEntries } from '../../../src/store/ledger';
import type { Store } from '../../../src/store/store';
import { teamViewOf } from '../../../src/store/views';
import { receive } from '../../../src/sync/receive';
import { TeamBuilder } from '../../support/builders';
import type { FakeClock, MemoryStorage } from '../../support/fakeDevice';
import { openStore, storeWith } from '../../support/stores';
import { point, seasonFile, SEVEN } from '../csv/files';

const team = new TeamBuilder({}, ['Ada']);
const season = readSeason(
  seasonFile(
    point('O', '1-0', ['Offense Catch Ada Bo', 'Offense Goal Bo Ada']),
    point('D', '0-1', ['Defense Goal'], { start: '2024-05-19 11:00', opponent: 'Owls' }),
  ),
);

const playersOf = (store: Store) => teamViewOf(store.get(teamKey(team.id))).players;
const namesOf = (store: Store) => playersOf(store).map(({ name }) => name);
const opponentsOf = (store: Store) => store.games.map(({ game }) => game.opponent);

async function runImport(store: Store, { autoUpload = true, onProgress = jest.fn() } = {}) {
  const found = findOnRoster(team.id, season.names, playersOf(store));
  const matches = settleNames(
    season.names,
    (name) => found.get(name) ?? { kind: 'new', active: true },
    playersOf(store),
  );
  await Promise.all([
    importSeason(store, team.id, { games: season.games, matches }, { autoUpload, onProgress }),
    (store.env.clock as FakeClock).advance(0),
  ]);
}

/** Everything that the store has to upload, as another device receives it. */
function uploadsOf(store: Store) {
  return [...store.summaries.keys()]
    .flatMap((key) => unsentEntries(store.get(key)))
    .map(({ kind, record: { unsent, ...record } }) => entryOf(kind, record));
}

test('a season becomes final games that credit the roster’s own players, once', async () => {
  const store = await storeWith(team);
  const onProgress = jest.fn();
  await runImport(store, { onProgress });
  await runImport(store);
  expect(onProgress.mock.calls).toEqual([[0], [1]]);
  expect(namesOf(store)).toEqual(SEVEN);
  expect(store.games).toMatchObject([
    { status: 'final', scoreUs: 0, scoreThem: 1 },
    { status: 'final', scoreUs: 1, scoreThem: 0 },
  ]);
  const { players } = store.stats(gameKey(store.games[1].game.id));
  expect(players[team.idOf('A')]).toMatchObject({ goals: 1, completions: 1 });
});

test.each([true, false])(
  'with auto-upload %s, imported games sync or stay like new ones',
  async (autoUpload) => {
    const store = await storeWith(team);
    await runImport(store, { autoUpload });
    expect(store.games.map(({ game }) => store.summaries.get(gameKey(game.id)).localOnly)).toEqual([
      !autoUpload,
      !autoUpload,
    ]);
  },
);

test('a later import on a device that was apart makes no copy and undoes no edit', async () => {
  const first = await storeWith(team, 'owner', { deviceId: 'a' });
  await runImport(first);
  first.edit(gameKey(first.games[0].game.id), (draft) => updateGame(draft, { opponent: 'Barn Owls' }));
  first.edit(teamKey(team.id), (draft) => updatePlayer(draft, playersOf(first)[1].id, { name: 'Bo Lund' }));
  const second = await storeWith(team, 'editor', { deviceId: 'b' });
  await (second.env.clock as FakeClock).advance(60_000);
  await runImport(second);

  const [fromFirst, fromSecond] = [first, second].map(uploadsOf);
  await receive(first, team.id, fromSecond, () => true);
  await receive(second, team.id, fromFirst, () => true);
  for (const store of [first, second]) {
    expect(opponentsOf(store)).toEqual(['Barn Owls', 'Herons']);
    expect(namesOf(store)).toEqual(['Ada', 'Bo Lund', ...SEVEN.slice(2)]);
  }
});

test('a deleted game is imported again under a new id', async () => {
  const store = await storeWith(team);
  await runImport(store);
  const deletedId = store.games[0].game.id;
  deleteGame(store, deletedId);
  expect(season.games.map((game) => isImported(store, team.id, game))).toEqual([true, false]);
  await runImport(store);
  await runImport(store);
  expect(opponentsOf(store)).toEqual(['Owls', 'Herons']);
  expect(store.games[0].game.id).not.toBe(deletedId);
});

test('a game whose upload from another device has half arrived is completed, not copied', async () => {
  const [first, second] = await Promise.all(
    ['a', 'b'].map((deviceId) => storeWith(team, 'editor', { deviceId })),
  );
  await runImport(first);
  await receive(
    second,
    team.id,
    uploadsOf(first).filter(({ kind }) => kind === 'points'),
    () => true,
  );
  await runImport(second);
  expect(second.games.map(({ game, scoreUs }) => [game.id, scoreUs])).toEqual(
    first.games.map(({ game, scoreUs }) => [game.id, scoreUs]),
  );
});

test('no game is stored when its players cannot be', async () => {
  const store = await storeWith(team);
  await store.flush();
  (store.env.storage as MemoryStorage).beforeWrite = (key) => {
    if (key.includes(`ledger/${teamKey(team.id)}`)) throw new Error('Full');
  };
  await expect(runImport(store)).rejects.toThrow('refuses to store');
  const relaunched = await openStore(store.env);
  expect([namesOf(relaunched), opponentsOf(relaunched)]).toEqual([['Ada'], []]);
});

test('a roster adds its good rows once, namesakes too, with the same ids on any device', async () => {
  const rows = readRoster('Name,Number\nAda,1\nSam,2\nSam,3\nBo,1');
  const stores = await Promise.all(['a', 'b'].map((deviceId) => storeWith(team, 'editor', { deviceId })));
  const addTo = (store: Store) => store.edit(teamKey(team.id), (draft) => importRoster(draft, rows));
  expect([...stores, stores[0]].map(addTo)).toEqual([2, 2, 0]);
  await receive(stores[0], team.id, uploadsOf(stores[1]), () => true);
  expect(namesOf(stores[0])).toEqual(['Ada', 'Sam', 'Sam']);
});
