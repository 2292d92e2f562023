import type { ReactElement } from 'react';
import type { TeamRecord } from '../../engine/gameFilter';
import { t } from '../../i18n';
import { scoreText } from '../../i18n/playText';
import { Box, joinDetails, Text } from '../ui';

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
  const { won, lost, tied, live } = record;
  return (
    <Box flexDirection="row" flexWrap="wrap" justifyContent="center" columnGap="xxxl" paddingVertical="m">
      <Headline
        name={joinDetails([
          t(tied > 0 ? 'stats.recordWithTies' : 'stats.record'),
          live > 0 && t('stats.live', { count: live }),
        ])}
        value={(tied > 0 ? [won, lost, tied] : [won, lost]).join('–')}
      />
      <Headline name={t('stats.goals')} value={scoreText(record)} />
    </Box>
  );
}
