import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Text } from './restyle';
import { useAnnounce } from './useAnnounce';

const UNSEEN = { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 } as const;

/** Unseen text that a screen reader says whenever it changes. */
export function Announcement({ text }: { text: string }): ReactElement | null {
  useAnnounce(text);
  if (Platform.OS !== 'web') return null;
  return (
    <Text aria-live="polite" style={UNSEEN}>
      {text}
    </Text>
  );
}
