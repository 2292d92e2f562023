import type { ReactElement } from 'react';
import { t } from '../../i18n';
import { IconButton } from './IconButton';
import { Surface, Text } from './restyle';

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, min, max, onChange }: StepperProps): ReactElement {
  return (
    <Surface variant="control" role="group" aria-label={label} flexDirection="row" alignItems="center">
      <IconButton
        icon="remove"
        label={t('common.lower', { label })}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="jersey" minWidth={36} textAlign="center" aria-live="polite">
        {value}
      </Text>
      <IconButton
        icon="add"
        label={t('common.raise', { label })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Surface>
  );
}
