import type { ReactElement } from 'react';
import { t } from '../../i18n';
import { Button, Screen, Text, TextField } from '../ui';
import { ReadFailure } from './ReadFailure';

const SHOWN_LINES = 8;

interface RosterSourceProps {
  pasted: string;
  error: Error | null;
  isReading: boolean;
  onPaste: (text: string) => void;
  onPreview: () => void;
  onChooseFile: () => void;
}

export function RosterSource({
  pasted,
  error,
  isReading,
  onPaste,
  onPreview,
  onChooseFile,
}: RosterSourceProps): ReactElement {
  return (
    <Screen
      title={t('imports.roster.title')}
      footer={<Button label={t('imports.roster.preview')} onPress={onPreview} />}
    >
      <Text color="textSoft" marginVertical="l">
        {t('imports.roster.intro')}
      </Text>
      <Button
        kind="secondary"
        icon="document-outline"
        label={t('imports.choose')}
        busy={isReading}
        onPress={onChooseFile}
      />
      {error && <ReadFailure error={error} />}
      <TextField
        label={t('imports.roster.paste')}
        hint={t('imports.roster.example')}
        value={pasted}
        onChangeText={onPaste}
        multiline
        numberOfLines={SHOWN_LINES}
        autoCorrect={false}
        autoCapitalize="words"
      />
    </Screen>
  );
}
