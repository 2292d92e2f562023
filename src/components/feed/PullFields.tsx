import clamp from 'lodash/clamp';
import type { ReactElement } from 'react';
import { t } from '../../i18n';
import { hangText } from '../../i18n/playText';
import { MAX_HANG_MS, PULL_OUTCOMES, type Player } from '../../types/records';
import { PlayerPicker } from '../roster/PlayerPicker';
import { Box, Chip, Field, SegmentedControl, Text } from '../ui';
import type { PointFieldsProps } from './pointFields';

/** Where the steps start for a pull that has no time yet. */
const USUAL_HANG_MS = 5000;

interface PullFieldsProps extends PointFieldsProps {
  players: readonly Player[];
}

export function PullFields({ point, players, onChange }: PullFieldsProps): ReactElement {
  const { pullHangMs, pullOutcome } = point;
  const renderStep = (ms: number): ReactElement => (
    <Chip
      key={ms}
      label={t(ms < 0 ? 'feed.point.shorter' : 'feed.point.longer', { seconds: Math.abs(ms) / 1000 })}
      maxFontScale={1.2}
      onPress={() =>
        onChange({
          pullHangMs: clamp((pullHangMs ?? USUAL_HANG_MS) + ms, 0, MAX_HANG_MS),
          pullOutcome: pullOutcome === 'none' ? 'caught' : pullOutcome,
        })
      }
    />
  );
  return (
    <>
      <Field label={t('feed.point.pullOutcome')}>
        <SegmentedControl
          label={t('feed.point.pullOutcome')}
          options={PULL_OUTCOMES.map((value) => ({ value, label: t(`plays.pullOutcome.${value}`) }))}
          value={pullOutcome}
          onChange={(value) =>
            onChange({ pullOutcome: value, pullHangMs: value === 'none' ? null : pullHangMs })
          }
        />
      </Field>
      <Field label={t('feed.point.hang')}>
        <Box role="group" aria-label={t('feed.point.hang')} flexDirection="row" alignItems="center" gap="xs">
          {[-1000, -100].map(renderStep)}
          <Text variant="figure" flex={1} textAlign="center" maxFontSizeMultiplier={1} aria-live="polite">
            {hangText(pullHangMs)}
          </Text>
          {[100, 1000].map(renderStep)}
        </Box>
      </Field>
      {!point.startedOnOffense && (
        <Field label={t('feed.point.puller')}>
          <PlayerPicker
            label={t('feed.point.puller')}
            players={players}
            lineIds={point.lineup}
            value={point.pullerId}
            onChange={(pullerId) => onChange({ pullerId })}
          />
        </Field>
      )}
    </>
  );
}
