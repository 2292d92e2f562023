import sortBy from 'lodash/sortBy';
import xor from 'lodash/xor';
import { fillLine, lastLine, nextCall, workloads, type LineCall, type LineRules } from '../../engine/lines';
import { ratioFor } from '../../engine/mixed';
import type { GameReplay } from '../../engine/replay';
import { useStableHandler } from '../../components/ui';
import type { Player } from '../../types/records';

/** What the user has changed of the next point's call. The rest follows from the game. */
export type CallChanges = Partial<LineCall>;

export interface CallState {
  changes: CallChanges;
  onChange: (change: (changes: CallChanges) => CallChanges) => void;
}

interface LineCalling extends LineRules {
  call: LineCall;
  line: Player[];
  /** The active players, the likeliest first. The order holds while the line is picked. */
  roster: Player[];
  toggle: (playerId: string) => void;
  clear: () => void;
  fill: () => void;
  callUnit: (unit: 'O' | 'D') => void;
}

export function useLineCall(
  replay: GameReplay,
  players: readonly Player[],
  { changes, onChange }: CallState,
): LineCalling {
  const call = nextCall(replay, players, changes);
  const { startedOnOffense, majority } = call;
  const size = replay.game.playersOnField;
  const rules = { size, ratio: majority && ratioFor(size, majority), loads: workloads(replay) };

  const active = players.filter((player) => player.active);
  const opening = lastLine(replay, startedOnOffense);
  const line = active.filter(({ id }) => call.lineup.includes(id));
  const pick = (picked: Player[]): void =>
    onChange((now) => ({ ...now, lineup: picked.map(({ id }) => id) }));

  return {
    ...rules,
    call,
    line,
    roster: sortBy(
      active,
      ({ id }) => !opening.includes(id),
      (player) => player.line !== (startedOnOffense ? 'O' : 'D'),
    ),
    toggle: useStableHandler((id) =>
      onChange((now) => ({ ...now, lineup: xor(now.lineup ?? opening, [id]) })),
    ),
    clear: useStableHandler(() => pick([])),
    fill: useStableHandler(() => pick(fillLine(line, active, rules))),
    callUnit: useStableHandler((unit) => {
      const members = active.filter((player) => player.line === unit);
      pick(members.length > size ? fillLine([], members, rules) : members);
    }),
  };
}
