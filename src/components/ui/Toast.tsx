import { createContext, useContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TARGET } from '../../config/theme';
import { t } from '../../i18n';
import { pageStyles } from './layout';
import type { NoticeAction } from './Notice';
import { Press } from './Press';
import { Box, Text } from './restyle';
import { useAnnounce } from './useAnnounce';

const SHOWN_MS = 3000;
const SHOWN_WITH_ACTION_MS = 7000;

/** Clears a screen's footer and the tab bar. */
const LIFT = 84;

interface ToastContent {
  message: string;
  action?: NoticeAction;
}

const ToastContext = createContext<(toast: ToastContent) => void>(() => undefined);

/** Shows a brief message. It outlives the screen that showed it, and so must its action. */
export function useToast(): (toast: ToastContent) => void {
  return useContext(ToastContext);
}

/** Runs an action that has waited for the user, and says so if its subject or their role went meanwhile. */
export function runWaiting(action: (() => void) | undefined, toast: (toast: ToastContent) => void): void {
  try {
    action?.();
  } catch {
    toast({ message: t('common.tooLate') });
  }
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ToastContent | null>(null);
  const insets = useSafeAreaInsets();
  useAnnounce(toast?.message);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => setToast(null), toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const handleAction = (): void => {
    setToast(null);
    runWaiting(toast?.action?.onPress, setToast);
  };

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <Box
          position="absolute"
          bottom={insets.bottom + LIFT}
          style={[pageStyles.column, !toast.action && pageStyles.untouchable]}
        >
          <Box role="status" flexDirection="row" alignItems="center" backgroundColor="text" borderRadius="m">
            <Text color="onFill" flex={1} paddingHorizontal="l" paddingVertical="m">
              {toast.message}
            </Text>
            {toast.action && (
              <Press
                role="button"
                label={toast.action.label}
                onPress={handleAction}
                minHeight={TARGET}
                paddingHorizontal="l"
                justifyContent="center"
              >
                <Text variant="strong" color="onFill" textDecorationLine="underline">
                  {toast.action.label}
                </Text>
              </Press>
            )}
          </Box>
        </Box>
      )}
    </ToastContext>
  );
}
