import type { Dice } from '../../dev/demo/dice';
import { conformPlay } from '../../src/engine/legality';
import { endGame, replayIn, resumeGame, updateGame } from '../../src/store/commands/games';
import { updatePlayer } from '../../src/store/commands/players';
import {
  deletePlay,
  deletePoint,
  editPlay,
  editPoint,
  insertPlay,
  insertScoreOnlyPoint,
} from '../../src/store/commands/repairs';
import { resolveRivalPoints, resolveRivalRuns } from '../../src/store/commands/rivals';
import { giveDisc, logPlay, startPoint, undo } from '../../src/store/commands/tracking';
import type { Draft } from '../../src/store/draft';
import { recordsIn } from '../../src/store/ledger';
import { ACTION_TYPES, MARK_STATUSES, POSITIONS } from '../../src/types/records';

const word = (dice: Dice) => `Name ${dice.between(1, 1e6)}`;

function track(draft: Draft, dice: Dice, lineup: string[]) {
  startPoint(draft, { lineup, startedOnOffense: dice.chance(0.5), majority: null });
  for (let tap = dice.between(1, 3); tap > 0; tap -= 1) giveDisc(draft, dice.pick(lineup));
  logPlay(draft, dice.pick(ACTION_TYPES), dice.pick(lineup));
}

/** One thing that a statistician might do to a game. */
export function editGame(draft: Draft, dice: Dice, lineup: string[]) {
  const { points, game } = replayIn(draft);
  if (points.length === 0 || dice.chance(0.4)) return track(draft, dice, lineup);
  if (dice.chance(0.01)) return draft.remove('games', game);
  const { point, plays } = dice.pick(points).outcome;
  const actionId = plays.length > 0 ? dice.pick(plays).action.id : '';
  const play = conformPlay({
    type: dice.pick(ACTION_TYPES),
    actorId: lineup[0],
    receiverId: dice.pick(lineup.slice(1)),
  });
  dice.pick([
    () => undo(draft),
    () => editPlay(draft, actionId, play),
    () => deletePlay(draft, actionId),
    () => insertPlay(draft, point.id, dice.between(0, plays.length), play),
    () =>
      editPoint(
        draft,
        point.id,
        dice.chance(0.5) ? { pullerId: dice.pick(lineup) } : { pullHangMs: dice.between(0, 9000) },
      ),
    () =>
      dice.chance(0.5)
        ? deletePoint(draft, point.id)
        : insertScoreOnlyPoint(draft, dice.between(0, points.length), 'them'),
    () => updateGame(draft, dice.chance(0.5) ? { opponent: word(dice) } : { tournament: word(dice) }),
    () => (game.endedAt === null ? endGame(draft) : resumeGame(draft)),
    () => [resolveRivalPoints(draft, point.id), resolveRivalRuns(draft, point.id)],
  ])();
}

export function editRoster(draft: Draft, dice: Dice, lineup: string[]) {
  updatePlayer(
    draft,
    dice.pick(lineup.slice(0, 2)),
    dice.chance(0.5) ? { name: word(dice) } : { position: dice.pick(POSITIONS) },
  );
}

export function editAttendance(draft: Draft, dice: Dice, [playerId]: string[]) {
  const session = recordsIn(draft.ledger, 'sessions').find(({ deleted }) => !deleted);
  if (!session) {
    const { id } = draft.create('sessions', { date: '2026-06-14', type: 'practice', note: '', createdAt: 1 });
    draft.create('marks', { sessionId: id, playerId, status: 'present' }, `${id}_${playerId}`);
  } else if (dice.chance(0.2)) draft.remove('sessions', session);
  else
    for (const mark of recordsIn(draft.ledger, 'marks', session.id))
      draft.update('marks', mark, { status: dice.pick(MARK_STATUSES) });
}
