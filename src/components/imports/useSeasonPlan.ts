import xor from 'lodash/xor';
import { useState } from 'react';
import { findOnRoster, settleNames, type NameChoice, type NameMatch } from '../../csv/season/matches';
import { namesIn } from '../../csv/season/read';
import type { Season, SeasonGame } from '../../csv/season/types';
import type { TeamView } from '../../types/views';

export interface SeasonPlan {
  games: readonly SeasonGame[];
  /** For the names in those games only, so a game that is left out adds nobody. */
  matches: readonly NameMatch[];
  /** The user has matched a name by hand. */
  hasChoices: boolean;
  addsActive: boolean;
  setAddsActive: (addsActive: boolean) => void;
  toggleGame: (game: SeasonGame) => void;
  choose: (name: string, choice: NameChoice) => void;
}

/** What importing a season would save, as the user has adjusted it so far. */
export function useSeasonPlan(
  season: Season,
  newGames: readonly SeasonGame[],
  { team, players }: TeamView,
): SeasonPlan {
  const [games, setGames] = useState(newGames);
  const [choices, setChoices] = useState<ReadonlyMap<string, NameChoice>>(new Map());
  // Where a roster is already set up, a name that is not on it is most likely a former player.
  const [addsActive, setAddsActive] = useState(players.length === 0);
  const found = findOnRoster(team.id, season.names, players);
  const choiceOf = (name: string): NameChoice =>
    choices.get(name) ?? found.get(name) ?? { kind: 'new', active: addsActive };

  return {
    games,
    matches: settleNames(namesIn(games), choiceOf, players),
    hasChoices: choices.size > 0,
    addsActive,
    setAddsActive,
    toggleGame: (game) => setGames((chosen) => xor(chosen, [game])),
    choose: (name, choice) => setChoices((chosen) => new Map(chosen).set(name, choice)),
  };
}
