import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { t } from '../../i18n';
import type { Team } from '../../types/records';
import { returnMovesOn, VERBATIM } from '../auth/inputs';
import { Button, FormText, Screen, Section, Text } from '../ui';

/** What was typed for each team, by its id. */
type TypedNames = Record<string, string>;

/** Keyboards differ in how they encode an accent, and in whether they curl a quotation mark. */
function plain(name: string): string {
  return name.trim().normalize().replace(/[‘’]/g, "'").replace(/[“”]/g, '"');
}

/** A name that passes comes out as the team spells it, which is what the server compares. */
function schemaFor(teams: readonly Team[]): z.ZodType<TypedNames, TypedNames> {
  const fieldFor = (name: string): z.ZodType<string, string> =>
    z
      .string()
      .refine((typed) => plain(typed) === plain(name), 'teamNameDiffers')
      .transform(() => name);
  return z.object(Object.fromEntries(teams.map(({ id, name }) => [id, fieldFor(name)])));
}

interface DeleteAccountFormProps {
  owned: readonly Team[];
  initial?: TypedNames;
  /** Says what has not been uploaded, if anything. */
  unsent: string | null;
  busy: boolean;
  /** How the last try went. It stands by the button, where it is seen however far the form is scrolled. */
  outcome: ReactNode;
  onSubmit: (teamNames: TypedNames) => void;
}

export function DeleteAccountForm({
  owned,
  initial,
  unsent,
  busy,
  outcome,
  onSubmit,
}: DeleteAccountFormProps): ReactElement {
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(schemaFor(owned)),
    // A team can arrive while the form is open.
    values: Object.fromEntries(owned.map(({ id }) => [id, initial?.[id] ?? ''])),
    resetOptions: { keepDirtyValues: true },
  });
  const footer = (
    <>
      {outcome}
      <Button
        kind="danger"
        label={t('account.delete.submit')}
        busy={busy}
        onPress={handleSubmit((teamNames) => onSubmit(teamNames))}
      />
    </>
  );

  return (
    <Screen title={t('account.delete.title')} footer={footer}>
      <Text variant="heading" role="heading" aria-level={2} marginTop="xl" marginBottom="xs">
        {t('account.delete.warning')}
      </Text>
      <Text color="textSoft">{t('account.delete.effects')}</Text>
      {unsent !== null && (
        <Text color="danger" marginTop="s">
          {t('account.delete.unsent', { unsent })}
        </Text>
      )}
      {owned.length > 0 && (
        <Section label={t('account.delete.teams')}>
          <Text color="textSoft">{t('account.delete.teamsIntro')}</Text>
          {owned.map(({ id, name }, at) => {
            const next = owned[at + 1];
            return (
              <FormText
                key={id}
                control={control}
                name={id}
                label={t('account.delete.typeName', { name })}
                autoComplete="off"
                {...VERBATIM}
                {...(next && returnMovesOn(() => setFocus(next.id)))}
              />
            );
          })}
        </Section>
      )}
    </Screen>
  );
}
