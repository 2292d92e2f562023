import type { ReactElement } from 'react';
import { t } from '../../i18n';
import type { User } from '../../types/account';
import { Avatar, Card, Row } from '../ui';

interface AccountCardProps {
  user: User;
  onSignOut: () => void;
}

export function AccountCard({ user, onSignOut }: AccountCardProps): ReactElement {
  return (
    <Card>
      <Row leading={<Avatar name={user.displayName} />} title={user.displayName} details={[user.email]} />
      <Row
        icon="log-out-outline"
        color="danger"
        title={t('account.signOut.action')}
        chevron={false}
        onPress={onSignOut}
      />
    </Card>
  );
}
