import type { ReactElement } from 'react';
import { t } from '../../i18n';
import { Box, SegmentedControl, Text } from '../ui';

interface RosterFilterProps {
  /** How many players the filter lets through. */
  count: number;
  showsActive: boolean;
  onChange: (showsActive: boolean) => void;
}

export function RosterFilter({ count, showsActive, onChange }: RosterFilterProps): ReactElement {
  return (
    <Box flexDirection="row" alignItems="center" marginTop="l" marginBottom="s">
      <Text variant="label" role="heading" aria-level={2} flex={2} marginHorizontal="xs">
        {t('teams.players', { count })}
      </Text>
      <Box flex={3}>
        <SegmentedControl
          label={t('roster.filter.label')}
          options={[
            { value: true, label: t('roster.filter.active') },
            { value: false, label: t('roster.filter.inactive') },
          ]}
          value={showsActive}
          onChange={onChange}
        />
      </Box>
    </Box>
  );
}
