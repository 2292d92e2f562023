import { ThemeProvider } from '@shopify/restyle';
import type { ReactElement } from 'react';
import { THEMES } from '../../config/theme';
import { Button, EmptyState, Screen, type IconName } from '../ui';

interface HaltedProps {
  icon: IconName;
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
}

/** Stands in for the whole app, outside its providers. */
export function Halted({ actionLabel, onAction, ...state }: HaltedProps): ReactElement {
  return (
    <ThemeProvider theme={THEMES.standard}>
      <Screen>
        <EmptyState {...state}>
          <Button label={actionLabel} onPress={onAction} />
        </EmptyState>
      </Screen>
    </ThemeProvider>
  );
}
