import type { ReactElement } from 'react';
import { FailureNotice } from '../../components/app/FailureNotice';
import { EmailForm } from '../../components/auth/EmailForm';
import { Button, EmptyState, Screen, Spinner } from '../../components/ui';
import { useLinkEmail, useLinkSignIn } from '../../hooks/useAuth';
import { t } from '../../i18n';
import { failureOf } from '../../i18n/failureText';
import type { ScreenProps } from '../../types/navigation';

/** The address never comes from the link itself, or a stranger's link could sign this device in to their account. */
export function OpenLinkScreen({ navigation, route }: ScreenProps<'OpenLink'>): ReactElement {
  const knownEmail = useLinkEmail();
  const signIn = useLinkSignIn(route.params?.url ?? '', knownEmail);
  const { error, variables: email } = signIn;
  const title = t('auth.link.title');
  const handleRenew = (): void =>
    navigation.reset({
      index: 1,
      routes: [{ name: 'SignIn' }, { name: 'SignInLink', params: email ? { email } : undefined }],
    });

  if (error && failureOf(error) === 'spentLink') {
    return (
      <Screen title={title}>
        <FailureNotice error={error} />
        <EmptyState
          icon="unlink-outline"
          title={t('auth.link.spentTitle')}
          message={t('auth.link.spentMessage')}
        >
          <Button label={t('auth.link.renew')} onPress={handleRenew} />
        </EmptyState>
      </Screen>
    );
  }
  if (error || (signIn.isIdle && !knownEmail)) {
    return (
      <EmailForm
        title={title}
        intro={t('auth.link.confirmEmail')}
        submitLabel={t('auth.signIn')}
        initial={email}
        error={error}
        onSubmit={signIn.mutate}
      />
    );
  }
  return (
    <Screen title={title}>
      <Spinner />
    </Screen>
  );
}
