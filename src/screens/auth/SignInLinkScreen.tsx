import { useState, type ReactElement } from 'react';
import { EmailForm } from '../../components/auth/EmailForm';
import { PasteLinkForm } from '../../components/auth/PasteLinkForm';
import { Button } from '../../components/ui';
import { useIsSignInLink, useSendSignInLink } from '../../hooks/useAuth';
import { t } from '../../i18n';
import type { ScreenProps } from '../../types/navigation';

export function SignInLinkScreen({ navigation, route }: ScreenProps<'SignInLink'>): ReactElement {
  const send = useSendSignInLink();
  const isSignInLink = useIsSignInLink();
  const [hasLink, setHasLink] = useState(false);
  if (hasLink) {
    return (
      <PasteLinkForm
        sentTo={send.isSuccess ? send.variables : undefined}
        isSignInLink={isSignInLink}
        onSubmit={(url) => navigation.navigate('OpenLink', { url })}
        onRenew={() => setHasLink(false)}
      />
    );
  }
  return (
    <EmailForm
      title={t('auth.link.title')}
      intro={t('auth.link.intro')}
      submitLabel={t('auth.link.send')}
      initial={send.variables ?? route.params?.email}
      busy={send.isPending}
      error={send.error}
      onSubmit={(email) => send.mutate(email, { onSuccess: () => setHasLink(true) })}
    >
      <Button kind="quiet" label={t('auth.link.have')} marginTop="l" onPress={() => setHasLink(true)} />
    </EmailForm>
  );
}
