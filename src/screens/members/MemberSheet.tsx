import { useState, type ReactElement } from 'react';
import { FailureNotice } from '../../components/app/FailureNotice';
import { MemberOptions } from '../../components/members/MemberOptions';
import { Pending } from '../../components/members/Pending';
import { PlayerLinkList } from '../../components/members/PlayerLinkList';
import { Sheet, useConfirm, useToast } from '../../components/ui';
import { useCall } from '../../hooks/useCall';
import { t } from '../../i18n';
import type { Membership } from '../../types/account';
import type { Player } from '../../types/records';

interface MemberSheetProps {
  member: Membership;
  members: readonly Membership[];
  players: readonly Player[];
  onClose: () => void;
}

export function MemberSheet({ member, members, players, onClose }: MemberSheetProps): ReactElement {
  const { teamId, userId, displayName: name } = member;
  const confirm = useConfirm();
  const toast = useToast();
  const change = useCall('changeMember');
  const remove = useCall('removeMember', () => toast({ message: t('members.remove.done', { name }) }));
  const latest = remove.submittedAt > change.submittedAt ? remove : change;
  const [isLinking, setLinking] = useState(false);

  const handleLink = (playerId: string | null): void => {
    setLinking(false);
    change.mutate({ teamId, userId, playerId });
  };
  const handleHandOver = (): void =>
    confirm({
      title: t('members.handOver.title', { name }),
      message: t('members.handOver.message'),
      confirmLabel: t('members.handOver.confirm'),
      onConfirm: () => change.mutate({ teamId, userId, role: 'owner' }),
    });
  const handleRemove = (): void =>
    confirm({
      title: t('members.remove.title', { name }),
      message: t('members.remove.message'),
      confirmLabel: t('members.remove.confirm'),
      isDestructive: true,
      onConfirm: () => remove.mutate({ teamId, userId }),
    });

  if (isLinking) {
    return (
      <Sheet key="players" title={t('members.player')} onClose={() => setLinking(false)}>
        <PlayerLinkList
          players={players}
          others={members.filter(({ id }) => id !== member.id)}
          value={member.playerId}
          onChange={handleLink}
        />
      </Sheet>
    );
  }
  return (
    <Sheet key="options" title={name} onClose={onClose}>
      <FailureNotice error={latest.error} marginTop="none" marginBottom="m" />
      <Pending isPending={latest.isPending}>
        <MemberOptions
          role={member.role}
          player={players.find(({ id }) => id === member.playerId)}
          onRoleChange={(role) => change.mutate({ teamId, userId, role })}
          onLink={() => setLinking(true)}
          onHandOver={handleHandOver}
          onRemove={handleRemove}
        />
      </Pending>
    </Sheet>
  );
}
