import { useTapShield, useToast } from '../../components/ui';
import { likelyFix, retype, type PlayPlace } from '../../engine/repair';
import { useRepairs, useUndoDelete } from '../../hooks/useRepairs';
import { t } from '../../i18n';

/** Deletes a play, with a brief Undo. */
export function useDeletePlay(gameId: string): (actionId: string) => void {
  const { deletePlay } = useRepairs(gameId);
  const undoDelete = useUndoDelete();
  const toast = useToast();
  return (actionId) => {
    const deleted = deletePlay(actionId);
    if (!deleted) return;
    const undo = async (): Promise<void> => {
      if (!(await undoDelete(deleted))) toast({ message: t('feed.play.notRestored') });
    };
    toast({
      message: t('feed.play.deleted'),
      action: { label: t('common.undo'), onPress: () => void undo() },
    });
  };
}

/** Applies the likely fix for an amber play. */
export function useFixPlay(gameId: string): (place: PlayPlace) => void {
  const { editPlay, insertPlay } = useRepairs(gameId);
  const deletePlay = useDeletePlay(gameId);
  const shield = useTapShield();
  return (place) => {
    const { id, pointId } = place.play.action;
    const fix = likelyFix(place);
    shield();
    if (fix.kind === 'delete') deletePlay(id);
    else if (fix.kind === 'goalWasPass') editPlay(fix.goal.id, retype(fix.goal, 'pass'));
    else insertPlay(pointId, place.at, fix.play);
  };
}
