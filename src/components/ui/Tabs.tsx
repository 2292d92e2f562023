import type { ReactElement } from 'react';
import { TARGET } from '../../config/theme';
import { Press } from './Press';
import { Surface, Text } from './restyle';
import type { SegmentedControlProps } from './SegmentedControl';

/** Switches between the parts of one screen. */
export function Tabs<T>({ label, options, value, onChange }: SegmentedControlProps<T>): ReactElement {
  return (
    <Surface
      variant="ruleBelow"
      role="tablist"
      aria-label={label}
      flexDirection="row"
      justifyContent="center"
    >
      {options.map((tab) => (
        <Press
          key={tab.label}
          role="tab"
          label={tab.label}
          selected={tab.value === value}
          onPress={() => onChange(tab.value)}
          feedback="fill"
          flex={1}
          maxWidth={200}
          minHeight={TARGET}
          justifyContent="center"
          borderBottomWidth={3}
          borderColor={tab.value === value ? 'accent' : 'transparent'}
        >
          <Text
            variant="captionStrong"
            color={tab.value === value ? 'accent' : 'textSoft'}
            textAlign="center"
            maxFontSizeMultiplier={1.2}
          >
            {tab.label}
          </Text>
        </Press>
      ))}
    </Surface>
  );
}
