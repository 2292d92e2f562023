import type { ReactElement } from 'react';
import { ACTION_RULES, type PlayDetails } from '../../engine/legality';
import type { PointOutcome } from '../../engine/point';
import { t } from '../../i18n';
import type { Action, Player } from '../../types/records';
import { PlayerPicker } from '../roster/PlayerPicker';
import { Button, Sheet } from '../ui';

interface QuickFixSheetProps {
  action: Action;
  outcome: PointOutcome;
  players: readonly Player[];
  onFix: (details: PlayDetails) => void;
  onMore: () => void;
  onClose: () => void;
}

/** Corrects the player who was tapped last. */
export function QuickFixSheet({
  action,
  outcome,
  players,
  onFix,
  onMore,
  onClose,
}: QuickFixSheetProps): ReactElement {
  const { hasReceiver, actor } = ACTION_RULES[action.type];
  const title = t(`tracker.fix.${hasReceiver ? 'receiver' : (actor ?? 'thrower')}`);
  const field = hasReceiver ? 'receiverId' : 'actorId';
  const previous = outcome.plays.at(-2)?.action;
  const fedBy = hasReceiver ? action.actorId : previous?.type === 'pass' ? previous.actorId : null;
  return (
    <Sheet title={title} onClose={onClose}>
      <PlayerPicker
        label={title}
        players={players}
        lineIds={outcome.played}
        value={action[field]}
        disabledId={fedBy}
        onChange={(id) => onFix({ ...action, [field]: id })}
      />
      <Button kind="quiet" label={t('tracker.fix.more')} marginTop="m" onPress={onMore} />
    </Sheet>
  );
}
