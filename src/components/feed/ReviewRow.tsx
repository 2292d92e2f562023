import type { ReactElement } from 'react';
import { TARGET } from '../../config/theme';
import { Box, Press, Text } from '../ui';

interface ReviewRowProps {
  reason: string;
  fixLabel: string;
  onFix?: () => void;
}

/** Why something is amber and, for an editor, the way to put it right. */
export function ReviewRow({ reason, fixLabel, onFix }: ReviewRowProps): ReactElement {
  return (
    <Box
      flex={1}
      flexDirection="row"
      alignItems="center"
      gap="m"
      paddingHorizontal="m"
      backgroundColor="flagTint"
    >
      <Text variant="caption" color="flag" flex={1} numberOfLines={3}>
        {reason}
      </Text>
      {onFix && (
        <Press
          role="button"
          label={fixLabel}
          onPress={onFix}
          backgroundColor="flag"
          borderRadius="m"
          minHeight={TARGET}
          maxWidth="38%"
          paddingHorizontal="m"
          justifyContent="center"
        >
          <Text variant="captionStrong" color="onFill" textAlign="center" numberOfLines={2}>
            {fixLabel}
          </Text>
        </Press>
      )}
    </Box>
  );
}
