import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { t } from '../../i18n';
import { useConfirm } from './Confirm';

/**
 * Asks before a screen with unsaved input is left. Give the result the work that saves and leaves:
 * it runs once, however often Save is tapped, and the screen then goes unasked.
 */
export function useDiscardGuard(isDirty: boolean): (saveAndLeave: () => void) => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isSaved = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action);
    if (isSaved.current) return leave();
    confirm({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
      onConfirm: leave,
    });
  });

  return useCallback((saveAndLeave) => {
    if (isSaved.current) return;
    isSaved.current = true;
    saveAndLeave();
  }, []);
}
