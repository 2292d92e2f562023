import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { TARGET } from '../../config/theme';
import { t } from '../../i18n';
import { credentialsSchema, type Credentials } from '../../types/credentials';
import { FailureNotice } from '../app/FailureNotice';
import { Box, Button, Press, Text } from '../ui';
import { EmailField } from './EmailField';
import { returnMovesOn, returnSubmits } from './inputs';
import { PasswordField } from './PasswordField';

type OtherWay = 'ResetPassword' | 'SignInLink' | 'CreateAccount';

interface SignInFormProps {
  busy: boolean;
  error: Error | null;
  onSubmit: (credentials: Credentials) => void;
  onOtherWay: (way: OtherWay, typedEmail: string) => void;
}

export function SignInForm({ busy, error, onSubmit, onOtherWay }: SignInFormProps): ReactElement {
  const { control, handleSubmit, setFocus, getValues } = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: '', password: '' },
  });
  const handleSignIn = handleSubmit((credentials) => onSubmit(credentials));
  const handleOtherWay = (way: OtherWay): void => onOtherWay(way, getValues('email'));

  return (
    <>
      <FailureNotice error={error} />
      <EmailField control={control} name="email" {...returnMovesOn(() => setFocus('password'))} />
      <PasswordField
        control={control}
        name="password"
        {...returnSubmits(handleSignIn, busy)}
        aside={
          <Press
            role="button"
            label={t('auth.forgot')}
            onPress={() => handleOtherWay('ResetPassword')}
            minHeight={TARGET}
            justifyContent="center"
          >
            <Text variant="captionStrong" color="accent">
              {t('auth.forgot')}
            </Text>
          </Press>
        }
      />
      <Box gap="s" marginTop="s">
        <Button label={t('auth.signIn')} busy={busy} onPress={handleSignIn} />
        <Button
          kind="secondary"
          icon="mail-outline"
          label={t('auth.link.offer')}
          onPress={() => handleOtherWay('SignInLink')}
        />
        <Button kind="quiet" label={t('auth.create.title')} onPress={() => handleOtherWay('CreateAccount')} />
      </Box>
    </>
  );
}
