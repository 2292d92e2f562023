import type { ReactElement } from 'react';
import { countMatches, fitsRatio, type Ratio } from '../../engine/mixed';
import { t } from '../../i18n';
import type { Player } from '../../types/records';
import { Box, Icon, joinDetails, Text } from '../ui';
import { MAX_FONT_SCALE } from './sizes';

interface RatioCountProps {
  line: readonly Player[];
  ratio: Ratio;
}

export function RatioCount({ line, ratio }: RatioCountProps): ReactElement {
  const isOff = !fitsRatio(line, ratio);
  const count = t('tracker.line.ratioCount', {
    ...countMatches(line),
    fmpWanted: ratio.fmp,
    mmpWanted: ratio.mmp,
  });
  return (
    <Box flexDirection="row" alignItems="center" justifyContent="center" gap="xs" minHeight={20}>
      {isOff && <Icon name="warning" size={16} color="flag" />}
      <Text
        variant="captionStrong"
        color={isOff ? 'flag' : 'textSoft'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {joinDetails([isOff && t('tracker.line.offRatio'), count])}
      </Text>
    </Box>
  );
}
