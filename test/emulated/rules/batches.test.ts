import { doc, getDoc, writeBatch } from 'firebase/firestore';
import { MAX_LINE_SIZE, MAX_SUBS } from '../../../src/types/records';
import { dbOf, isAllowed, push, setUpRules, synced } from './harness';
import { CHILD_KINDS, ids, pathOf, sample, subs, T0 } from './samples';

setUpRules();

const twenty = (make) => Array.from({ length: 20 }, make);

function commit(kind, records, changes = {}) {
  const db = dbOf('editor');
  const batch = writeBatch(db);
  for (const record of records) {
    batch.set(doc(db, pathOf(kind, record)), synced({ ...record, ...changes }), { merge: true });
  }
  return batch.commit();
}

test.each(CHILD_KINDS)('a batch of 20 %s is accepted', async (kind) => {
  const records = twenty(() => sample(kind));
  await expect(commit(kind, records)).resolves.toBeUndefined();
});

test('20 of the fullest points stay within the expression limit when made, resent, edited and deleted', async () => {
  const points = twenty(() => sample('points', { lineup: ids(MAX_LINE_SIZE), subs: subs(MAX_SUBS) }));
  for (const changes of [{}, {}, { updatedAt: T0 + 1 }, { deleted: true }]) {
    await expect(commit('points', points, changes)).resolves.toBeUndefined();
  }
});

test('one bad record refuses its whole batch', async () => {
  const good = sample('players');
  expect(await isAllowed(commit('players', [good, sample('players', { number: 100 })]))).toBe(false);
  expect((await getDoc(doc(dbOf('viewer'), pathOf('players', good)))).exists()).toBe(false);
});

test.each(['points', 'actions'])('%s may arrive before their game, and after its deletion', async (kind) => {
  const game = sample('games', { deleted: true });
  const early = sample(kind, { gameId: game.id });
  const late = sample(kind, { gameId: game.id });
  expect(await push(pathOf(kind, early), early)).toBe(true);
  expect(await push(pathOf('games', game), game)).toBe(true);
  expect(await push(pathOf(kind, late), late)).toBe(true);
});
