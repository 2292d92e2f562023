import { deleteApp, initializeApp } from 'firebase/app';
import { getAuth, signInWithEmailAndPassword } from 'firebase/auth';
import { disableNetwork, enableNetwork, getFirestore, setLogLevel } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { getFirestore as getAdminFirestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { connectEmulators, DEMO_CONFIG } from '../../../dev/connect';
import { DEMO_PASSWORD } from '../../../dev/demo/logins';
import { connectAdmin, seedUser } from '../../../dev/demo/seed';
import { createCloudService } from '../../../src/services/firebase/cloud';
import { createServerService } from '../../../src/services/firebase/server';
import { KINDS } from '../../../src/types/records';
import { APP_PORT, HOST } from '../../emulators/address';
import { startHeartbeat } from '../../emulators/heartbeat';
import { simulate } from '../../simulation/simulate';
import { FakeClock } from '../../support/fakeDevice';

connectAdmin(HOST, APP_PORT);
// Refused writes are part of the protocol, and the SDK logs each one.
setLogLevel('silent');
afterAll(startHeartbeat());

async function connect(email, losesAnswer) {
  const app = initializeApp(DEMO_CONFIG, randomUUID());
  const clients = { auth: getAuth(app), firestore: getFirestore(app), functions: getFunctions(app) };
  connectEmulators(clients, HOST, APP_PORT);
  await signInWithEmailAndPassword(clients.auth, email, DEMO_PASSWORD);
  const cloud = createCloudService(clients.firestore);
  const write = (writes) =>
    cloud.write(writes).then(() => (losesAnswer() ? new Promise(() => undefined) : undefined));
  let isOnline = true;
  let isClosed = false;
  return {
    cloud: { ...cloud, write, reconnect: async () => undefined },
    server: createServerService(clients.functions),
    // Not awaited: a kill can come meanwhile, and a closed client never answers.
    setOnline: (wanted) => {
      if (wanted !== isOnline && !isClosed) void (wanted ? enableNetwork : disableNetwork)(clients.firestore);
      isOnline = wanted;
    },
    close: () => {
      isClosed = true;
      return deleteApp(app);
    },
  };
}

async function cloudRecords(teamId) {
  const records = {};
  for (const kind of KINDS) {
    const { docs } = await getAdminFirestore().collectionGroup(kind).where('teamId', '==', teamId).get();
    for (const document of docs) {
      const { syncedAt, ...record } = document.data();
      records[`${kind}/${document.id}`] = record;
    }
  }
  return records;
}

test.each([1, 2, 3])('three devices converge on the real rules with nothing lost (seed %i)', async (seed) => {
  const user = await seedUser({ email: `${randomUUID()}@brickmark.test`, displayName: 'Coach' });
  const clock = new FakeClock(Date.now());
  let answers = 0;
  let isStormy = true;
  const { changes, ...problems } = await simulate(seed, {
    clock,
    userId: user.id,
    connect: () => connect(user.email, () => isStormy && (answers += 1) % 6 === 0),
    // The server's time is real, so the devices' stays within an overlap of it.
    pass: async (ms) => {
      await clock.advance(Math.min(ms, 4000));
      await sleep(Math.min(ms, 250));
    },
    calm: () => (isStormy = false),
    cloudRecords,
  });
  expect(problems).toEqual({ faults: [], lost: [] });
  expect(changes).toBeGreaterThan(20);
});
