import { gameStats } from '../../src/engine/stats';
import { playText } from '../../src/i18n/playText';
import type { Draft } from '../../src/store/draft';
import { gameKey } from '../../src/store/ledger';
import { replayOf } from '../../src/store/views';
import type { Game } from '../../src/types/records';
import type { TeamBuilder } from './builders';
import { storeWith } from './stores';

/** A game in a real store, with ways to change it and to read it. Points are numbered from 1. */
export async function gameUnderRepair(team: TeamBuilder, { id }: Game) {
  const store = await storeWith(team);
  const key = gameKey(id);
  await store.load(key);
  const players = new Map(team.records.players.map((player) => [player.id, player]));
  const replay = () => replayOf(store.get(key));
  const outcome = (number: number) => replay().points[number - 1].outcome;
  return {
    store,
    key,
    replay,
    outcome,
    run: <Args extends unknown[], Result>(command: (draft: Draft, ...args: Args) => Result, ...args: Args) =>
      store.edit(key, (draft) => command(draft, ...args)),
    pointId: (number: number) => outcome(number).point.id,
    action: (number: number, at: number) => outcome(number).plays.at(at).action,
    words: (number: number) =>
      outcome(number).plays.map(({ action }) => playText(action, outcome(number), players)),
    flags: (number: number) => outcome(number).plays.map(({ flag }) => flag),
    statsOf: (initial: string) => gameStats(replay()).players[team.idOf(initial)],
  };
}
