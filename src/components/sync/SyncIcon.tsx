import type { ReactElement } from 'react';
import type { ColorName } from '../../config/theme';
import { t } from '../../i18n';
import type { SyncState } from '../../types/views';
import { Box, Icon, type IconName } from '../ui';

const LOOKS: Record<SyncState, { name: IconName; color: ColorName }> = {
  local: { name: 'phone-portrait-outline', color: 'textSoft' },
  uploading: { name: 'cloud-upload-outline', color: 'accent' },
  synced: { name: 'cloud-done-outline', color: 'textSoft' },
  failed: { name: 'cloud-offline', color: 'danger' },
};

export function SyncIcon({ state }: { state: SyncState }): ReactElement {
  return (
    <Box accessible role="img" aria-label={t(`sync.state.${state}`)}>
      <Icon {...LOOKS[state]} />
    </Box>
  );
}
