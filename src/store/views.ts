import sortBy from 'lodash/sortBy';
import { replayGame, type GameReplay } from '../engine/replay';
import type { TeamView } from '../types/views';
import { memoizeWeak } from '../utils/memoize';
import { recordsIn, type Ledger, type Stored } from './ledger';

/** Null until the game's own record is here, and once it is deleted. */
export const replayOf = memoizeWeak((ledger: Ledger): GameReplay | null => {
  const [game] = recordsIn(ledger, 'games');
  if (!game || game.deleted) return null;
  return replayGame({ game, points: recordsIn(ledger, 'points'), actions: ledger.records.actions });
});

const rosterOf = memoizeWeak((records: readonly Stored<'players'>[]) => {
  const players = sortBy(
    records.filter(({ deleted }) => !deleted),
    ['number', 'name'],
  );
  return { players, playersById: new Map(players.map((player) => [player.id, player])) };
});

/** Null unless the user is a member and the team's first sync is over. */
export const teamViewOf = memoizeWeak((ledger: Ledger): TeamView | null => {
  const [team] = recordsIn(ledger, 'teams');
  const { role, playerId = null, inviteCode = null, downloaded } = ledger.notes;
  if (!team || team.deleted || !role || !downloaded) return null;
  return { team, role, playerId, inviteCode, ...rosterOf(recordsIn(ledger, 'players')) };
});
