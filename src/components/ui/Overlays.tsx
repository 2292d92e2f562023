import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { ConfirmProvider } from './Confirm';
import { TapShieldProvider } from './TapShield';
import { ToastProvider } from './Toast';

/** Hosts whatever is drawn over the screens, the outermost on top. */
export function Overlays({ children }: { children: ReactNode }): ReactElement {
  return (
    <TapShieldProvider>
      <ConfirmProvider>
        <ToastProvider>
          <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
        </ToastProvider>
      </ConfirmProvider>
    </TapShieldProvider>
  );
}
