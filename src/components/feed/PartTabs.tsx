import type { ReactElement } from 'react';
import { Box, Press, Text } from '../ui';

interface Part<Name> {
  name: Name;
  label: string;
  /** What the part is set to. */
  value: string;
}

interface PartTabsProps<Name> {
  parts: readonly Part<Name>[];
  selected: Name;
  onSelect: (name: Name) => void;
}

/** A record's parts at a glance. Only the selected part shows its choices, so a sheet fits a small phone. */
export function PartTabs<Name extends string>({
  parts,
  selected,
  onSelect,
}: PartTabsProps<Name>): ReactElement {
  return (
    <Box role="tablist" flexDirection="row" gap="xs">
      {parts.map(({ name, label, value }) => {
        const isSelected = name === selected;
        return (
          <Press
            key={name}
            role="tab"
            label={`${label}, ${value}`}
            selected={isSelected}
            onPress={() => onSelect(name)}
            variant="control"
            backgroundColor={isSelected ? 'text' : 'card'}
            borderColor={isSelected ? 'text' : 'outline'}
            flex={1}
            minHeight={56}
            paddingHorizontal="s"
            paddingVertical="xs"
            justifyContent="center"
          >
            <Text variant="label" color={isSelected ? 'onFill' : 'textSoft'} numberOfLines={1}>
              {label}
            </Text>
            <Text variant="captionStrong" color={isSelected ? 'onFill' : 'text'} numberOfLines={1}>
              {value}
            </Text>
          </Press>
        );
      })}
    </Box>
  );
}
