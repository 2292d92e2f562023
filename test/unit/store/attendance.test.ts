import { attendanceHistory, everyonePresent } from '../../../src/engine/attendance';
import { createSession, deleteSession, updateSession } from '../../../src/store/commands/attendance';
import { attendanceKey, recordsIn } from '../../../src/store/ledger';
import { sessionsOf } from '../../../src/store/sessions';
import { TeamBuilder } from '../../support/builders';
import { openStore, storeWith } from '../../support/stores';

const team = new TeamBuilder({}, ['Ana', 'Ben']);
const [ana, ben] = ['A', 'B'].map((initial) => team.idOf(initial));
const zed = team.player({ name: 'Zed', number: 0, active: false }).id;
const key = attendanceKey(team.id);

const take = (store, marks, date = '2026-06-09') =>
  createSession(store, team.id, { date, type: 'practice', note: '', marks });

function historyOf(store) {
  return attendanceHistory(sessionsOf(store.get(key)), team.records.players).map(
    ({ player, counts }) => `${player.name} ${counts.attended}/${counts.marked}, ${counts.late} late`,
  );
}

test('a new session marks every active player present, and nobody else', async () => {
  const store = await storeWith(team);
  const { id } = take(store, everyonePresent(team.records.players));
  expect(historyOf(store)).toEqual(['Ana 1/1, 0 late', 'Ben 1/1, 0 late']);
  expect(recordsIn(store.get(key), 'marks', id).map((mark) => mark.id)).toEqual([
    `${id}_${ana}`,
    `${id}_${ben}`,
  ]);
});

test('late counts as attended, and only marked sessions count at all', async () => {
  const store = await storeWith(team);
  take(store, { [ana]: 'late', [zed]: 'absent' });
  take(store, { [ana]: 'absent' });
  take(store, { [ana]: 'present', [ben]: 'present' });
  expect(historyOf(store)).toEqual(['Ana 2/3, 1 late', 'Ben 1/1, 0 late', 'Zed 0/1, 0 late']);
});

test('an edit changes only what it names, and a deleted session stays deleted', async () => {
  const store = await storeWith(team);
  const { id } = take(store, { [ana]: 'absent', [zed]: 'present' });
  store.edit(key, (draft) => updateSession(draft, id, { note: 'Wind', marks: { [ana]: 'late' } }));
  expect(sessionsOf(store.get(key))[0].session).toMatchObject({ note: 'Wind', date: '2026-06-09' });
  expect(historyOf(store)).toEqual(['Ana 1/1, 1 late', 'Ben 0/0, 0 late', 'Zed 1/1, 0 late']);

  store.edit(key, (draft) => deleteSession(draft, id));
  store.edit(key, (draft) => updateSession(draft, id, { marks: { [ben]: 'present' } }));
  expect(historyOf(store)).toEqual(['Ana 0/0, 0 late', 'Ben 0/0, 0 late']);
});

test('sessions come back after a restart, latest first', async () => {
  const store = await storeWith(team);
  for (const date of ['2026-06-09', '2026-06-11', '2026-06-10']) take(store, { [ana]: 'late' }, date);
  await store.flush();
  const sessions = await (await openStore(store.env)).using(key, sessionsOf);
  expect(sessions.map(({ session }) => session.date)).toEqual(['2026-06-11', '2026-06-10', '2026-06-09']);
  expect(sessions[0].marks).toEqual({ [ana]: 'late' });
});

test('a viewer cannot take attendance', async () => {
  const store = await storeWith(team, 'viewer');
  expect(() => take(store, {})).toThrow('Only an owner or an editor');
  expect(store.get(key)).toBeUndefined();
});
