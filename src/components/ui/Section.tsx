import type { ReactElement, ReactNode } from 'react';
import { Box, Text } from './restyle';

interface SectionProps {
  label: string;
  children?: ReactNode;
}

export function Section({ label, children }: SectionProps): ReactElement {
  return (
    <Box paddingTop="xl">
      <Text variant="label" role="heading" aria-level={2} marginBottom="s" marginHorizontal="xs">
        {label}
      </Text>
      {children}
    </Box>
  );
}
