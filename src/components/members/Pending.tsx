import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Box, Spinner } from '../ui';

interface PendingProps {
  isPending: boolean;
  children: ReactNode;
}

/** Covers its controls with a spinner while the server works, so that two changes cannot overtake each other. */
export function Pending({ isPending, children }: PendingProps): ReactElement {
  return (
    <Box aria-busy={isPending}>
      <Box opacity={isPending ? 0.35 : 1}>{children}</Box>
      {isPending && (
        <Box style={StyleSheet.absoluteFill} collapsable={false}>
          <Spinner />
        </Box>
      )}
    </Box>
  );
}
