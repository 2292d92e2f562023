import type { ReactElement } from 'react';
import { EmailForm } from '../../components/auth/EmailForm';
import { Button, EmptyState, Screen } from '../../components/ui';
import { useSendPasswordReset } from '../../hooks/useAuth';
import { t } from '../../i18n';
import type { ScreenProps } from '../../types/navigation';

export function ResetPasswordScreen({ navigation, route }: ScreenProps<'ResetPassword'>): ReactElement {
  const send = useSendPasswordReset();
  if (send.isSuccess) {
    return (
      <Screen title={t('auth.reset.title')}>
        <EmptyState
          icon="mail-unread-outline"
          title={t('auth.checkInbox')}
          message={t('auth.reset.sent', { email: send.variables })}
        >
          <Button label={t('auth.reset.back')} onPress={navigation.goBack} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <EmailForm
      title={t('auth.reset.title')}
      intro={t('auth.reset.intro')}
      submitLabel={t('auth.reset.send')}
      initial={route.params?.email}
      busy={send.isPending}
      error={send.error}
      onSubmit={send.mutate}
    />
  );
}
