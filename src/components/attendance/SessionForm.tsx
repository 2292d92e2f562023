import { zodResolver } from '@hookform/resolvers/zod';
import countBy from 'lodash/countBy';
import pickBy from 'lodash/pickBy';
import { useState, type ReactElement } from 'react';
import { Controller, useForm, useWatch, type Control } from 'react-hook-form';
import { z } from 'zod';
import type { MarkStatus, SessionEntry } from '../../engine/attendance';
import { t } from '../../i18n';
import { MARK_STATUSES, markSchema, SESSION_TYPES, sessionSchema, type Player } from '../../types/records';
import { changesFrom } from '../../utils/changes';
import {
  Box,
  Button,
  Card,
  DateStrip,
  FormChoice,
  FormText,
  IconButton,
  joinDetails,
  Screen,
  Section,
  Text,
  useConfirm,
  useDiscardGuard,
  useTapShield,
} from '../ui';
import { MarkRow } from './MarkRow';

const schema = sessionSchema.pick({ date: true, type: true, note: true }).extend({
  marks: z
    .record(z.string(), markSchema.shape.status.nullish())
    .transform((marks) => pickBy(marks, (status): status is MarkStatus => !!status)),
});

interface TallyProps {
  control: Control<z.input<typeof schema>, unknown, z.output<typeof schema>>;
}

/** Watches the marks by itself, so that a tap renders one row and not the whole team. */
function Tally({ control }: TallyProps): ReactElement {
  const counts = countBy(Object.values(useWatch({ control, name: 'marks' })));
  return (
    <Text variant="caption" textAlign="center" aria-live="polite">
      {joinDetails(
        MARK_STATUSES.map((status) => t(`attendance.count.${status}`, { count: counts[status] ?? 0 })),
      )}
    </Text>
  );
}

interface SessionFormProps {
  title: string;
  players: readonly Player[];
  initial: SessionEntry;
  onSubmit: (values: SessionEntry, changes: Partial<SessionEntry>) => void;
  onDelete?: () => void;
}

export function SessionForm({ title, players, initial, onSubmit, onDelete }: SessionFormProps): ReactElement {
  const confirm = useConfirm();
  const shieldTaps = useTapShield();
  const [opened] = useState(initial);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: opened,
  });
  const leaveOnce = useDiscardGuard(formState.isDirty);

  const handleSave = handleSubmit((values) => {
    const marks = pickBy(values.marks, (status, playerId) => status !== opened.marks[playerId]);
    shieldTaps();
    leaveOnce(() => onSubmit(values, { ...changesFrom(opened, values), marks }));
  });
  const deleteButton = onDelete && (
    <IconButton
      icon="trash-outline"
      color="danger"
      label={t('attendance.form.delete')}
      onPress={() =>
        confirm({
          title: t('attendance.form.deleteTitle'),
          message: t('attendance.form.deleteMessage'),
          confirmLabel: t('common.delete'),
          isDestructive: true,
          onConfirm: () => leaveOnce(onDelete),
        })
      }
    />
  );
  const footer = (
    <>
      <Tally control={control} />
      <Button label={t('common.save')} onPress={handleSave} />
    </>
  );

  return (
    <Screen title={title} actions={deleteButton} footer={footer}>
      <Box marginTop="l">
        <Controller
          control={control}
          name="date"
          render={({ field }) => (
            <DateStrip label={t('attendance.form.date')} value={field.value} onChange={field.onChange} />
          )}
        />
      </Box>
      <FormChoice
        control={control}
        name="type"
        label={t('attendance.form.type')}
        options={SESSION_TYPES.map((value) => ({ value, label: t(`attendance.types.${value}`) }))}
      />
      <FormText control={control} name="note" label={t('attendance.form.note')} returnKeyType="done" />
      <Section label={t('attendance.lists.players')}>
        <Card>
          {players
            .filter(({ id, active }) => active || id in opened.marks)
            .map((player) => (
              <Controller
                key={player.id}
                control={control}
                name={`marks.${player.id}`}
                render={({ field: { value, onChange } }) => (
                  <MarkRow
                    player={player}
                    status={value ?? undefined}
                    // A second tap takes back a mark that was added here by mistake.
                    onPick={(status) =>
                      onChange(status === value && !opened.marks[player.id] ? null : status)
                    }
                  />
                )}
              />
            ))}
        </Card>
      </Section>
    </Screen>
  );
}
