import { useEffect, type ReactElement } from 'react';
import { FailureNotice } from '../../components/app/FailureNotice';
import { Button, EmptyState, Screen, Spinner } from '../../components/ui';
import { useLinkEmail, useLinkSignIn } from '../../hooks/useAuth';
import { useUser } from '../../hooks/useUser';
import { t } from '../../i18n';
import type { ScreenProps } from '../../types/navigation';

/** A link never switches accounts. It is used only if this user asked for one, to confirm a deletion. */
export function LinkWhileSignedInScreen({ navigation, route }: ScreenProps<'OpenLink'>): ReactElement {
  const { email } = useUser();
  const isAwaited = useLinkEmail() === email;
  const { error, isSuccess } = useLinkSignIn(route.params?.url ?? '', isAwaited ? email : null);

  useEffect(() => {
    if (isSuccess) navigation.popTo('DeleteAccount');
  }, [navigation, isSuccess]);

  return (
    <Screen title={t('auth.link.title')}>
      <FailureNotice error={error} />
      {isSuccess || (isAwaited && !error) ? (
        <Spinner />
      ) : (
        <EmptyState
          icon="person-circle-outline"
          title={t('auth.link.signedInTitle')}
          message={t('auth.link.signedInMessage', { email })}
        >
          <Button label={t('auth.link.continue')} onPress={navigation.goBack} />
        </EmptyState>
      )}
    </Screen>
  );
}
