import type { ReactElement, ReactNode } from 'react';
import { Icon, type IconName } from './Icon';
import { Box, Text } from './restyle';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <Box flexGrow={1} alignItems="center" justifyContent="center" paddingHorizontal="l" paddingVertical="xxl">
      <Icon name={icon} size={52} color="textSoft" />
      <Text variant="heading" role="heading" aria-level={2} textAlign="center" marginTop="m">
        {title}
      </Text>
      <Text color="textSoft" textAlign="center" marginTop="xs" maxWidth={320}>
        {message}
      </Text>
      <Box marginTop="xl" gap="s" width="100%" maxWidth={300}>
        {children}
      </Box>
    </Box>
  );
}
