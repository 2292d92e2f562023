import { t } from '.';
import { isTheirCallahan } from '../engine/legality';
import { isDroppedPull, type PointOutcome } from '../engine/point';
import type { Action, Player, PlayerRef } from '../types/records';
import type { PlayersById } from '../types/views';

export function playerName(players: PlayersById, id: PlayerRef): string {
  return (id === null ? undefined : players.get(id)?.name) ?? t('common.unknownPlayer');
}

/** Number and name, which tells two players of one name apart. */
export function playerLabel(player: Player | undefined): string {
  return player ? `${player.number} ${player.name}` : t('common.unknownPlayer');
}

/** A play in words, without its tags. */
export function playText(action: Action, outcome: PointOutcome, players: PlayersById): string {
  const kind = isTheirCallahan(action)
    ? 'theirCallahan'
    : isDroppedPull(outcome, action)
      ? 'droppedPull'
      : action.type;
  return t(`plays.words.${kind}`, {
    actor: playerName(players, action.actorId),
    receiver: playerName(players, action.receiverId),
  });
}

export function scoreText({ scoreUs, scoreThem }: { scoreUs: number; scoreThem: number }): string {
  return t('common.score', { us: scoreUs, them: scoreThem });
}

export function hangText(ms: number | null): string {
  return ms === null ? t('common.none') : t('common.seconds', { seconds: (ms / 1000).toFixed(1) });
}

/** A name that fits a tracker button: "Theo L." */
export function shortName(name: string): string {
  const [first = name, ...rest] = name.split(/\s+/);
  const [initial] = rest.at(-1) ?? '';
  return name.length <= 10 || !initial ? name : `${first} ${initial}.`;
}
