import type { ReactElement } from 'react';
import type { PlayerCounts } from '../../engine/counts';
import { readings, TAG_STATS } from '../../engine/measures';
import { t } from '../../i18n';
import { TAGS } from '../../types/records';
import { Section } from '../ui';
import { StatTiles } from './StatTiles';

export function TagSummary({ counts }: { counts: PlayerCounts }): ReactElement {
  return (
    <Section label={t('stats.tags')}>
      <StatTiles readings={readings(TAG_STATS, TAGS, counts)} perRow={TAGS.length} />
    </Section>
  );
}
