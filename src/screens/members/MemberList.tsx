import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { MemberRow } from '../../components/members/MemberRow';
import {
  Button,
  Card,
  EmptyState,
  IconButton,
  Notice,
  Screen,
  Section,
  Spinner,
  Text,
} from '../../components/ui';
import { useMembers } from '../../hooks/useMembers';
import { useSyncStatus } from '../../hooks/useSync';
import { useUser } from '../../hooks/useUser';
import { t } from '../../i18n';
import type { Membership } from '../../types/account';
import type { TeamView } from '../../types/views';
import { ExpiredNotice } from './ExpiredNotice';
import { MemberSheet } from './MemberSheet';

interface MemberListProps {
  view: TeamView;
}

interface MemberRowsProps extends MemberListProps {
  members: readonly Membership[];
}

function MemberRows({ view, members }: MemberRowsProps): ReactElement {
  const user = useUser();
  const { isOnline } = useSyncStatus();
  const [openId, setOpenId] = useState<string | null>(null);
  const open = members.find(({ id }) => id === openId);
  // Or the sheet of someone who left would open by itself when they joined again.
  if (openId && !open) setOpenId(null);

  return (
    <>
      {!isOnline && (
        <Notice tone="accent" icon="cloud-offline-outline" message={t('members.offline.stale')} />
      )}
      <Section label={view.team.name}>
        <Card>
          {members.map(({ id, userId, displayName, role, playerId }) => (
            <MemberRow
              key={id}
              name={displayName}
              role={role}
              player={view.players.find((player) => player.id === playerId)}
              isSelf={userId === user.id}
              onPress={() => setOpenId(id)}
            />
          ))}
        </Card>
        <Text variant="caption" marginTop="s" marginHorizontal="xs">
          {t(members.length > 1 ? 'members.hint' : 'members.alone')}
        </Text>
      </Section>
      {open && (
        <MemberSheet member={open} members={members} players={view.players} onClose={() => setOpenId(null)} />
      )}
    </>
  );
}

/** The owner's Members screen. */
export function MemberList({ view }: MemberListProps): ReactElement {
  const navigation = useNavigation();
  const teamId = view.team.id;
  const members = useMembers(teamId);
  return (
    <Screen
      title={t('members.title')}
      actions={
        <IconButton
          icon="create-outline"
          label={t('teams.editTitle')}
          onPress={() => navigation.navigate('EditTeam', { teamId })}
        />
      }
      footer={
        <Button
          icon="person-add-outline"
          label={t('members.invite.open')}
          onPress={() => navigation.navigate('Invite', { teamId })}
        />
      }
    >
      <ExpiredNotice />
      {members.state === 'ready' && <MemberRows view={view} members={members.value} />}
      {members.state === 'loading' && <Spinner />}
      {members.state === 'failed' && (
        <EmptyState
          icon="cloud-offline-outline"
          title={t('members.offline.title')}
          message={t('members.offline.message')}
        >
          <Button kind="secondary" label={t('common.retry')} onPress={members.retry} />
        </EmptyState>
      )}
    </Screen>
  );
}
