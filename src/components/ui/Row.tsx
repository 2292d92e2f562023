import type { ReactElement, ReactNode } from 'react';
import type { ColorName } from '../../config/theme';
import { Icon, type IconName } from './Icon';
import { Press, type PressRole } from './Press';
import { Box, Text } from './restyle';

type Detail = string | false | null | undefined;

export function joinDetails(details: readonly Detail[]): string {
  return details.filter(Boolean).join(' · ');
}

export interface RowProps {
  title: string;
  details?: readonly Detail[];
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  color?: ColorName;
  onPress?: () => void;
  /** Shown by default on a row that is a button. */
  chevron?: boolean;
  /** What a screen reader says, when the title is not enough. */
  label?: string;
  role?: PressRole;
  selected?: boolean;
  disabled?: boolean;
}

const layout = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: 'm',
  minHeight: 52,
  paddingHorizontal: 'l',
  paddingVertical: 's',
} as const;

export function Row({
  title,
  details = [],
  icon,
  leading,
  trailing,
  color = 'text',
  onPress,
  role = 'button',
  chevron = role === 'button',
  label = title,
  ...state
}: RowProps): ReactElement {
  const detail = joinDetails(details);
  const content = (
    <>
      {icon ? <Icon name={icon} color={color} /> : leading}
      <Box flex={1}>
        <Text color={color} numberOfLines={2}>
          {title}
        </Text>
        {detail !== '' && <Text variant="caption">{detail}</Text>}
      </Box>
      {trailing}
      {onPress && chevron && <Icon name="chevron-forward" size={18} color="textSoft" />}
    </>
  );
  if (!onPress) return <Box {...layout}>{content}</Box>;
  return (
    <Press role={role} label={label} hint={detail} onPress={onPress} feedback="fill" {...state} {...layout}>
      {content}
    </Press>
  );
}
