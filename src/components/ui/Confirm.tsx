import { createContext, useContext, useState, type ReactElement, type ReactNode } from 'react';
import { Modal } from 'react-native';
import { t } from '../../i18n';
import { Button } from './Button';
import { Box, Surface, Text } from './restyle';
import { runWaiting, useToast } from './Toast';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
}

const ConfirmContext = createContext<(question: Question) => void>(() => undefined);

/** Asks before an action. `Alert.alert` does nothing in a browser, so the dialog is ours. */
export function useConfirm(): (question: Question) => void {
  return useContext(ConfirmContext);
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const [question, setQuestion] = useState<Question | null>(null);
  const toast = useToast();
  const handleCancel = (): void => setQuestion(null);
  const handleConfirm = (): void => {
    setQuestion(null);
    runWaiting(question?.onConfirm, toast);
  };
  return (
    <ConfirmContext value={setQuestion}>
      {children}
      {question && (
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          aria-label={question.title}
          onRequestClose={handleCancel}
        >
          <Box flex={1} backgroundColor="scrim" alignItems="center" justifyContent="center" padding="xl">
            <Surface variant="card" borderRadius="xl" padding="xl" gap="s" width="100%" maxWidth={380}>
              <Text variant="heading" role="heading" aria-level={2}>
                {question.title}
              </Text>
              <Text color="textSoft" marginBottom="m">
                {question.message}
              </Text>
              <Button
                kind={question.isDestructive ? 'danger' : 'primary'}
                label={question.confirmLabel}
                onPress={handleConfirm}
              />
              <Button
                kind="secondary"
                label={question.cancelLabel ?? t('common.cancel')}
                onPress={handleCancel}
              />
            </Surface>
          </Box>
        </Modal>
      )}
    </ConfirmContext>
  );
}
