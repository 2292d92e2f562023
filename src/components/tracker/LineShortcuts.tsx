import type { ReactElement } from 'react';
import { t } from '../../i18n';
import { Box, Chip } from '../ui';
import { MAX_FONT_SCALE, TRACKER_CHIP } from './sizes';

interface LineShortcutsProps {
  canClear: boolean;
  canFill: boolean;
  hasOLine: boolean;
  hasDLine: boolean;
  onClear: () => void;
  onUnit: (line: 'O' | 'D') => void;
  onFill: () => void;
}

const chip = { ...TRACKER_CHIP, flex: 1, maxFontScale: MAX_FONT_SCALE };

export function LineShortcuts({
  canClear,
  canFill,
  hasOLine,
  hasDLine,
  onClear,
  onUnit,
  onFill,
}: LineShortcutsProps): ReactElement {
  return (
    <Box flexDirection="row" gap="xs">
      <Chip {...chip} label={t('tracker.line.clear')} disabled={!canClear} onPress={onClear} />
      <Chip {...chip} label={t('common.line.O')} disabled={!hasOLine} onPress={() => onUnit('O')} />
      <Chip {...chip} label={t('common.line.D')} disabled={!hasDLine} onPress={() => onUnit('D')} />
      <Chip {...chip} label={t('tracker.line.fill')} disabled={!canFill} onPress={onFill} />
    </Box>
  );
}
