import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { takesWornNumber } from '../../engine/roster';
import { t } from '../../i18n';
import { playerSchema, type Fields, type Player } from '../../types/records';
import type { TeamView } from '../../types/views';
import { changesFrom } from '../../utils/changes';
import {
  Box,
  Button,
  Card,
  FormChoice,
  FormText,
  Screen,
  SwitchRow,
  Text,
  useDiscardGuard,
  useTapShield,
} from '../ui';
import { PLAYER_OPTIONS } from './playerOptions';

const schema = playerSchema
  .pick({ name: true, position: true, line: true, genderMatch: true, active: true })
  .extend({
    number: z.string().trim().regex(/^\d+$/, 'numberRange').transform(Number).pipe(playerSchema.shape.number),
  });

type Values = Fields<'players'>;

const BLANK: z.input<typeof schema> = {
  name: '',
  number: '',
  position: 'hybrid',
  line: 'none',
  genderMatch: 'none',
  active: true,
};

interface PlayerFormProps {
  view: TeamView;
  /** The player being edited, as they are now. */
  player?: Player;
  onSubmit: (values: Values, changes: Partial<Values>) => void;
  /** Saves a new player and stays for the next one. */
  onSubmitAndStay?: (values: Values) => void;
}

export function PlayerForm({ view, player, onSubmit, onSubmitAndStay }: PlayerFormProps): ReactElement {
  const shieldTaps = useTapShield();
  const [opened] = useState(player);
  const [lastAdded, setLastAdded] = useState<Values>();
  const changesIn = (values: Values): Partial<Values> =>
    opened ? changesFrom<Values>(opened, values) : values;
  const isNumberFree = (values: Values): boolean =>
    !takesWornNumber(view.players, { ...(player ?? values), ...changesIn(values) }, player);

  const { control, handleSubmit, formState, reset, setFocus } = useForm({
    resolver: zodResolver(schema.refine(isNumberFree, { path: ['number'], error: 'numberTaken' })),
    defaultValues: opened ? { ...opened, number: String(opened.number) } : BLANK,
  });
  const { value: isActive, onChange: onActiveChange } = useController({ control, name: 'active' }).field;
  const saveOnce = useDiscardGuard(formState.isDirty);

  const handleSave = handleSubmit((values) => {
    shieldTaps();
    saveOnce(() => onSubmit(values, changesIn(values)));
  });
  const handleSaveAndStay = handleSubmit((values) => {
    onSubmitAndStay?.(values);
    setLastAdded(values);
    reset(BLANK, { keepFieldsRef: true });
    setFocus('name');
  });

  // The keyboard stays up between players and would cover a toast, so the footer says who was added.
  const footer = (
    <>
      {lastAdded && (
        <Text role="status" aria-live="polite" variant="captionStrong" color="accent" numberOfLines={1}>
          {t('roster.form.added', { name: lastAdded.name, number: lastAdded.number })}
        </Text>
      )}
      <Box flexDirection="row" gap="s">
        {onSubmitAndStay && (
          <Button kind="secondary" label={t('roster.form.another')} onPress={handleSaveAndStay} flex={2} />
        )}
        <Button label={t('common.save')} onPress={handleSave} flex={1} />
      </Box>
    </>
  );

  return (
    <Screen title={t(player ? 'roster.edit' : 'roster.form.newTitle')} footer={footer}>
      <FormText
        control={control}
        name="name"
        label={t('roster.field.name')}
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={!player}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('number')}
      />
      <FormText control={control} name="number" label={t('roster.field.number')} inputMode="numeric" />
      <FormChoice
        control={control}
        name="position"
        label={t('roster.field.position')}
        options={PLAYER_OPTIONS.position}
      />
      <FormChoice
        control={control}
        name="line"
        label={t('roster.field.line')}
        options={PLAYER_OPTIONS.line}
      />
      {view.team.division === 'mixed' && (
        <FormChoice
          control={control}
          name="genderMatch"
          label={t('roster.field.genderMatch')}
          hint={t('roster.form.genderMatchHint')}
          options={PLAYER_OPTIONS.genderMatch}
        />
      )}
      {player && (
        <Card marginTop="xl">
          <SwitchRow
            title={t('roster.form.active')}
            details={[t('roster.archiveDetail')]}
            value={isActive}
            onChange={onActiveChange}
          />
        </Card>
      )}
    </Screen>
  );
}
