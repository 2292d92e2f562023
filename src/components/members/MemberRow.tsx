import type { ReactElement } from 'react';
import { t } from '../../i18n';
import { canEdit, type Role } from '../../types/account';
import type { Player } from '../../types/records';
import { Avatar, Badge, Row } from '../ui';

interface MemberRowProps {
  name: string;
  role: Role;
  player: Player | undefined;
  isSelf: boolean;
  onPress?: () => void;
}

export function MemberRow({ name, role, player, isSelf, onPress }: MemberRowProps): ReactElement {
  const roleName = t(`common.role.${role}`);
  const link =
    player &&
    t(player.name === name ? 'members.number' : 'members.numberAndName', {
      number: player.number,
      name: player.name,
    });
  return (
    <Row
      title={name}
      label={`${name}, ${roleName}`}
      details={[isSelf && t('members.you'), link]}
      leading={<Avatar name={name} />}
      trailing={<Badge label={roleName} tone={canEdit(role) ? 'accent' : undefined} />}
      onPress={onPress}
    />
  );
}
