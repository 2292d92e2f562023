import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../i18n';
import { Box, Text } from '../ui';
import { FieldArt } from './FieldArt';
import { Mark } from './Mark';

const MIN_HEIGHT = 64;
const SHARE_OF_WINDOW = 0.36;

/** Any lower and the play on the field would be cut off. */
const MIN_ART_HEIGHT = 170;

interface MastheadProps {
  /** The dark theme's accent is too bright to fill this much of the screen. */
  isDark: boolean;
}

/** The mark and name over a field. It takes the room that its siblings leave, down to a bar when the keyboard is up. */
export function Masthead({ isDark }: MastheadProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const screen = useWindowDimensions();
  const fullHeight = screen.height * SHARE_OF_WINDOW;
  const [height, setHeight] = useState(fullHeight);
  const hasArt = height - top >= MIN_ART_HEIGHT;
  const ink = isDark ? 'accent' : 'onFill';
  const lettering = isDark ? 'text' : 'onFill';
  return (
    <Box
      flexGrow={1}
      minHeight={top + MIN_HEIGHT}
      maxHeight={fullHeight}
      backgroundColor={isDark ? 'accentTint' : 'accent'}
      overflow="hidden"
      // In a browser, a screen that is covered measures zero.
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height || height)}
    >
      {hasArt && <FieldArt width={screen.width} height={height} color={ink} />}
      <Box
        position="absolute"
        top={hasArt ? 0 : top}
        bottom={0}
        width="100%"
        flexDirection={hasArt ? 'column' : 'row'}
        alignItems="center"
        justifyContent="center"
        columnGap="s"
      >
        <Mark size={hasArt ? 44 : 32} color={ink} />
        <Text variant="display" role="heading" color={lettering} allowFontScaling={false}>
          {t('common.appName')}
        </Text>
        {hasArt && (
          <Text variant="caption" color={lettering} maxFontSizeMultiplier={1.2}>
            {t('auth.tagline')}
          </Text>
        )}
      </Box>
    </Box>
  );
}
