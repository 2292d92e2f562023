import type { ReactElement } from 'react';
import { TARGET } from '../../config/theme';
import { Press } from './Press';
import { Surface, Text, useTheme } from './restyle';

export interface Option<T> {
  value: T;
  label: string;
}

export interface SegmentedControlProps<T> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly Option<T>[];
  value: T;
  onChange: (value: T) => void;
}

export function SegmentedControl<T>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<T>): ReactElement {
  const { colors } = useTheme();
  // Without tints a card-coloured segment would not show, so it fills instead.
  const isFilled = colors.card === colors.muted;
  return (
    <Surface variant="track" role="radiogroup" aria-label={label} flexDirection="row" overflow="hidden">
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Press
            key={option.label}
            role="radio"
            label={option.label}
            selected={selected}
            onPress={() => onChange(option.value)}
            flex={1}
            minHeight={TARGET}
            paddingHorizontal="xs"
            alignItems="center"
            justifyContent="center"
            borderRadius="l"
            borderWidth={3}
            borderColor="muted"
            backgroundColor={selected ? (isFilled ? 'text' : 'card') : 'transparent'}
          >
            <Text
              variant={selected ? 'captionStrong' : 'caption'}
              color={selected ? (isFilled ? 'onFill' : 'text') : 'textSoft'}
              textAlign="center"
            >
              {option.label}
            </Text>
          </Press>
        );
      })}
    </Surface>
  );
}
