import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { useState, type ReactElement } from 'react';
import { ErrorBoundary, getErrorMessage, type FallbackProps } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Halted } from './src/components/app/Halted';
import { FONTS } from './src/config/fonts';
import { DeviceProvider } from './src/context/DeviceContext';
import { ServicesContext } from './src/context/ServicesContext';
import { SessionProvider } from './src/context/SessionContext';
import { ThemeProvider } from './src/context/ThemeContext';
import { useWindowLock } from './src/hooks/useWindowLock';
import { t } from './src/i18n';
import { AppNavigator } from './src/navigation/AppNavigator';
import type { Services } from './src/services';

void preventAutoHideAsync();

// Offline, a request fails now. By default it would wait and fire on reconnect, long after the user gave up.
const REQUEST_DEFAULTS = { networkMode: 'always', retry: false } as const;

interface AppProps {
  /** Returns the same services each time. If it throws, the app shows why it cannot start. */
  getServices: () => Services;
}

function Providers({ getServices }: AppProps): ReactElement {
  const services = getServices();
  const [queryClient] = useState(
    () => new QueryClient({ defaultOptions: { queries: REQUEST_DEFAULTS, mutations: REQUEST_DEFAULTS } }),
  );
  const [hasFonts, fontError] = useFonts(FONTS);
  const hasWindow = useWindowLock(services.windowLock);

  if (!hasWindow) {
    return (
      <Halted
        icon="browsers-outline"
        title={t('common.otherTab.title')}
        message={t('common.otherTab.message')}
        actionLabel={t('common.otherTab.action')}
        onAction={services.windowLock.reclaim}
      />
    );
  }
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <DeviceProvider>
          <ThemeProvider>
            <SessionProvider>
              {(hasFonts || fontError) && <AppNavigator onReady={hideSplash} />}
            </SessionProvider>
          </ThemeProvider>
        </DeviceProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}

function CannotStart({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Halted
      icon="bandage-outline"
      title={t('common.cannotStart')}
      message={getErrorMessage(error) ?? ''}
      actionLabel={t('common.crash.retry')}
      onAction={resetErrorBoundary}
    />
  );
}

export function App({ getServices }: AppProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ErrorBoundary FallbackComponent={CannotStart} onError={hideSplash}>
          <Providers getServices={getServices} />
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
