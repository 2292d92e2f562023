import type { ReactElement } from 'react';
import { t } from '../../i18n';
import { Box, Button } from '../ui';

interface SaveOrDeleteProps {
  onSave: () => void;
  onDelete: () => void;
}

export function SaveOrDelete({ onSave, onDelete }: SaveOrDeleteProps): ReactElement {
  return (
    <>
      <Button kind="quietDanger" icon="trash-outline" label={t('common.delete')} onPress={onDelete} />
      <Button flex={1} isInstant label={t('common.save')} onPress={onSave} />
    </>
  );
}

interface InsertButtonsProps {
  subject: 'play' | 'point';
  /** These leave the sheet, so they wait while it has unsaved changes. */
  disabled: boolean;
  /** 0 is before the subject and 1 after it. */
  onInsert: (offset: 0 | 1) => void;
}

export function InsertButtons({ subject, disabled, onInsert }: InsertButtonsProps): ReactElement {
  const button = { kind: 'secondary', flex: 1, disabled } as const;
  return (
    <Box flexDirection="row" gap="s" marginTop="l">
      <Button {...button} label={t(`feed.${subject}.insertBefore`)} onPress={() => onInsert(0)} />
      <Button {...button} label={t(`feed.${subject}.insertAfter`)} onPress={() => onInsert(1)} />
    </Box>
  );
}
