import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button, FormText, Notice, Screen } from '../../components/ui';
import { useSignIn } from '../../hooks/useAuth';
import { t } from '../../i18n';

export function SignInScreen(): ReactElement {
  const signIn = useSignIn();
  const { control, handleSubmit } = useForm({ defaultValues: { email: '', password: '' } });
  return (
    <Screen
      footer={
        <Button
          label={t('auth.signIn')}
          busy={signIn.isPending}
          onPress={handleSubmit((values) => signIn.mutate(values))}
        />
      }
    >
      <FormText
        control={control}
        name="email"
        label={t('auth.email')}
        inputMode="email"
        autoCapitalize="none"
      />
      <FormText control={control} name="password" label={t('auth.password')} secureTextEntry />
      {signIn.error && <Notice tone="danger" message={signIn.error.message} />}
    </Screen>
  );
}
