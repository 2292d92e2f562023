import type { ReactElement } from 'react';
import type { TeamRecord } from '../../engine/gameFilter';
import { t } from '../../i18n';
import { scoreText } from '../../i18n/playText';
import { Box, Text } from '../ui';

function Headline({ name, value }: { name: string; value: string }): ReactElement {
  return (
    <Box accessible role="group" aria-label={t('stats.reading', { name, value })} alignItems="center">
      <Text variant="scoreSmall" allowFontScaling={false}>
        {value}
      </Text>
      <Text variant="small">{name}</Text>
    </Box>
  );
}

export function RecordHeader({ record }: { record: TeamRecord }): ReactElement {
  const { won, lost, tied } = record;
  return (
    <Box flexDirection="row" flexWrap="wrap" justifyContent="center" columnGap="xxxl" paddingVertical="m">
      <Headline
        name={t(tied > 0 ? 'stats.recordWithTies' : 'stats.record')}
        value={(tied > 0 ? [won, lost, tied] : [won, lost]).join('–')}
      />
      <Headline name={t('stats.goals')} value={scoreText(record)} />
    </Box>
  );
}
