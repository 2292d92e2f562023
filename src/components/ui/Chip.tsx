import type { ReactElement, ReactNode } from 'react';
import { TARGET } from '../../config/theme';
import { Icon, type IconName } from './Icon';
import { Press, type PressProps, type PressRole } from './Press';
import { Box, Text } from './restyle';

interface ChipProps extends Omit<PressProps, 'role' | 'children'> {
  role?: PressRole;
  icon?: IconName;
  maxFontScale?: number;
}

export function Chip({ label, role = 'button', icon, maxFontScale, ...press }: ChipProps): ReactElement {
  const ink = press.selected ? 'onFill' : 'text';
  return (
    <Press
      role={role}
      label={label}
      variant="pill"
      backgroundColor={press.selected ? 'accent' : 'card'}
      borderColor={press.selected ? 'accent' : 'outline'}
      minHeight={TARGET}
      minWidth={TARGET}
      maxWidth="100%"
      paddingHorizontal="m"
      flexDirection="row"
      alignItems="center"
      justifyContent="center"
      gap="xs"
      {...press}
    >
      <Text
        variant="captionStrong"
        color={ink}
        numberOfLines={1}
        flexShrink={1}
        maxFontSizeMultiplier={maxFontScale}
      >
        {label}
      </Text>
      {icon && <Icon name={icon} size={16} color={ink} />}
    </Press>
  );
}

interface ChipGroupProps {
  label: string;
  role?: 'group' | 'radiogroup';
  children: ReactNode;
}

export function ChipGroup({ label, role = 'group', children }: ChipGroupProps): ReactElement {
  return (
    <Box role={role} aria-label={label} flexDirection="row" flexWrap="wrap" gap="s">
      {children}
    </Box>
  );
}
