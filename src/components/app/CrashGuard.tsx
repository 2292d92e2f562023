import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { t } from '../../i18n';
import { Button, EmptyState, Screen } from '../ui';

function CrashedScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen>
      <EmptyState icon="bandage-outline" title={t('common.crash.title')} message={t('common.crash.message')}>
        <Button label={t('common.crash.retry')} onPress={resetErrorBoundary} />
        {navigation.canGoBack() && (
          <Button kind="secondary" label={t('common.crash.leave')} onPress={() => navigation.goBack()} />
        )}
      </EmptyState>
    </Screen>
  );
}

/** A navigator's `screenLayout`. The store lives above it, so a screen that throws takes no data with it. */
export function guardScreen({ children }: { children: ReactElement }): ReactElement {
  return <ErrorBoundary FallbackComponent={CrashedScreen}>{children}</ErrorBoundary>;
}
