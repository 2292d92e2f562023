import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { t } from '../../i18n';
import { Box, useTheme } from './restyle';

export function Spinner(): ReactElement {
  return (
    <Box flexGrow={1} alignItems="center" justifyContent="center" padding="xxl">
      <ActivityIndicator size="large" color={useTheme().colors.accent} aria-label={t('common.loading')} />
    </Box>
  );
}
