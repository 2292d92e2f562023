import type { ReactElement } from 'react';
import { t } from '../../i18n';
import { canEdit } from '../../types/account';
import type { TeamView } from '../../types/views';
import { Avatar, Badge, Row } from '../ui';

interface TeamRowProps {
  view: TeamView;
  onPress: () => void;
}

export function TeamRow({ view: { team, role, players }, onPress }: TeamRowProps): ReactElement {
  const count = players.filter(({ active }) => active).length;
  const roleName = t(`common.role.${role}`);
  return (
    <Row
      title={team.name}
      label={`${team.name}, ${roleName}`}
      details={[t(`teams.divisions.${team.division}`), t('teams.players', { count })]}
      leading={<Avatar name={team.name} />}
      trailing={<Badge label={roleName} tone={canEdit(role) ? 'accent' : undefined} />}
      onPress={onPress}
    />
  );
}
