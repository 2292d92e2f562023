import type { ReactElement } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Box, Text, useAnnounce } from '../../components/ui';
import { useIsSaveFailing } from '../../hooks/useSync';
import { t } from '../../i18n';

/** Stands above every screen for as long as the device refuses a write. */
export function SaveFailureBanner(): ReactElement | null {
  const message = useIsSaveFailing() ? t('sync.saveFailing') : null;
  useAnnounce(message);
  if (!message) return null;
  return (
    <Box backgroundColor="danger">
      <SafeAreaView edges={['top', 'left', 'right']}>
        <Text
          role="alert"
          variant="captionStrong"
          color="onFill"
          textAlign="center"
          padding="xs"
          maxFontSizeMultiplier={1.2}
        >
          {message}
        </Text>
      </SafeAreaView>
    </Box>
  );
}
