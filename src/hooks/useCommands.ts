import mapValues from 'lodash/mapValues';
import { useMemo } from 'react';
import { useDevice } from '../context/DeviceContext';
import { useSession } from '../context/SessionContext';
import { uploadGame } from '../store/commands/games';
import type { Draft } from '../store/draft';
import { gameKey, type LedgerKey } from '../store/ledger';

type Commands = Record<string, (draft: Draft, ...args: never[]) => unknown>;

export type Bound<C> = {
  [Name in keyof C]: C[Name] extends (draft: Draft, ...args: infer Args) => infer Result
    ? (...args: Args) => Result
    : never;
};

function bind<C extends Commands>(
  commands: C,
  edit: (change: (draft: Draft) => unknown) => unknown,
): Bound<C> {
  return mapValues(
    commands,
    (command) =>
      (...args: never[]) =>
        edit((draft) => command(draft, ...args)),
  ) as Bound<C>;
}

/** Binds store commands to a ledger that is in memory. Each call is one change. */
export function useCommands<C extends Commands>(key: LedgerKey, commands: C): Bound<C> {
  const { store } = useSession();
  return useMemo(() => bind(commands, (change) => store.edit(key, change)), [store, key, commands]);
}

/** The same for a game. Whichever change ends it queues its upload, even if the queue had given up. */
export function useGameEdits<C extends Commands>(gameId: string, commands: C): Bound<C> {
  const { store, sync } = useSession();
  const device = useDevice();
  return useMemo(() => {
    const key = gameKey(gameId);
    const isFinal = (): boolean => store.summaries.get(key)?.game?.status === 'final';
    return bind(commands, (change) => {
      const wasFinal = isFinal();
      const result = store.edit(key, change);
      if (!wasFinal && isFinal()) {
        if (device.state.settings.autoUpload) store.edit(key, uploadGame);
        sync.restart();
      }
      return result;
    });
  }, [store, sync, device, gameId, commands]);
}
