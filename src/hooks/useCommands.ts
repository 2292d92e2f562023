import mapValues from 'lodash/mapValues';
import { useMemo } from 'react';
import { useSession } from '../context/SessionContext';
import type { Draft } from '../store/draft';
import type { LedgerKey } from '../store/ledger';

type Command = (draft: Draft, ...args: never[]) => unknown;

export type Bound<Commands> = {
  [Name in keyof Commands]: Commands[Name] extends (draft: Draft, ...args: infer Args) => infer Result
    ? (...args: Args) => Result
    : never;
};

/** Binds store commands to a ledger that is in memory. Each call is one change. */
export function useCommands<Commands extends Record<string, Command>>(
  key: LedgerKey,
  commands: Commands,
): Bound<Commands> {
  const { store } = useSession();
  return useMemo(() => {
    const bind =
      (command: Command) =>
      (...args: never[]) =>
        store.edit(key, (draft) => command(draft, ...args));
    return mapValues(commands, bind) as Bound<Commands>;
  }, [store, key, commands]);
}
