import { randomUUID } from 'node:crypto';
import * as adminApp from 'firebase-admin/app';
import { getAuth as getAdminAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithEmailAndPassword } from 'firebase/auth';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';
import { DEMO_PROJECT_ID } from '../../../dev/ports';
import { HOST, PORTS } from '../../emulators/address';

process.env.FIRESTORE_EMULATOR_HOST = `${HOST}:${PORTS.firestoreDirect}`;
process.env.FIREBASE_AUTH_EMULATOR_HOST = `${HOST}:${PORTS.auth}`;

// Calls go through the client SDK. The Admin SDK only arranges and inspects what is stored.
const admin = adminApp.initializeApp({ projectId: DEMO_PROJECT_ID });
export const db = getFirestore(admin);
export const accounts = getAdminAuth(admin);

const apps = [];
afterAll(() => Promise.all([...apps.map(deleteApp), db.terminate(), adminApp.deleteApp(admin)]));

export function signedOut() {
  const app = initializeApp({ projectId: DEMO_PROJECT_ID, apiKey: 'demo' }, randomUUID());
  apps.push(app);
  const auth = getAuth(app);
  connectAuthEmulator(auth, `http://${HOST}:${PORTS.auth}`, { disableWarnings: true });
  const functions = getFunctions(app);
  connectFunctionsEmulator(functions, HOST, PORTS.functions);
  return { auth, call: async (name, input) => (await httpsCallable(functions, name)(input)).data };
}

export async function newUser(details = {}) {
  const password = randomUUID();
  const { uid, email } = await accounts.createUser({
    email: `${randomUUID()}@example.com`,
    password,
    ...details,
  });
  const client = signedOut();
  await signInWithEmailAndPassword(client.auth, email, password);
  return { ...client, uid };
}

export function teamInput(overrides = {}) {
  const now = Date.now();
  return {
    id: randomUUID(),
    name: 'Riverside',
    division: 'mixed',
    seasonStartMonth: 1,
    createdAt: now,
    updatedAt: now,
    deviceId: 'phone',
    ...overrides,
  };
}

export async function teamOf(owner, overrides = {}) {
  const input = teamInput(overrides);
  const { inviteCode } = await owner.call('createTeam', input);
  return { owner, input, teamId: input.id, code: inviteCode };
}

export async function newTeam(overrides = {}) {
  return teamOf(await newUser(), overrides);
}

export async function newMember({ owner, teamId, code }, role = 'viewer') {
  const user = await newUser();
  await user.call('joinTeam', { code });
  if (role !== 'viewer') await owner.call('changeMember', { teamId, userId: user.uid, role });
  return user;
}

/** One of everyone who does not own the team: an editor, a viewer and another team's owner. */
export async function nonOwners(team) {
  return [await newMember(team, 'editor'), await newMember(team), (await newTeam()).owner];
}

export async function stored(path) {
  return (await db.doc(path).get()).data();
}

export async function codesOf(teamId) {
  return (await db.collection('invites').where('teamId', '==', teamId).get()).docs.map(({ id }) => id);
}

/** Each member's role, by uid. */
export async function rolesOf(teamId) {
  const { docs } = await db.collection('memberships').where('teamId', '==', teamId).get();
  return Object.fromEntries(docs.map((member) => [member.get('userId'), member.get('role')]));
}

export function refused(code, reason) {
  return { code: `functions/${code}`, details: { reason } };
}

/** The two ways in which a call is repeated. Each gives both answers. */
export const REPEATS = [
  ['one after the other', async (call) => [await call(), await call()]],
  ['at once', (call) => Promise.all([call(), call()])],
];
