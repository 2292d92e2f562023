import type { ReactElement } from 'react';
import { t } from '../../i18n';
import { Field, SegmentedControl } from '../ui';
import type { PointFieldsProps } from './pointFields';
import { sideText } from './pointText';

const ENDINGS = ['us', 'them', 'cutShort', 'open'] as const;

interface SideFieldsProps extends PointFieldsProps {
  /** A play decided the point, so its ending is changed by changing that play. */
  hasGoal: boolean;
}

export function SideFields({ point, hasGoal, onChange }: SideFieldsProps): ReactElement {
  const handleEnding = (ending: (typeof ENDINGS)[number]): void =>
    onChange({
      scoreOnly: ending === 'us' || ending === 'them' ? ending : null,
      cutShort: ending === 'cutShort',
    });
  return (
    <>
      <Field label={t('feed.point.side')}>
        <SegmentedControl
          label={t('feed.point.side')}
          options={[true, false].map((value) => ({ value, label: sideText({ startedOnOffense: value }) }))}
          value={point.startedOnOffense}
          onChange={(startedOnOffense) => onChange({ startedOnOffense })}
        />
      </Field>
      {!hasGoal && (
        <Field label={t('feed.point.ending')}>
          <SegmentedControl
            label={t('feed.point.ending')}
            options={ENDINGS.map((value) => ({ value, label: t(`feed.point.endings.${value}`) }))}
            value={point.scoreOnly ?? (point.cutShort ? 'cutShort' : 'open')}
            onChange={handleEnding}
          />
        </Field>
      )}
    </>
  );
}
