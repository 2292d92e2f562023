import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { randomUUID } from 'node:crypto';
import { App } from '../../App';
import { DeviceStore } from '../../src/store/device';
import { pointsTo, TeamBuilder } from '../support/builders';
import { storeWith } from '../support/stores';

const never = () => () => undefined;

function offline(listener) {
  listener(false);
  return () => undefined;
}

function teamInPlay() {
  const team = new TeamBuilder();
  team.game([...pointsTo(2, 1), 'D'], { gameTo: 3 });
  return team;
}

/** Launches the whole app with no network, on a device that has synced a team. */
export async function launch({
  isSignedIn = true,
  haptics = true,
  team = teamInPlay(),
  link,
  beforeStart,
} = {}) {
  const store = await storeWith(team);
  const { storage, clock } = store.env;
  const device = await DeviceStore.open(storage, clock, () => 'phone');
  const lastUser = isSignedIn
    ? { id: 'owner', email: 'owner@brickmark.test', displayName: 'Robin', createdAt: 0 }
    : null;
  device.update({ lastUser, settings: { ...device.state.settings, haptics } });
  await store.flush();
  const services = {
    storage,
    clock,
    newId: randomUUID,
    auth: { watchUser: never, isSignInLink: () => false },
    connectivity: { watchOnline: offline, watchForeground: never },
    cloud: { watchMembers: never },
    windowLock: { claim: never },
    haptics: { play: jest.fn() },
  };
  getLinkingURL.mockReturnValue(link ? `brickmark:///${link}` : null);
  beforeStart?.(services);
  render(<App getServices={() => services} />);
  return services;
}

export const shown = async (text) => expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();

/** Jest has no layout pass, and some views wait for theirs. */
export function layOut() {
  const nativeEvent = { layout: { x: 0, y: 0, width: 375, height: 600 } };
  for (const view of screen.root.findAll(({ type, props }) => type === 'View' && props.onLayout))
    fireEvent(view, 'layout', { nativeEvent, persist: () => undefined });
}

export async function tap(...labels) {
  for (const label of labels) {
    const found = await screen.findAllByLabelText(label);
    await act(async () => fireEvent.press(found.at(-1)));
  }
}
