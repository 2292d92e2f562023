import type { ReactElement } from 'react';
import { t } from '../../i18n';
import type { Role } from '../../types/account';
import type { Player } from '../../types/records';
import { Box, Card, ChoiceRow, Row } from '../ui';

const GIVEN_ROLES = ['editor', 'viewer'] as const;

interface MemberOptionsProps {
  role: Role;
  player: Player | undefined;
  onRoleChange: (role: Role) => void;
  onLink: () => void;
  onHandOver: () => void;
  onRemove: () => void;
}

export function MemberOptions({
  role,
  player,
  onRoleChange,
  onLink,
  onHandOver,
  onRemove,
}: MemberOptionsProps): ReactElement {
  const link = (
    <Card>
      <Row
        icon="shirt-outline"
        title={t('members.player')}
        details={[
          player
            ? t('members.numberAndName', { number: player.number, name: player.name })
            : t('members.noPlayer'),
        ]}
        onPress={onLink}
      />
    </Card>
  );
  if (role === 'owner') return link;
  return (
    <Box gap="m">
      <Box role="radiogroup" aria-label={t('members.role')}>
        <Card>
          {GIVEN_ROLES.map((given) => (
            <ChoiceRow
              key={given}
              title={t(`common.role.${given}`)}
              details={[t(`members.can.${given}`)]}
              selected={given === role}
              onPress={() => onRoleChange(given)}
            />
          ))}
        </Card>
      </Box>
      {link}
      <Card>
        <Row
          icon="swap-horizontal-outline"
          title={t('members.handOver.action')}
          chevron={false}
          onPress={onHandOver}
        />
        <Row
          icon="person-remove-outline"
          color="danger"
          title={t('members.remove.action')}
          chevron={false}
          onPress={onRemove}
        />
      </Card>
    </Box>
  );
}
