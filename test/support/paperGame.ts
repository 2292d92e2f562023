import type { Game } from '../../src/types/records';
import type { TeamBuilder } from './builders';

/** A 5–3 game small enough to work out on paper, with every kind of play and of point in it. */
export function paperGame(team: TeamBuilder, fields: Partial<Game> = {}) {
  return team.game(
    [
      'O A>B goal:B>C+huck+sky',
      {
        plays: 'D(HIJKLMN) block:H+layout I>J goal:J>K',
        pullerId: team.idOf('H'),
        pullHangMs: 6100,
        pullOutcome: 'caught',
      },
      { plays: 'D(HIJKLMN) callahan:L', pullHangMs: 3900, pullOutcome: 'landed' },
      {
        plays: 'D(HIJKLMN) turn throwaway:I+huck turn stall:I concede',
        pullHangMs: 9000,
        pullOutcome: 'brick',
      },
      'O drop:A>B concede',
      'O(ABCDEFH) throwaway:A block:H A>? goal:?>C',
      'D(HIJKLMN) concede',
      { plays: 'O()', scoreOnly: 'us' },
    ],
    { gameTo: 5, halfAtScore: 3, ...fields },
  );
}
