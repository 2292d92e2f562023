import type { ReactElement, ReactNode } from 'react';
import { ConfirmProvider } from './Confirm';
import { SheetHost } from './SheetHost';
import { TapShieldProvider } from './TapShield';
import { ToastProvider } from './Toast';

/** Hosts whatever is drawn over the screens, the outermost on top. */
export function Overlays({ children }: { children: ReactNode }): ReactElement {
  return (
    <TapShieldProvider>
      <ToastProvider>
        <ConfirmProvider>
          <SheetHost>{children}</SheetHost>
        </ConfirmProvider>
      </ToastProvider>
    </TapShieldProvider>
  );
}
