import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { t } from '../../i18n';
import { credentialsSchema } from '../../types/credentials';
import { Button, Screen, Text } from '../ui';
import { returnSubmits } from './inputs';
import { PasswordField } from './PasswordField';

const schema = credentialsSchema.pick({ password: true });

interface PasswordFormProps {
  email: string;
  busy: boolean;
  onSubmit: (password: string) => void;
  children: ReactNode;
}

/** A screen that asks the signed-in user for their password again. */
export function PasswordForm({ email, busy, onSubmit, children }: PasswordFormProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { password: '' },
  });
  const handleSignIn = handleSubmit(({ password }) => onSubmit(password));
  return (
    <Screen
      title={t('account.verify.title')}
      footer={<Button label={t('auth.signIn')} busy={busy} onPress={handleSignIn} />}
    >
      <Text color="textSoft" marginTop="l">
        {t('account.verify.message', { email })}
      </Text>
      <PasswordField control={control} name="password" {...returnSubmits(handleSignIn, busy)} />
      {children}
    </Screen>
  );
}
