import { freeNumbers, sharesNumber } from '../../../src/engine/roster';
import { addPlayer, restorePlayer, updatePlayer } from '../../../src/store/commands/players';
import { teamKey } from '../../../src/store/ledger';
import { teamViewOf } from '../../../src/store/views';
import { TeamBuilder } from '../../support/builders';
import { storeWith } from '../../support/stores';

/** Ana wears 1, and so does or did Zed. */
async function rosterWithZed(active: boolean) {
  const team = new TeamBuilder({}, ['Ana']);
  const zed = team.player({ name: 'Zed', number: 1, active });
  const store = await storeWith(team);
  return {
    zed,
    run: (command, ...args) => store.edit(teamKey(team.id), (draft) => command(draft, ...args)),
    players: () => teamViewOf(store.get(teamKey(team.id))).players,
  };
}

test('a number is unique among active players only', async () => {
  const { zed, run, players } = await rosterWithZed(false);
  expect(() => run(addPlayer, { ...zed, name: 'Yan', active: true })).toThrow('already wears 1');
  expect(() => run(updatePlayer, zed.id, { active: true })).toThrow('already wears 1');
  run(addPlayer, { ...zed, name: 'Yan' });
  expect(players().map(({ name }) => name)).toEqual(['Ana', 'Yan', 'Zed']);
  expect(freeNumbers(players()).slice(0, 3)).toEqual([0, 2, 3]);
});

test('a player whose number is taken is restored only with another', async () => {
  const { zed, run, players } = await rosterWithZed(false);
  expect(run(restorePlayer, zed.id)).toBe(false);
  expect(players()[1]).toMatchObject({ name: 'Zed', active: false });
  expect(run(restorePlayer, zed.id, 9)).toBe(true);
  expect(players()[1]).toMatchObject({ name: 'Zed', active: true, number: 9 });
});

test('a duplicate from two devices is flagged until it is renumbered, and blocks no other edit', async () => {
  const { zed, run, players } = await rosterWithZed(true);
  const flagged = () => players().flatMap((player) => (sharesNumber(players(), player) ? player.name : []));
  run(updatePlayer, zed.id, { name: 'Zedekiah' });
  expect(flagged()).toEqual(['Ana', 'Zedekiah']);
  run(updatePlayer, zed.id, { number: 2 });
  expect(flagged()).toEqual([]);
});
