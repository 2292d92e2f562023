import { doc, updateDoc } from 'firebase/firestore';
import { KINDS } from '../../../src/types/records';
import { dbOf, isAllowed, push, seed, setUpRules, synced } from './harness';
import { CHILD_KINDS, pathOf, sample, stampOf, T0 } from './samples';

setUpRules();

async function overwrite(kind, storedStamp, sentStamp) {
  const record = sample(kind);
  const path = pathOf(kind, record);
  // Each other kind has a new id every time, but the one team has to be set back.
  if (kind === 'teams') await seed({ [path]: synced(record) });
  expect(await push(path, { ...record, ...storedStamp })).toBe(true);
  return push(path, { ...stampOf(record), ...sentStamp });
}

test.each(KINDS)('a stale write to %s is refused', async (kind) => {
  expect(await overwrite(kind, { updatedAt: T0 + 1 }, {})).toBe(false);
});

// A team has a rule of its own, and all of its records share another.
describe.each(['teams', 'actions'])('%s', (kind) => {
  test.each([
    ['the same version', true, {}],
    ['a later time from a lesser device', true, { updatedAt: T0 + 1, deviceId: 'phone-a' }],
    ['a clock a week ahead', true, { updatedAt: Date.now() + 7 * 86_400_000 }],
    ['an earlier time from a greater device', false, { updatedAt: T0 - 1, deviceId: 'phone-z' }],
    ['a tie from a greater device', true, { deviceId: 'phone-z' }],
    ['a tie from a device that is lesser by code point', false, { deviceId: 'phone-Z' }],
  ])('%s is accepted: %s', async (_, expected, stamp) => {
    expect(await overwrite(kind, {}, stamp)).toBe(expected);
  });
});

describe.each(CHILD_KINDS)('deleting %s', (kind) => {
  test('beats a later edit', async () => {
    expect(await overwrite(kind, { updatedAt: T0 + 1 }, { deleted: true })).toBe(true);
  });

  test('can be sent twice', async () => {
    expect(await overwrite(kind, { deleted: true }, { deleted: true })).toBe(true);
  });

  test('cannot be undone', async () => {
    expect(await overwrite(kind, { deleted: true }, { updatedAt: T0 + 1 })).toBe(false);
  });
});

test('changed fields alone edit a record, but cannot make one', async () => {
  const game = sample('games');
  const path = pathOf('games', game);
  const edit = { ...stampOf(game), opponent: 'Lakeside', updatedAt: T0 + 1 };
  expect(await push(path, edit)).toBe(false);
  expect(await push(path, game)).toBe(true);
  expect(await push(path, edit)).toBe(true);
  expect(await push(path, { ...edit, gameTo: 0 })).toBe(false);
});

test('an edit that keeps the old syncedAt, which listeners would miss, is refused', async () => {
  const game = sample('games');
  const path = pathOf('games', game);
  expect(await push(path, game)).toBe(true);
  expect(await isAllowed(updateDoc(doc(dbOf('owner'), path), { updatedAt: T0 + 1 }))).toBe(false);
});
