import type { ReactElement } from 'react';
import { Icon, Press, Text, type IconName } from '../ui';

interface ShortcutProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** A tile that shares a row with its neighbours, and takes a row of its own when the text is large. */
export function Shortcut({ icon, label, onPress }: ShortcutProps): ReactElement {
  return (
    <Press
      role="button"
      label={label}
      isInstant
      onPress={onPress}
      feedback="fill"
      variant="card"
      flexGrow={1}
      minWidth={72}
      minHeight={60}
      padding="xs"
      gap="xs"
      alignItems="center"
      justifyContent="center"
    >
      <Icon name={icon} color="accent" />
      <Text variant="captionStrong">{label}</Text>
    </Press>
  );
}
