import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, serverTimestamp, setDoc, setLogLevel, writeBatch } from 'firebase/firestore';
import { HOST, PORTS } from '../../emulators/address';
import { ROOT } from '../../emulators/launch';
import { membership, OTHER_TEAM, sample, TEAM } from './samples';

/** Each name but the first is also a uid. The rival is an editor of another team. */
export const PEOPLE = ['signedOut', 'outsider', 'rival', 'viewer', 'editor', 'owner'];
export const MEMBERS = ['viewer', 'editor', 'owner'];
export const EDITORS = ['editor', 'owner'];

let environment;
const clients = new Map();

/** Gives the test file a project of its own, with the rules, two teams and their members. */
export function setUpRules() {
  beforeAll(async () => {
    // The SDK would log every refused write.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
      firestore: {
        host: HOST,
        port: PORTS.firestoreDirect,
        rules: readFileSync(join(ROOT, 'firestore.rules'), 'utf8'),
      },
    });
    await seed({
      [`teams/${TEAM}`]: synced(sample('teams')),
      [`teams/${OTHER_TEAM}`]: synced(
        sample('teams', { id: OTHER_TEAM, teamId: OTHER_TEAM, ownerId: 'coach' }),
      ),
    });
    await seedMembers(
      ...MEMBERS.map((role) => membership(TEAM, role, role)),
      membership(OTHER_TEAM, 'rival', 'editor'),
    );
  });
  afterAll(() => environment.cleanup());
}

export function dbOf(person) {
  if (!clients.has(person)) {
    const context =
      person === 'signedOut'
        ? environment.unauthenticatedContext()
        : environment.authenticatedContext(person);
    clients.set(person, context.firestore());
  }
  return clients.get(person);
}

export const synced = (record) => ({ ...record, syncedAt: serverTimestamp() });

/** Stores documents, by path, as the server would. */
export function seed(documents) {
  return environment.withSecurityRulesDisabled((context) => {
    const db = context.firestore();
    const batch = writeBatch(db);
    for (const [path, data] of Object.entries(documents)) batch.set(doc(db, path), data);
    return batch.commit();
  });
}

export function seedMembers(...members) {
  return seed(Object.fromEntries(members.map((member) => [`memberships/${member.id}`, member])));
}

export function unseed(path) {
  return environment.withSecurityRulesDisabled((context) => deleteDoc(doc(context.firestore(), path)));
}

/** Whether the rules let a request through. Any other failure fails the test. */
export async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}

/** Writes as the app does, and tells whether the rules accepted it. */
export function push(path, fields, person = 'owner') {
  return isAllowed(setDoc(doc(dbOf(person), path), synced(fields), { merge: true }));
}

/** Has everyone make a request at once, and lists those who were allowed. */
export async function whoMay(request) {
  const allowed = await Promise.all(PEOPLE.map((person) => isAllowed(request(dbOf(person)))));
  return PEOPLE.filter((_, at) => allowed[at]);
}

/** The same one at a time, for writes that would meet on a document. */
export async function whoMayInTurn(request) {
  const allowed = [];
  for (const person of PEOPLE) {
    if (await isAllowed(request(dbOf(person)))) allowed.push(person);
  }
  return allowed;
}
