import type { ReactElement } from 'react';
import { FailureNotice } from '../../components/app/FailureNotice';
import { MemberRow } from '../../components/members/MemberRow';
import { Card, Row, Screen, Section, Text, useConfirm } from '../../components/ui';
import { useUnsentWarning } from '../../hooks/useUnsentWarning';
import { useUser } from '../../hooks/useUser';
import { t } from '../../i18n';
import type { TeamView } from '../../types/views';

interface OwnMembershipProps {
  view: TeamView;
  /** Why leaving failed. */
  error: Error | null;
  onLeave: () => void;
}

/** The Members screen of an editor or a viewer, who may read no membership but their own. */
export function OwnMembership({ view, error, onLeave }: OwnMembershipProps): ReactElement {
  const { team, role, playerId, players } = view;
  const { displayName } = useUser();
  const unsent = useUnsentWarning(team.id);
  const confirm = useConfirm();

  const handleLeave = (): void =>
    confirm({
      title: t('members.leave.title', { team: team.name }),
      message: unsent ? t('members.leave.unsent', { unsent }) : t('members.leave.message'),
      confirmLabel: t('members.leave.confirm'),
      isDestructive: true,
      onConfirm: onLeave,
    });

  return (
    <Screen title={t('members.title')}>
      <Section label={team.name}>
        <Card>
          <MemberRow
            name={displayName}
            role={role}
            player={players.find(({ id }) => id === playerId)}
            isSelf
          />
          <Row title={t('members.yourRole')} details={[t(`members.can.${role}`)]} />
        </Card>
        <Text variant="caption" marginTop="s" marginHorizontal="xs">
          {t('members.askOwner')}
        </Text>
      </Section>
      <Card marginTop="xl">
        <Row
          icon="exit-outline"
          color="danger"
          title={t('members.leave.action')}
          chevron={false}
          onPress={handleLeave}
        />
      </Card>
      <FailureNotice error={error} />
    </Screen>
  );
}
