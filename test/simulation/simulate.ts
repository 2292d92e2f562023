import isEqual from 'lodash/isEqual';
import omitBy from 'lodash/omitBy';
import pick from 'lodash/pick';
import { Dice } from '../../dev/demo/dice';
import { createGame, uploadGame } from '../../src/store/commands/games';
import { addPlayer } from '../../src/store/commands/players';
import { createTeam } from '../../src/store/commands/teams';
import { attendanceKey, gameKey, teamKey } from '../../src/store/ledger';
import { replayOf } from '../../src/store/views';
import { settle, type FakeClock } from '../support/fakeDevice';
import { recordsOn, SyncedDevice } from '../support/syncedDevice';
import { editAttendance, editGame, editRoster } from './edits';
import { Journal } from './journal';

const DAY_MS = 86_400_000;
const STEPS = 36;
const MAX_ROUNDS = 100;
const GAME = {
  opponent: 'Ironwood',
  tournament: null,
  gameTo: 15,
  playersOnField: 4,
  startOffense: true,
  ratioRule: 'none',
  firstMajority: 'fmp',
  startedAt: 1,
} as const;

/** The cloud that a simulation runs against. */
export interface World {
  clock: FakeClock;
  userId: string;
  connect: (userId: string) => unknown;
  pass: (ms: number) => Promise<void>;
  /** Stops losing answers and holding commits back. */
  calm: () => void;
  /** A team's records, by "kind/id". */
  cloudRecords: (teamId: string) => Promise<object>;
}

function foundTeam({ store }: SyncedDevice) {
  const teamId = createTeam(store, { name: 'Riverside', division: 'open', seasonStartMonth: 1 }).id;
  const player = {
    name: 'Player',
    position: 'hybrid',
    line: 'none',
    genderMatch: 'none',
    active: true,
  } as const;
  const lineup = [1, 2, 3, 4].map((number) =>
    store.edit(teamKey(teamId), (draft) => addPlayer(draft, { ...player, number }).id),
  );
  createGame(store, teamId, GAME, true);
  return { teamId, lineup };
}

function killAfterWrites(device: SyncedDevice, writes: number) {
  let left = writes;
  device.storage.beforeWrite = () => {
    if (left === 0) device.kill();
    left -= 1;
  };
}

async function edit(device: SyncedDevice, dice: Dice, journal: Journal, { teamId, lineup }) {
  const { store } = device;
  if (!store.get(teamKey(teamId))?.notes.downloaded) return;
  const record = async (key, before) => {
    const after = store.get(key);
    const stored = () => [...device.storage.values].find(([name]) => name.endsWith(`ledger/${key}`))?.[1];
    const storedBefore = stored();
    await settle();
    journal.add(device.id, before, after, device.isRunning || stored() !== storedBefore);
  };
  if (store.games.length === 0 || dice.chance(0.03))
    return record(gameKey(createGame(store, teamId, GAME, true).id), undefined);

  const ofGame = [gameKey(dice.pick(store.games).game.id), editGame];
  const [key, change] = dice.chance(0.8)
    ? ofGame
    : dice.pick([
        [teamKey(teamId), editRoster],
        [attendanceKey(teamId), editAttendance],
      ]);
  await store.using(key, (before) => {
    store.edit(key, (draft) => change(draft, dice, lineup), teamId);
    return record(key, before);
  });
}

async function uploadRescuedGames({ store }: SyncedDevice) {
  for (const [key, { localOnly }] of store.summaries)
    if (localOnly) await store.using(key, () => store.edit(key, uploadGame));
}

/** What is wrong with a device, given the cloud's records. */
async function faultsOf({ store, id }: SyncedDevice, cloud) {
  const expected = omitBy(cloud, ({ gameId }) => cloud[`games/${gameId}`]?.deleted);
  const held = await recordsOn(store);
  const keys = Object.keys({ ...expected, ...held }).filter((key) => !isEqual(expected[key], held[key]));
  const stale = store.games.filter(
    (summary) => !isEqual(summary, pick(replayOf(store.get(gameKey(summary.game.id))), Object.keys(summary))),
  );
  return [
    ...keys.map((key) => ({ id, key, cloud: expected[key], device: held[key] })),
    ...stale.map((summary) => ({ id, summary })),
  ];
}

/** Three devices edit one team through outages, kills and wrong clocks, and are then left to settle. */
export async function simulate(seed: number, world: World) {
  const dice = new Dice(seed);
  const journal = new Journal();
  const { clock, connect, userId } = world;
  const devices = [0, DAY_MS, -DAY_MS].map(
    (skewMs, at) => new SyncedDevice(`device-${at}`, clock, connect, { userId, skewMs, newId: dice.uuid }),
  );
  for (const device of devices) await device.launch();
  const untilAll = async (holds: (device: SyncedDevice) => boolean) => {
    for (let round = 0; !devices.every(holds); round += 1) {
      if (round === MAX_ROUNDS) throw new Error(`Not true of every device: ${holds}`);
      await world.pass(250 * (round + 1));
    }
  };
  await untilAll(({ sync }) => sync.knowsTeams);
  const team = foundTeam(dice.pick(devices));
  await untilAll(({ store }) => store.games.length > 0);

  for (let step = 0; step < STEPS; step += 1) {
    const device = dice.pick(devices);
    if (!device.isRunning) await device.launch();
    await settle();
    if (dice.chance(0.2)) await device.setOnline(!device.isOnline);
    if (dice.chance(0.15)) killAfterWrites(device, dice.between(0, 6));
    await edit(device, dice, journal, team);
    await world.pass(dice.pick([0, 50, 150, 1000, 12_000, 400_000]));
  }

  world.calm();
  for (const device of devices) {
    device.storage.beforeWrite = () => undefined;
    if (!device.isRunning) await device.launch();
    await device.setOnline(false);
    await device.setOnline(true);
  }
  const inspect = async () => {
    const cloud = await world.cloudRecords(team.teamId);
    return { cloud, faults: (await Promise.all(devices.map((device) => faultsOf(device, cloud)))).flat() };
  };
  for (let round = 0; round < MAX_ROUNDS; round += 1) {
    await world.pass(300_000);
    for (const device of devices) await uploadRescuedGames(device);
    if (devices.every(({ unsent }) => unsent === 0) && (await inspect()).faults.length === 0) break;
  }

  // Storage must hold what memory does.
  for (const device of devices) {
    device.isOnline = false;
    await device.relaunch();
  }
  const { cloud, faults } = await inspect();
  for (const device of devices) await device.kill();
  return { changes: journal.size, faults, lost: journal.lostFrom(cloud) };
}
