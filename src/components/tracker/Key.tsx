import type { ReactElement, ReactNode } from 'react';
import { TRACKER_TARGET, type Tone } from '../../config/theme';
import { Box, Icon, Press, Text, type IconName } from '../ui';
import { MAX_FONT_SCALE } from './sizes';

/** A longer title fills its key already, and cannot grow with the system's text size. */
const FULL_WIDTH_LETTERS = 8;

interface KeyProps {
  title: string;
  /** What a screen reader says, when the title is not enough. */
  label?: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  /** Drawn solid, as a main action or one that waits for a player. */
  isFilled?: boolean;
  disabled?: boolean;
  /** Its share of the row. */
  flex?: number;
  onPress: () => void;
}

/** One of the tracker's large buttons. */
export function Key({
  title,
  label = title,
  detail,
  icon,
  tone,
  isFilled = false,
  disabled,
  flex = 1,
  onPress,
}: KeyProps): ReactElement {
  const wraps = title.includes(' ');
  const ink = isFilled ? 'onFill' : (tone ?? 'text');
  return (
    <Press
      role="button"
      label={label}
      disabled={disabled}
      hint={detail}
      isInstant
      staysLegible={detail !== undefined}
      borderStyle={disabled && detail ? 'dashed' : 'solid'}
      onPress={onPress}
      variant="control"
      flex={flex}
      minWidth={TRACKER_TARGET}
      minHeight={TRACKER_TARGET}
      alignItems="center"
      justifyContent="center"
      backgroundColor={isFilled ? (tone ?? 'text') : tone ? `${tone}Tint` : 'card'}
      borderColor={tone ?? 'outline'}
    >
      {icon && <Icon name={icon} color={ink} />}
      <Text
        variant={detail ? 'subheading' : 'captionStrong'}
        color={ink}
        textAlign="center"
        numberOfLines={wraps ? 2 : 1}
        paddingHorizontal={wraps ? 's' : 'none'}
        maxFontSizeMultiplier={title.length > FULL_WIDTH_LETTERS && !detail ? 1 : MAX_FONT_SCALE}
      >
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" color={ink} numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {detail}
        </Text>
      )}
    </Press>
  );
}

interface KeyRowProps {
  gap?: 'xs' | 's';
  children: ReactNode;
}

export function KeyRow({ gap = 'xs', children }: KeyRowProps): ReactElement {
  return (
    <Box flex={1} flexDirection="row" gap={gap}>
      {children}
    </Box>
  );
}
