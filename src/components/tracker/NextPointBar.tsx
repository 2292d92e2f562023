import type { ReactElement } from 'react';
import type { Ratio } from '../../engine/mixed';
import { t } from '../../i18n';
import { Box, Chip, Icon } from '../ui';
import { TRACKER_CHIP } from './sizes';
import { Countdown } from './Timers';

interface NextPointBarProps {
  isOnOffense: boolean;
  ratio: Ratio | null;
  /** When the last point ended: null while it is in play, and undefined before the first. */
  countdownFrom: number | null | undefined;
  onSwitchSide: () => void;
  onSwitchRatio: () => void;
}

export function NextPointBar({
  isOnOffense,
  ratio,
  countdownFrom,
  onSwitchSide,
  onSwitchRatio,
}: NextPointBarProps): ReactElement {
  const chip = { ...TRACKER_CHIP, icon: 'swap-horizontal', flexShrink: 1, maxFontScale: 1.1 } as const;
  return (
    <Box flexDirection="row" alignItems="center" gap="xs">
      <Chip
        {...chip}
        label={t(isOnOffense ? 'games.form.theyPull' : 'games.form.wePull')}
        onPress={onSwitchSide}
      />
      {ratio && (
        <Chip
          {...chip}
          label={t('tracker.line.ratio', ratio)}
          disabled={ratio.fmp === ratio.mmp}
          staysLegible
          onPress={onSwitchRatio}
        />
      )}
      <Box flex={1} />
      {countdownFrom !== undefined && (
        <>
          <Icon name="timer-outline" color="textSoft" />
          <Countdown key={countdownFrom} since={countdownFrom} />
        </>
      )}
    </Box>
  );
}
