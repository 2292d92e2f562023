import { ThemeProvider as RestyleProvider } from '@shopify/restyle';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { THEMES } from '../config/theme';
import { useDeviceValue } from './DeviceContext';

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const name = useDeviceValue('settings').theme;
  const theme = THEMES[name];

  useEffect(() => void setBackgroundColorAsync(theme.colors.page), [theme]);

  return (
    <RestyleProvider theme={theme}>
      <StatusBar style={name === 'dark' ? 'light' : 'dark'} />
      {children}
    </RestyleProvider>
  );
}
