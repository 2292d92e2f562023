import sortBy from 'lodash/sortBy';
import { freeNumbers } from '../../engine/roster';
import type { Player } from '../../types/records';
import { nameKey } from '../cells';
import { importedPlayerId } from '../ids';

/** Whom a name in a season file stands for. */
export type NameChoice =
  | { kind: 'player'; player: Player; isGuess?: boolean }
  | { kind: 'new'; active: boolean }
  | { kind: 'unknown' };

/** A choice that is ready to save: a new player has a number. */
export type NameMatch = { name: string } & (
  Exclude<NameChoice, { kind: 'new' }> | { kind: 'new'; active: boolean; number: number }
);

function wordsOf(name: string): string[] {
  return nameKey(name)
    .split(/[ .,]+/)
    .filter(Boolean);
}

/** "Maya", "Okafor" and "Maya O." are all short for Maya Okafor. */
function isShortFor(short: readonly string[], full: readonly string[]): boolean {
  const rest = full.filter((word) => !short.includes(word));
  const isPart = (word: string): boolean => full.includes(word) || rest.some((other) => other[0] === word);
  return rest.length < full.length && short.every(isPart);
}

/**
 * The names that belong to someone on the roster. A player who came from an earlier import is found even
 * after a renaming. A short name is only guessed where it fits one player, and no other name fits them.
 */
export function findOnRoster(
  teamId: string,
  names: readonly string[],
  players: readonly Player[],
): Map<string, NameChoice> {
  const roster = sortBy(players, ({ active }) => !active).map((player) => ({
    player,
    key: nameKey(player.name),
    words: wordsOf(player.name),
  }));
  const found = new Map<string, NameChoice>();
  const unclaimed = new Set(roster);
  for (const name of names) {
    const id = importedPlayerId(teamId, name);
    const key = nameKey(name);
    const entry =
      roster.find(({ player }) => player.name === name) ??
      roster.find(({ player }) => player.id === id) ??
      roster.find((other) => other.key === key);
    if (!entry) continue;
    const hasNamesake = roster.some((other) => other !== entry && other.player.name === entry.player.name);
    found.set(name, { kind: 'player', player: entry.player, isGuess: hasNamesake });
    unclaimed.delete(entry);
  }

  const fits = names
    .filter((name) => !found.has(name))
    .flatMap((name) => {
      const short = wordsOf(name);
      return [...unclaimed]
        .filter(({ words }) => isShortFor(short, words))
        .map(({ player }) => ({ name, player }));
    });
  for (const { name, player } of fits) {
    const isOnlyFit = fits.filter((fit) => fit.name === name || fit.player === player).length === 1;
    if (isOnlyFit) found.set(name, { kind: 'player', player, isGuess: true });
  }
  return found;
}

/** Gives each new player a free number, the active ones first. Once none is left, the rest are archived. */
export function settleNames(
  names: readonly string[],
  choiceOf: (name: string) => NameChoice,
  players: readonly Player[],
): NameMatch[] {
  const chosen = names.map((name) => ({ name, ...choiceOf(name) }));
  const newcomers = sortBy(
    chosen.filter((choice) => choice.kind === 'new'),
    ({ active }) => !active,
  );
  // An archived player's number goes last, so that they can still be restored to it.
  const numbers = sortBy(
    freeNumbers(players),
    (free) => free === 0 || players.some(({ number }) => number === free),
  );
  return chosen.map((choice) => {
    if (choice.kind !== 'new') return choice;
    const number = numbers[newcomers.indexOf(choice)];
    return { ...choice, active: choice.active && number !== undefined, number: number ?? 0 };
  });
}
