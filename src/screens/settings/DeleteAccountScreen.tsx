import type { ReactElement } from 'react';
import { FailureNotice } from '../../components/app/FailureNotice';
import { DeleteAccountForm } from '../../components/settings/DeleteAccountForm';
import { Notice, useConfirm } from '../../components/ui';
import { useDeleteAccount } from '../../hooks/useAccount';
import { useSignedInAgainAt } from '../../hooks/useAuth';
import { useTeams } from '../../hooks/useTeams';
import { useUnsentWarning } from '../../hooks/useUnsentWarning';
import { useUser } from '../../hooks/useUser';
import { t } from '../../i18n';
import { failureOf } from '../../i18n/failureText';
import { SignInAgain } from '../auth/SignInAgain';

export function DeleteAccountScreen(): ReactElement {
  const { email } = useUser();
  const owned = useTeams().flatMap(({ team, role }) => (role === 'owner' ? team : []));
  const unsent = useUnsentWarning();
  const deletion = useDeleteAccount();
  const isConfirmed = useSignedInAgainAt() > deletion.submittedAt;
  const confirm = useConfirm();

  const handleSubmit = (teamNames: Record<string, string>): void =>
    confirm({
      title: t('account.delete.lastTitle'),
      message: t('account.delete.lastMessage', { email }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      onConfirm: () => deletion.mutate({ teamNames }),
    });

  const failure = deletion.error && failureOf(deletion.error);
  if (!isConfirmed && (failure === 'staleSignIn' || failure === 'signedOut')) return <SignInAgain />;
  return (
    <DeleteAccountForm
      owned={owned}
      initial={deletion.variables?.teamNames}
      unsent={unsent}
      busy={deletion.isPending}
      outcome={
        isConfirmed ? (
          <Notice
            tone="accent"
            icon="checkmark-circle-outline"
            message={t('account.verify.done')}
            marginTop="none"
          />
        ) : (
          <FailureNotice error={deletion.error} marginTop="none" />
        )
      }
      onSubmit={handleSubmit}
    />
  );
}
