import type { ReactElement } from 'react';
import { t } from '../../i18n';
import { EmptyState } from '../ui';

export function NoPlayerStats(): ReactElement {
  return (
    <EmptyState
      icon="people-outline"
      title={t('stats.table.empty.title')}
      message={t('stats.table.empty.message')}
    />
  );
}
