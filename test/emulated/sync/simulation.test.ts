/**
 * The SDK's browser build speaks the protocol that phones do. Its Node build uses gRPC, whose streams the
 * emulator corrupts when several listeners share one.
 *
 * @jest-environment-options {"customExportConditions": ["browser"]}
 */
import { deleteApp, getApps, initializeApp } from 'firebase/app';
import { createUserWithEmailAndPassword, initializeAuth, signInWithEmailAndPassword } from 'firebase/auth';
import {
  collectionGroup,
  connectFirestoreEmulator,
  disableNetwork,
  enableNetwork,
  getDocsFromServer,
  getFirestore,
  query,
  setLogLevel,
  where,
} from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import XMLHttpRequest from 'xhr2';
import { connectEmulators, DEMO_CONFIG } from '../../../dev/connect';
import { DEMO_PASSWORD } from '../../../dev/demo/logins';
import { createCloudService } from '../../../src/services/firebase/cloud';
import { createServerService } from '../../../src/services/firebase/server';
import { KINDS } from '../../../src/types/records';
import { APP_PORT, HOST, PORTS } from '../../emulators/address';
import { simulate } from '../../simulation/simulate';
import { FakeClock } from '../../support/fakeDevice';

const SEEDS = Array.from({ length: Number(process.env.EMULATED_SEEDS ?? 3) }, (_, at) => at + 1);

const startTimer = setTimeout;
Object.assign(globalThis, {
  XMLHttpRequest,
  // Each closed stream leaves a timer running, which would keep Jest from exiting.
  setTimeout: (...args) => startTimer(...args).unref(),
});
// Refused writes are part of the protocol, and the SDK logs each one.
setLogLevel('silent');
afterEach(() => Promise.all(getApps().map(deleteApp)));

function openClients() {
  const app = initializeApp(DEMO_CONFIG, randomUUID());
  const clients = { auth: initializeAuth(app), firestore: getFirestore(app), functions: getFunctions(app) };
  connectEmulators(clients, HOST, APP_PORT);
  return { app, ...clients };
}

async function connect(email, losesAnswer, unanswered) {
  const { app, auth, firestore, functions } = openClients();
  await signInWithEmailAndPassword(auth, email, DEMO_PASSWORD);
  const cloud = createCloudService(firestore);
  let onClose;
  const closing = new Promise((resolve) => (onClose = resolve));
  const noted = (request) => {
    unanswered.push(
      Promise.race([request, closing, sleep(10_000, null, { ref: false })]).catch(() => undefined),
    );
    return request;
  };
  const write = (writes) =>
    noted(cloud.write(writes)).then(() => (losesAnswer() ? new Promise(() => undefined) : undefined));
  let isOnline = true;
  let isClosed = false;
  return {
    cloud: {
      ...cloud,
      write,
      read: (ref) => noted(cloud.read(ref)),
      readMembership: (...ids) => noted(cloud.readMembership(...ids)),
      reconnect: async () => undefined,
    },
    server: createServerService(functions),
    // Not awaited: a kill can come meanwhile, and a closed client never answers.
    setOnline: (wanted) => {
      if (wanted !== isOnline && !isClosed) void (wanted ? enableNetwork : disableNetwork)(firestore);
      isOnline = wanted;
    },
    close: () => {
      isClosed = true;
      onClose();
      return deleteApp(app);
    },
  };
}

/** Reads what the server has, past the rules and with none of the app's code. */
function openInspector() {
  const db = getFirestore(initializeApp(DEMO_CONFIG, randomUUID()));
  connectFirestoreEmulator(db, HOST, PORTS.firestore, { mockUserToken: 'owner' });
  return async (teamId) => {
    const records = {};
    for (const kind of KINDS) {
      const ofTeam = query(collectionGroup(db, kind), where('teamId', '==', teamId));
      for (const document of (await getDocsFromServer(ofTeam)).docs) {
        const { syncedAt, ...record } = document.data();
        records[`${kind}/${document.id}`] = record;
      }
    }
    return records;
  };
}

// A cold function could outlast every retry on the fast clock. This call is refused, but starts it.
beforeAll(() =>
  createServerService(openClients().functions)
    .call('createTeam', {})
    .catch(() => undefined),
);

test.each(SEEDS)('three devices converge on the real rules with nothing lost (seed %i)', async (seed) => {
  const email = `${randomUUID()}@brickmark.test`;
  const { user } = await createUserWithEmailAndPassword(openClients().auth, email, DEMO_PASSWORD);
  const clock = new FakeClock(Date.now());
  const unanswered = [];
  let answers = 0;
  let isStormy = true;
  const { changes, ...problems } = await simulate(seed, {
    clock,
    userId: user.uid,
    connect: () => connect(email, () => isStormy && (answers += 1) % 6 === 0, unanswered),
    // The server's time is real, so the devices' stays within an overlap of it.
    pass: async (ms) => {
      // This clock outruns real time. Once the storm is over, that must not make a busy emulator miss every deadline.
      while (!isStormy && unanswered.length > 0) await unanswered.pop();
      await clock.advance(Math.min(ms, 4000));
      await sleep(Math.min(ms, 250));
    },
    calm: () => (isStormy = false),
    cloudRecords: openInspector(),
  });
  expect(problems).toEqual({ faults: [], lost: [] });
  expect(changes).toBeGreaterThan(20);
});
