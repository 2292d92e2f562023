import type { ReactElement } from 'react';
import { TARGET } from '../../../config/theme';
import type { Direction } from '../../../engine/ranking';
import { t } from '../../../i18n';
import { Box, Icon, Press, Text } from '../../ui';
import { MAX_FONT_SCALE } from './tableStyles';

interface SortButtonProps {
  name: string;
  short: string;
  /** Null unless the table is sorted by this column. */
  direction: Direction | null;
  onPress: () => void;
}

export function SortButton({ name, short, direction, onPress }: SortButtonProps): ReactElement {
  return (
    <Press
      role="button"
      label={t('stats.table.sortBy', { name })}
      selected={direction !== null}
      onPress={onPress}
      feedback="fill"
      height={TARGET}
      alignItems="center"
      justifyContent="center"
    >
      <Text variant="small" color={direction ? 'accent' : 'textSoft'} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {short}
      </Text>
      {direction && (
        <Box position="absolute" bottom={2}>
          <Icon name={direction === 'desc' ? 'caret-down' : 'caret-up'} size={11} color="accent" />
        </Box>
      )}
    </Press>
  );
}
