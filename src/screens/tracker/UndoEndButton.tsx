import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/ui';
import { isUndoAmbiguous, lastLoggedAt } from '../../engine/replay';
import type { LiveGame } from '../../hooks/useGames';
import { useDeviceId, useTracking } from '../../hooks/useTracking';
import { t } from '../../i18n';

const OFFERED_MS = 10 * 60_000;

/** The tracker's Undo, on the recap of a game that has just ended on this device. */
export function UndoEndButton({ live: { replay } }: { live: LiveGame }): ReactElement | null {
  const { game, status } = replay;
  const navigation = useNavigation();
  const deviceId = useDeviceId();
  const { undo } = useTracking(game.id);
  const [openedAt] = useState(Date.now);
  const endedAt = game.endedAt ?? lastLoggedAt(replay) ?? 0;
  const endedBy =
    game.endedAt === null ? replay.points.at(-1)?.outcome.plays.at(-1)?.action.loggedBy : game.deviceId;
  const hasJustEnded = status === 'final' && endedBy === deviceId && openedAt - endedAt <= OFFERED_MS;
  if (!hasJustEnded || isUndoAmbiguous(replay)) return null;

  const handleUndo = (): void => {
    undo();
    navigation.dispatch(StackActions.popTo('Tracker', { gameId: game.id }));
  };
  return <Button kind="quiet" icon="arrow-undo" label={t('common.undo')} onPress={handleUndo} />;
}
