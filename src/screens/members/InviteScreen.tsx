import type { ReactElement } from 'react';
import { FailureNotice } from '../../components/app/FailureNotice';
import { InviteCodeCard } from '../../components/members/InviteCodeCard';
import { Box, Button, Screen, useConfirm, useToast } from '../../components/ui';
import { useCopyCode, useReplaceInvite, useShareInvitation } from '../../hooks/useInvites';
import { t } from '../../i18n';
import type { ScreenProps } from '../../types/navigation';
import type { Team } from '../../types/records';
import { TeamGate } from '../shared/gates';
import { NotUploaded } from './NotUploaded';

interface InviteProps {
  team: Team;
  code: string;
  isOwner: boolean;
}

function Invite({ team, code, isOwner }: InviteProps): ReactElement {
  const copy = useCopyCode();
  const share = useShareInvitation();
  const replace = useReplaceInvite();
  const confirm = useConfirm();
  const toast = useToast();

  const handleCopy = (): void =>
    copy.mutate(code, { onSuccess: () => toast({ message: t('members.invite.copied') }) });
  const handleShare = (): void =>
    share.mutate(t('members.invite.text', { team: team.name, code }), {
      onSuccess: ({ wasCopied }) => wasCopied && toast({ message: t('members.invite.textCopied') }),
    });
  const handleReplace = (): void =>
    confirm({
      title: t('members.invite.replaceTitle'),
      message: t('members.invite.replaceMessage', { code }),
      confirmLabel: t('members.invite.replaceConfirm'),
      isDestructive: true,
      onConfirm: () => replace.mutate({ teamId: team.id, code }),
    });

  return (
    <Screen
      title={t('members.invite.title')}
      footer={
        <Box flexDirection="row" gap="s">
          <Button
            flex={1}
            kind="secondary"
            icon="copy-outline"
            label={t('members.invite.copy')}
            onPress={handleCopy}
          />
          <Button flex={1} icon="share-outline" label={t('members.invite.share')} onPress={handleShare} />
        </Box>
      }
    >
      <InviteCodeCard teamName={team.name} code={code} />
      <FailureNotice error={replace.error ?? copy.error ?? share.error} />
      {isOwner && (
        <Button
          kind="quiet"
          icon="refresh-outline"
          label={t('members.invite.replace')}
          busy={replace.isPending}
          marginTop="m"
          onPress={handleReplace}
        />
      )}
    </Screen>
  );
}

export function InviteScreen({ route }: ScreenProps<'Invite'>): ReactElement {
  return (
    <TeamGate teamId={route.params.teamId} needs="editor">
      {({ team, role, inviteCode }) =>
        inviteCode ? (
          <Invite team={team} code={inviteCode} isOwner={role === 'owner'} />
        ) : (
          <NotUploaded title={t('members.invite.title')} />
        )
      }
    </TeamGate>
  );
}
