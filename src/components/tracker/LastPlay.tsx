import type { ReactElement } from 'react';
import { t } from '../../i18n';
import { Box, Icon, pageStyles, Press, Text, useAnnounce } from '../ui';
import { MAX_FONT_SCALE } from './sizes';

interface LastPlayProps {
  /** Null before the point's first play. */
  words: string | null;
  /** What the tracker waits for. */
  hint?: string;
  isUrgent?: boolean;
  onPress: () => void;
}

export function LastPlay({ words, hint, isUrgent = false, onPress }: LastPlayProps): ReactElement {
  const text = words ?? t('tracker.noPlayYet');
  useAnnounce(isUrgent ? hint : null);
  return (
    <Press
      role="button"
      label={t('tracker.lastPlay', { play: text })}
      disabled={words === null}
      hint={hint}
      staysLegible
      onPress={onPress}
      feedback="fill"
      variant="card"
      flex={1}
      minHeight={52}
      paddingHorizontal="m"
      alignItems="flex-end"
      justifyContent="center"
    >
      <Box
        style={pageStyles.sealed}
        justifyContent="center"
        paddingLeft="m"
        paddingRight="xxl"
        aria-live="polite"
      >
        <Text variant="strong" numberOfLines={hint ? 1 : 2} maxFontSizeMultiplier={1.1}>
          {text}
        </Text>
        {hint !== undefined && (
          <Text
            variant={isUrgent ? 'captionStrong' : 'caption'}
            color={isUrgent ? 'accent' : 'textSoft'}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {hint}
          </Text>
        )}
      </Box>
      {words !== null && <Icon name="pencil" size={16} color="textSoft" />}
    </Press>
  );
}
