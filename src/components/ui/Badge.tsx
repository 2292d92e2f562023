import type { ReactElement, ReactNode } from 'react';
import type { Tone } from '../../config/theme';
import { Surface, Text } from './restyle';

interface BadgeProps {
  label: string;
  tone?: Tone;
  leading?: ReactNode;
}

export function Badge({ label, tone, leading }: BadgeProps): ReactElement {
  return (
    <Surface
      variant="pill"
      backgroundColor={tone ? `${tone}Tint` : 'muted'}
      borderColor={tone ?? 'border'}
      minHeight={22}
      paddingHorizontal="s"
      flexDirection="row"
      alignItems="center"
      gap="xs"
    >
      {leading}
      <Text variant="label" color={tone ?? 'textSoft'}>
        {label}
      </Text>
    </Surface>
  );
}
