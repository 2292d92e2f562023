import { zodResolver } from '@hookform/resolvers/zod';
import { format } from 'date-fns/format';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import type { z } from 'zod';
import { t } from '../../i18n';
import { DIVISIONS, teamSchema } from '../../types/records';
import { changesFrom } from '../../utils/changes';
import { Button, Chip, ChipGroup, Field, FormChoice, FormText, Screen, useDiscardGuard } from '../ui';

const schema = teamSchema.pick({ name: true, division: true, seasonStartMonth: true });

const MONTHS = Array.from({ length: 12 }, (_, at) => format(new Date(2000, at), 'MMM'));

type Values = z.infer<typeof schema>;

interface TeamFormProps {
  title: string;
  submitLabel: string;
  initial: Values;
  onSubmit: (values: Values, changes: Partial<Values>) => void;
}

export function TeamForm({ title, submitLabel, initial, onSubmit }: TeamFormProps): ReactElement {
  const [opened] = useState(initial);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: opened,
  });
  const { value: startMonth, onChange: onMonthChange } = useController({
    control,
    name: 'seasonStartMonth',
  }).field;
  const saveOnce = useDiscardGuard(formState.isDirty);
  const handleSave = handleSubmit((values) => saveOnce(() => onSubmit(values, changesFrom(opened, values))));

  return (
    <Screen title={title} footer={<Button label={submitLabel} onPress={handleSave} />}>
      <FormText
        control={control}
        name="name"
        label={t('teams.name')}
        autoCapitalize="words"
        autoFocus={initial.name === ''}
      />
      <FormChoice
        control={control}
        name="division"
        label={t('teams.division')}
        options={DIVISIONS.map((value) => ({ value, label: t(`teams.divisions.${value}`) }))}
      />
      <Field label={t('teams.seasonStart')} hint={t('teams.seasonStartHint')}>
        <ChipGroup role="radiogroup" label={t('teams.seasonStart')}>
          {MONTHS.map((month, at) => (
            <Chip
              key={month}
              role="radio"
              label={month}
              selected={startMonth === at + 1}
              onPress={() => onMonthChange(at + 1)}
              flexGrow={1}
              flexBasis="21%"
            />
          ))}
        </ChipGroup>
      </Field>
    </Screen>
  );
}
