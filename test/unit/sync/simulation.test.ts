import { Dice } from '../../../dev/demo/dice';
import { KINDS } from '../../../src/types/records';
import { simulate, type World } from '../../simulation/simulate';
import { FakeConnection, FakeServer } from '../../support/fakeCloud';
import { FakeClock } from '../../support/fakeDevice';

function stormyWorld(seed): World {
  const dice = new Dice(`network ${seed}`);
  const clock = new FakeClock();
  const server = new FakeServer(clock);
  let isStormy = true;
  return {
    clock,
    userId: 'owner',
    connect: (userId) =>
      Object.assign(new FakeConnection(server, userId), {
        latency: () => (isStormy && dice.chance(0.04) ? dice.between(5000, 240_000) : dice.between(5, 300)),
        losesAnswer: () => isStormy && dice.chance(0.15),
      }),
    pass: (ms) => clock.advance(ms),
    calm: () => (isStormy = false),
    cloudRecords: async () =>
      Object.fromEntries(
        KINDS.flatMap((kind) => server.records(kind).map((record) => [`${kind}/${record.id}`, record])),
      ),
  };
}

test.each([0, 250, 500, 750])(
  'three devices converge with nothing lost, on 250 seeds from %i',
  async (first) => {
    let total = 0;
    for (let seed = first; seed < first + 250; seed += 1) {
      const { changes, ...problems } = await simulate(seed, stormyWorld(seed));
      expect({ seed, ...problems }).toEqual({ seed, faults: [], lost: [] });
      total += changes;
    }
    expect(total / 250).toBeGreaterThan(25);
  },
);
