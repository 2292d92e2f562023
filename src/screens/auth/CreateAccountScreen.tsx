import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { FailureNotice } from '../../components/app/FailureNotice';
import { EmailField } from '../../components/auth/EmailField';
import { returnMovesOn, returnSubmits } from '../../components/auth/inputs';
import { PasswordField } from '../../components/auth/PasswordField';
import { Button, FormText, Screen } from '../../components/ui';
import { useCreateAccount } from '../../hooks/useAuth';
import { t } from '../../i18n';
import { newAccountSchema } from '../../types/credentials';
import type { ScreenProps } from '../../types/navigation';

export function CreateAccountScreen({ route }: ScreenProps<'CreateAccount'>): ReactElement {
  const create = useCreateAccount();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(newAccountSchema),
    defaultValues: { displayName: '', email: route.params?.email ?? '', password: '' },
  });
  const handleCreate = handleSubmit((account) => create.mutate(account));

  return (
    <Screen
      title={t('auth.create.title')}
      footer={<Button label={t('auth.create.title')} busy={create.isPending} onPress={handleCreate} />}
    >
      <FormText
        control={control}
        name="displayName"
        label={t('auth.create.name')}
        hint={t('auth.create.nameHint')}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        autoFocus
        {...returnMovesOn(() => setFocus('email'))}
      />
      <EmailField control={control} name="email" {...returnMovesOn(() => setFocus('password'))} />
      <PasswordField
        control={control}
        name="password"
        isNew
        {...returnSubmits(handleCreate, create.isPending)}
      />
      <FailureNotice error={create.error} />
    </Screen>
  );
}
