import type { ReactElement, ReactNode } from 'react';
import { t } from '../../i18n';
import { Box, Button, Screen, Text, useConfirm } from '../ui';

interface PreviewScreenProps {
  title: string;
  /** What the user should know before they confirm. */
  summary: string | false;
  importLabel: string;
  canImport: boolean;
  /** Starting over would lose something that the user entered. */
  isEdited: boolean;
  scroll?: boolean;
  onImport: () => void;
  onStartOver: () => void;
  children: ReactNode;
}

/** The last step before an import saves anything. */
export function PreviewScreen({
  summary,
  importLabel,
  canImport,
  isEdited,
  onImport,
  onStartOver,
  ...screen
}: PreviewScreenProps): ReactElement {
  const confirm = useConfirm();
  const askToStartOver = (): void =>
    confirm({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
      onConfirm: onStartOver,
    });
  const footer = (
    <>
      {summary !== false && (
        <Text variant="caption" textAlign="center" aria-live="polite">
          {summary}
        </Text>
      )}
      <Box flexDirection="row" gap="s">
        <Button
          kind="secondary"
          label={t('imports.startOver')}
          onPress={isEdited ? askToStartOver : onStartOver}
          flex={1}
        />
        <Button label={importLabel} disabled={!canImport} onPress={onImport} flex={2} />
      </Box>
    </>
  );
  return <Screen {...screen} footer={footer} />;
}
