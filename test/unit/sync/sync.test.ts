import { generateTeam } from '../../../dev/demo/team';
import { ServiceError } from '../../../src/services/errors';
import { createGame, deleteGame, endGame, updateGame, uploadGame } from '../../../src/store/commands/games';
import { deletePlay, deletePoint, editPlay, keepDeletedPoint } from '../../../src/store/commands/repairs';
import { createTeam } from '../../../src/store/commands/teams';
import { logPlay } from '../../../src/store/commands/tracking';
import { gameKey, teamKey } from '../../../src/store/ledger';
import { teamViewOf } from '../../../src/store/views';
import { discardBlockedWork } from '../../../src/sync/access';
import { TeamBuilder } from '../../support/builders';
import { FakeConnection, FakeServer } from '../../support/fakeCloud';
import { FakeClock } from '../../support/fakeDevice';
import { recordsOn, SyncedDevice } from '../../support/syncedDevice';

let clock, team, game, key, server;

beforeEach(() => {
  clock = new FakeClock();
  team = new TeamBuilder();
  game = team.game(['O A>B']);
  key = gameKey(game.id);
  server = new FakeServer(clock).seed(team, { owner: 'owner', helper: 'editor' });
});

async function device(userId = 'owner', skewMs = 0) {
  const launched = await new SyncedDevice(`${userId}-phone`, clock, (id) => new FakeConnection(server, id), {
    userId,
    skewMs,
  }).launch();
  await clock.advance(1000);
  return launched;
}

const run = ({ store }, command, ...args) =>
  store.using(key, () => store.edit(key, (draft) => command(draft, ...args)));

test('offline, the queue retries after 5, 30 and 120 s, fails, and recovers on reconnect', async () => {
  const phone = await device();
  await phone.setOnline(false);
  await run(phone, logPlay, 'throwaway');
  const seen = [];
  // Each attempt takes its 10 s deadline before the wait begins.
  for (const seconds of [1, 13, 2, 38, 2, 128, 2, 10, 600]) {
    await clock.advance(seconds * 1000);
    seen.push(`${phone.connection.attempts} ${phone.sync.stateOf(key)}`);
  }
  expect(seen).toEqual([
    '1 local',
    '1 local',
    '2 local',
    '2 local',
    '3 local',
    '3 local',
    '4 local',
    '4 failed',
    '4 failed',
  ]);
  await phone.setOnline(true);
  await clock.advance(1000);
  expect(phone.sync.stateOf(key)).toBe('synced');
  expect(server.records('actions')).toHaveLength(2);
});

test('a game is synced only once the server has answered', async () => {
  const phone = await device();
  phone.connection.latency = () => 3000;
  await run(phone, logPlay, 'throwaway');
  await clock.advance(2000);
  expect(phone.sync.stateOf(key)).toBe('uploading');
  await clock.advance(2000);
  expect(phone.sync.stateOf(key)).toBe('synced');
});

test('with auto-upload off a game stays local until Upload, and syncs from then on', async () => {
  const phone = await device();
  key = gameKey(createGame(phone.store, team.id, game, false).id);
  await clock.advance(600_000);
  expect([phone.sync.stateOf(key), server.records('games').length]).toEqual(['local', 1]);
  await run(phone, uploadGame);
  await run(phone, updateGame, { opponent: 'Sawmill' });
  await clock.advance(1000);
  expect([phone.sync.stateOf(key), server.records('games')[1].opponent]).toEqual(['synced', 'Sawmill']);
});

test.each([-86_400_000, 86_400_000])(
  'renaming the opponent offline does not un-end the game (skew %i)',
  async (skew) => {
    const [phone, other] = [await device(), await device('helper', skew)];
    await other.setOnline(false);
    await run(other, updateGame, { opponent: 'Sawmill' });
    await run(phone, endGame);
    await clock.advance(1000);
    await other.setOnline(true);
    await clock.advance(1000);
    for (const { store } of [phone, other])
      expect(store.games).toMatchObject([{ status: 'final', game: { opponent: 'Sawmill' } }]);
  },
);

test('a fix beats the version that it saw, and a delete beats a later edit', async () => {
  const [phone, slow] = [await device('owner', 86_400_000), await device('helper', -86_400_000)];
  const { id } = team.records.actions[0];
  await run(phone, editPlay, id, team.play('A>C'));
  await clock.advance(1000);
  await run(slow, editPlay, id, team.play('A>D'));
  await clock.advance(1000);
  expect(server.records('actions')).toMatchObject([team.play('A>D')]);
  await run(slow, deletePlay, id);
  await run(phone, editPlay, id, team.play('A>E'));
  await clock.advance(1000);
  expect((await recordsOn(phone.store))[`actions/${id}`].deleted).toBe(true);
});

test('a rejected record is kept and shown, holds nothing else up, and goes again on Retry', async () => {
  const phone = await device();
  server.refuses = ({ type }) => type === 'stall';
  await run(phone, logPlay, 'stall');
  await run(phone, logPlay, 'opp_goal');
  await clock.advance(600_000);
  expect(server.records('actions').map(({ type }) => type)).toEqual(['pass', 'opp_goal']);
  expect([phone.sync.failureOf(key), phone.unsent]).toEqual(['rejected', 1]);
  server.refuses = () => false;
  await phone.sync.retry();
  await clock.advance(1000);
  expect(phone.sync.stateOf(key)).toBe('synced');
});

test('discarding what was rejected brings the cloud’s version back', async () => {
  const phone = await device();
  const before = await recordsOn(phone.store);
  server.refuses = () => true;
  await run(phone, editPlay, team.records.actions[0].id, team.play('A>C'));
  await run(phone, logPlay, 'stall');
  await clock.advance(10_000);
  await Promise.all([phone.sync.discardRejected(), clock.advance(10_000)]);
  expect(await recordsOn(phone.store)).toEqual(before);

  await phone.store.using(key, () => deleteGame(phone.store, game.id));
  await clock.advance(10_000);
  await Promise.all([phone.sync.discardRejected(), clock.advance(10_000)]);
  expect(await recordsOn(phone.store)).toEqual(before);
  expect(phone.sync.stateOf(key)).toBe('synced');
});

test('a game that was rejected whole is kept on the device when rejections are discarded', async () => {
  const phone = await device();
  server.refuses = () => true;
  const { id } = createGame(phone.store, team.id, game, true);
  await clock.advance(10_000);
  expect(phone.sync.stateOf(gameKey(id))).toBe('failed');
  await phone.sync.discardRejected();
  expect([phone.sync.stateOf(gameKey(id)), phone.store.games.length]).toEqual(['local', 2]);
});

test('a team that was rejected whole is kept as blocked work when rejections are discarded', async () => {
  const phone = await device();
  phone.connection.server.call = () =>
    Promise.reject(new ServiceError('functions/invalid-argument', 'Refused', 'badInput'));
  const { id } = createTeam(phone.store, team.records.teams[0]);
  await clock.advance(10_000);
  expect(phone.sync.failureOf(teamKey(id))).toBe('rejected');
  await phone.sync.discardRejected();
  expect([phone.sync.failureOf(teamKey(id)), phone.unsent]).toEqual(['notEditor', 1]);
});

test('a team that the server cannot make holds no other upload up', async () => {
  const phone = await device();
  phone.connection.server.call = () => new Promise(() => undefined);
  const { id } = createTeam(phone.store, team.records.teams[0]);
  await clock.advance(600_000);
  await run(phone, logPlay, 'stall');
  await clock.advance(1000);
  expect([phone.sync.stateOf(teamKey(id)), phone.sync.stateOf(key)]).toEqual(['failed', 'synced']);
});

describe('a goal logged offline, while another device deletes', () => {
  async function apart(command, ...args) {
    const [phone, other] = [await device(), await device('helper')];
    await other.setOnline(false);
    await run(other, logPlay, 'goal', team.idOf('C'));
    await run(phone, command, ...args);
    await clock.advance(1000);
    other.connection.losesAnswer = () => true;
    await other.setOnline(true);
    await clock.advance(1000);
    return { phone, other };
  }

  test('its point: it counts, and waits for review', async () => {
    const pointId = team.records.points[0].id;
    const { phone, other } = await apart(deletePoint, pointId);
    expect(phone.store.games).toMatchObject([{ scoreUs: 1, reviewPointId: pointId }]);
    await run(phone, keepDeletedPoint, pointId);
    await clock.advance(1000);
    expect(other.store.games).toMatchObject([{ scoreUs: 1, reviewPointId: null }]);
  });

  test('its game: it stays on its device in a copy', async () => {
    const { phone, other } = await apart((draft) => draft.remove('games', game));
    expect(phone.store.games).toEqual([]);
    expect(other.store.games).toMatchObject([{ scoreUs: 1, game: { opponent: 'Ironwood' } }]);
    expect(other.sync.stateOf(gameKey(other.store.games[0].game.id))).toBe('local');
  });
});

test('a removed member keeps only their unsent work, which uploads once they edit again', async () => {
  const phone = await device('helper');
  await phone.setOnline(false);
  await run(phone, logPlay, 'stall');
  server.setRole(team.id, 'helper', null);
  await phone.setOnline(true);
  await clock.advance(60_000);
  await phone.relaunch();
  await clock.advance(60_000);
  expect(Object.values(await recordsOn(phone.store))).toMatchObject([{ type: 'stall' }]);

  server.setRole(team.id, 'helper', 'viewer');
  await clock.advance(60_000);
  expect([phone.store.games.length, phone.sync.failureOf(key)]).toEqual([1, 'notEditor']);
  server.setRole(team.id, 'helper', 'editor');
  await clock.advance(1000);
  expect(server.records('actions').map(({ type }) => type)).toEqual(['pass', 'stall']);
});

test.each([
  [null, [], 0],
  ['viewer', ['Ana', 'pass'], 1],
])(
  'with role %s, blocked uploads can be discarded, and other unsent work is kept',
  async (role, left, localGames) => {
    const phone = await device('helper');
    await phone.setOnline(false);
    await run(phone, logPlay, 'stall');
    phone.store.edit(teamKey(team.id), (draft) =>
      draft.update('players', team.records.players[0], { name: 'Anna' }),
    );
    createGame(phone.store, team.id, game, false);
    server.setRole(team.id, 'helper', role);
    await phone.setOnline(true);
    await clock.advance(600_000);
    expect(phone.sync.failureOf(key)).toBe('notEditor');

    const own = createTeam(phone.store, { name: 'Own', division: 'open', seasonStartMonth: 1 });
    discardBlockedWork(phone.store);
    expect(phone.store.roleIn(team.id) ?? null).toBe(role);
    await clock.advance(60_000);
    const held = await recordsOn(phone.store);
    expect(
      Object.values(held)
        .flatMap(({ type, number, name }) => (number === 1 ? name : (type ?? [])))
        .sort(),
    ).toEqual(left);
    expect([phone.unsent, phone.sync.failureOf(key)]).toEqual([localGames, null]);
    expect(held).toHaveProperty([`teams/${own.id}`]);
  },
);

test('discarding one team’s blocked uploads keeps how far the other teams were pulled', async () => {
  const other = new TeamBuilder();
  server.seed(other, { helper: 'editor' });
  const phone = await device('helper');
  await run(phone, logPlay, 'stall');
  server.setRole(team.id, 'helper', 'viewer');
  await clock.advance(10_000);
  discardBlockedWork(phone.store);
  expect(phone.store.cursors.of(team.id)).toEqual({});
  expect(phone.store.cursors.of(other.id).players.newest).toBeGreaterThan(0);
});

test('a game that became unreadable comes back from the cloud', async () => {
  const phone = await device();
  await clock.advance(600_000);
  await phone.relaunch();
  await clock.advance(10_000);
  phone.storage.values.set(`brickmark/user/owner/ledger/${key}`, 'garbage');
  await phone.store.load(key);
  await clock.advance(10_000);
  expect(await recordsOn(phone.store)).toHaveProperty([`actions/${team.records.actions[0].id}`]);
});

test('a first sync hides the team until it is whole, and later launches read nothing again', async () => {
  const records = generateTeam({ seed: 2, year: 2025, gamesPerSeason: 8 });
  const teamId = records.teams[0].id;
  server = new FakeServer(clock).seed({ records });
  const phone = await new SyncedDevice('phone', clock, (id) => new FakeConnection(server, id)).launch();
  const seen = new Set();
  phone.store.subscribe(() => {
    const isShown = teamViewOf(phone.store.get(teamKey(teamId))) !== null;
    if (isShown) seen.add(phone.store.games.filter(({ status }) => status === 'final').length);
  });
  await clock.advance(1000);
  expect([...seen]).toEqual([8]);
  expect(phone.sync.progressOf(teamId)).toBeGreaterThan(0.5);

  const reads = [];
  for (let launch = 0; launch < 2; launch += 1) {
    await clock.advance(301_000);
    await phone.relaunch();
    await clock.advance(1000);
    reads.push(phone.connection.reads);
  }
  expect(reads[0]).toBeGreaterThan(0);
  expect(reads[1]).toBe(0);
});
