import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { DeviceProvider, useDevice } from '../../src/context/DeviceContext';
import { ServicesContext } from '../../src/context/ServicesContext';
import { SessionProvider, useSession } from '../../src/context/SessionContext';
import { createGame } from '../../src/store/commands/games';
import { DeviceStore } from '../../src/store/device';
import { TeamBuilder } from '../support/builders';
import { FakeConnection, FakeServer } from '../support/fakeCloud';
import { openStore, storeWith } from '../support/stores';
import { recordsOn } from '../support/syncedDevice';

const USER = { id: 'owner', email: 'owner@brickmark.test', displayName: 'Robin', createdAt: 0 };

function signal() {
  const listeners = new Set();
  return {
    watch: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    send: (value) => act(async () => [...listeners].forEach((listener) => listener(value))),
  };
}

/** Opens the last session on a device with one synced game, and one that only it has. */
async function launch() {
  const team = new TeamBuilder();
  const game = team.game(['O A>B']);
  const store = await storeWith(team);
  const { storage, clock } = store.env;
  createGame(store, team.id, { ...game, opponent: 'Unsent' }, false);
  (await DeviceStore.open(storage, clock, () => 'phone')).update({ lastUser: USER });
  await store.flush();

  const server = new FakeServer(clock).seed(team);
  const cloud = { ...new FakeConnection(server, USER.id).cloud, saveUser: jest.fn(async () => undefined) };
  const [auth, online] = [signal(), signal()];
  const services = {
    storage,
    clock,
    cloud,
    newId: randomUUID,
    auth: { watchUser: auth.watch },
    connectivity: { watchOnline: online.watch, watchForeground: signal().watch },
  };
  const client = new QueryClient();
  const { result } = renderHook(() => ({ ...useSession(), device: useDevice() }), {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <QueryClientProvider client={client}>
          <DeviceProvider>
            <SessionProvider>{children}</SessionProvider>
          </DeviceProvider>
        </QueryClientProvider>
      </ServicesContext>
    ),
  });
  await waitFor(() => expect(result.current).toBeTruthy());
  const stored = async () => {
    await clock.advance(60_000);
    return Object.values(await recordsOn(await openStore({ storage })));
  };
  return { result, team, server, cloud, auth, online, stored };
}

test('a sign-in saves the profile and a launch does not, as the account may be gone by then', async () => {
  const { result, cloud, auth } = await launch();
  await auth.send(USER);
  expect(cloud.saveUser).not.toHaveBeenCalled();
  await act(async () => result.current.device.update({ lastUser: USER }));
  expect(cloud.saveUser.mock.calls).toEqual([[USER]]);
});

test('a lost session keeps every record, and still knows when the device is offline', async () => {
  const { result, auth, online, stored } = await launch();
  const before = await stored();
  await auth.send(null);
  await online.send(false);
  expect([result.current.isExpired, result.current.sync.isOnline]).toEqual([true, false]);
  expect(await stored()).toEqual(before);
});

test('when the account is deleted elsewhere, a connected device keeps only its unsent work', async () => {
  const { team, server, auth, stored } = await launch();
  await auth.send(USER);
  server.setRole(team.id, USER.id, null);
  expect(await stored()).toMatchObject([{ opponent: 'Unsent' }]);
  await auth.send(null);
  expect(await stored()).toMatchObject([{ opponent: 'Unsent' }]);
});
