import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { t } from '../../i18n';
import {
  gameSchema,
  MAJORITIES,
  MAX_GAME_TO,
  MAX_LINE_SIZE,
  MIN_LINE_SIZE,
  RATIO_RULES,
} from '../../types/records';
import { changesFrom } from '../../utils/changes';
import { onCalendarDate, toCalendarDate } from '../../utils/dates';
import { Box, Button, DateStrip, Field, FormChoice, FormText, Screen, Stepper, useDiscardGuard } from '../ui';

const schema = gameSchema
  .pick({
    opponent: true,
    gameTo: true,
    playersOnField: true,
    startOffense: true,
    ratioRule: true,
    firstMajority: true,
    startedAt: true,
  })
  .extend({
    tournament: z
      .string()
      .transform((name) => name.trim() || null)
      .pipe(gameSchema.shape.tournament),
  });

type Values = z.output<typeof schema>;

interface GameFormProps {
  title: string;
  initial: Values;
  isMixed: boolean;
  /** Once a point is played, the first pull belongs to it, and the game menu changes the rules. */
  hasBegun?: boolean;
  submitLabel: (startedAt: number) => string;
  onSubmit: (values: Values, changes: Partial<Values>) => void;
  /** Fields ahead of the game's own. */
  children?: ReactNode;
}

export function GameForm({
  title,
  initial,
  isMixed,
  hasBegun = false,
  submitLabel,
  onSubmit,
  children,
}: GameFormProps): ReactElement {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    // Untouched fields follow `initial`, which changes with the chosen team or with an edit made elsewhere.
    values: { ...initial, tournament: initial.tournament ?? '' },
    resetOptions: { keepDirtyValues: true, keepDirty: true, keepErrors: true, keepIsSubmitted: true },
  });
  const { value: gameTo, onChange: onGameToChange } = useController({ control, name: 'gameTo' }).field;
  const { value: lineSize, onChange: onLineSizeChange } = useController({
    control,
    name: 'playersOnField',
  }).field;
  const { value: startedAt, onChange: onStartChange } = useController({ control, name: 'startedAt' }).field;
  const ratioRule = useWatch({ control, name: 'ratioRule' });
  const saveOnce = useDiscardGuard(formState.isDirty);
  const handleSave = handleSubmit((entered) => {
    const values: Values = isMixed ? entered : { ...entered, ratioRule: 'none' };
    saveOnce(() => onSubmit(values, changesFrom(initial, values)));
  });

  return (
    <Screen title={title} footer={<Button label={submitLabel(startedAt)} onPress={handleSave} />}>
      {children}
      <FormText
        control={control}
        name="opponent"
        label={t('games.form.opponent')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormText
        control={control}
        name="tournament"
        label={t('games.form.tournament')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      {!hasBegun && (
        <>
          <FormChoice
            control={control}
            name="startOffense"
            label={t('games.form.firstPull')}
            options={[
              { value: true, label: t('games.form.theyPull') },
              { value: false, label: t('games.form.wePull') },
            ]}
          />
          <Box flexDirection="row" flexWrap="wrap" columnGap="xl">
            {gameTo !== null && (
              <Field label={t('games.form.gameTo')}>
                <Stepper
                  label={t('games.form.gameTo')}
                  value={gameTo}
                  min={1}
                  max={MAX_GAME_TO}
                  onChange={onGameToChange}
                />
              </Field>
            )}
            <Field label={t('games.form.lineSize')}>
              <Stepper
                label={t('games.form.lineSize')}
                value={lineSize}
                min={MIN_LINE_SIZE}
                max={MAX_LINE_SIZE}
                onChange={onLineSizeChange}
              />
            </Field>
          </Box>
        </>
      )}
      {isMixed && (
        <FormChoice
          control={control}
          name="ratioRule"
          label={t('games.form.ratioRule')}
          hint={t(`games.form.ratioHints.${ratioRule}`)}
          options={RATIO_RULES.map((value) => ({ value, label: t(`games.form.ratioRules.${value}`) }))}
        />
      )}
      {isMixed && ratioRule === 'A' && (
        <FormChoice
          control={control}
          name="firstMajority"
          label={t('games.form.firstMajority')}
          options={MAJORITIES.map((value) => ({ value, label: t(`common.genderMatch.${value}`) }))}
        />
      )}
      <Field label={t('games.form.date')}>
        <DateStrip
          label={t('games.form.date')}
          value={toCalendarDate(startedAt)}
          onChange={(date) => onStartChange(onCalendarDate(startedAt, date))}
        />
      </Field>
    </Screen>
  );
}
