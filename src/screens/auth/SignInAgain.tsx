import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FailureNotice } from '../../components/app/FailureNotice';
import { PasswordForm } from '../../components/auth/PasswordForm';
import { PasteLinkForm } from '../../components/auth/PasteLinkForm';
import { Button } from '../../components/ui';
import { useIsSignInLink, useSendSignInLink, useSignIn } from '../../hooks/useAuth';
import { useUser } from '../../hooks/useUser';
import { t } from '../../i18n';

/** Stands in for a screen until the user has signed in afresh, by password or by link. */
export function SignInAgain(): ReactElement {
  const navigation = useNavigation();
  const { email } = useUser();
  const signIn = useSignIn();
  const send = useSendSignInLink();
  const isSignInLink = useIsSignInLink();

  if (send.isSuccess) {
    return (
      <PasteLinkForm
        sentTo={email}
        isSignInLink={isSignInLink}
        onSubmit={(url) => navigation.navigate('OpenLink', { url })}
        onRenew={send.reset}
      />
    );
  }
  return (
    <PasswordForm
      email={email}
      busy={signIn.isPending}
      onSubmit={(password) => signIn.mutate({ email, password })}
    >
      <FailureNotice error={send.submittedAt > signIn.submittedAt ? send.error : signIn.error} />
      <Button
        kind="secondary"
        icon="mail-outline"
        label={t('auth.link.offer')}
        busy={send.isPending}
        marginTop="l"
        onPress={() => send.mutate(email)}
      />
    </PasswordForm>
  );
}
