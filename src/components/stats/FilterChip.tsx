import { useState, type ReactElement } from 'react';
import { t } from '../../i18n';
import type { Filter } from '../../types/filters';
import { Box, Card, Chip, ChoiceRow, Sheet } from '../ui';

/** Shows a filter's choice, and opens a sheet of the others. */
export function FilterChip<T>({ kind, value, options, onChange }: Filter<T>): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const name = t(`stats.filter.${kind}.name`);
  const all = { value: null, label: t(`stats.filter.${kind}.all`) };
  const chosen = options.find((option) => option.value === value);
  const handleChoose = (next: T | null): void => {
    setOpen(false);
    onChange(next);
  };
  return (
    <>
      <Chip
        label={chosen?.label ?? (kind === 'season' ? all.label : name)}
        icon="chevron-down"
        selected={kind !== 'season' && chosen !== undefined}
        flexShrink={1}
        minWidth={76}
        paddingLeft="m"
        paddingRight="xs"
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={name} onClose={() => setOpen(false)}>
          <Box role="radiogroup" aria-label={name}>
            <Card>
              {[all, ...options].map((option, at) => (
                <ChoiceRow
                  key={at}
                  title={option.label}
                  selected={option.value === value}
                  onPress={() => handleChoose(option.value)}
                />
              ))}
            </Card>
          </Box>
        </Sheet>
      )}
    </>
  );
}
