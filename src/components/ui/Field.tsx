import type { ReactElement, ReactNode } from 'react';
import { Box, Text } from './restyle';
import { useAnnounce } from './useAnnounce';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A control with its label above and its hint or error below. */
export function Field({ label, hint, error, children }: FieldProps): ReactElement {
  useAnnounce(error);
  return (
    <Box marginTop="l" gap="xs">
      <Text variant="captionStrong">{label}</Text>
      {children}
      {error ? (
        <Text variant="caption" color="danger" role="alert">
          {error}
        </Text>
      ) : (
        hint !== undefined && <Text variant="caption">{hint}</Text>
      )}
    </Box>
  );
}
