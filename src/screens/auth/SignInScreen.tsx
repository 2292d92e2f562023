import type { ReactElement } from 'react';
import { SignInForm } from '../../components/auth/SignInForm';
import { WelcomeLayout } from '../../components/auth/WelcomeLayout';
import { Notice } from '../../components/ui';
import { useWasAccountDeleted } from '../../hooks/useAccount';
import { useSignIn } from '../../hooks/useAuth';
import { useSettings } from '../../hooks/useSettings';
import { t } from '../../i18n';
import type { ScreenProps } from '../../types/navigation';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const signIn = useSignIn();
  const wasDeleted = useWasAccountDeleted();
  const { theme } = useSettings();
  return (
    <WelcomeLayout isDark={theme === 'dark'}>
      {wasDeleted && signIn.isIdle && <Notice tone="accent" message={t('account.delete.done')} />}
      <SignInForm
        busy={signIn.isPending}
        error={signIn.error}
        onSubmit={signIn.mutate}
        onOtherWay={(way, email) => navigation.navigate(way, email ? { email } : undefined)}
      />
    </WelcomeLayout>
  );
}
