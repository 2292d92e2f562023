import type { ReactElement } from 'react';
import { Screen, Spinner, useToast } from '../../components/ui';
import { useCall } from '../../hooks/useCall';
import { useIsTeamUploaded } from '../../hooks/useMembers';
import { useUser } from '../../hooks/useUser';
import { t } from '../../i18n';
import type { ScreenProps } from '../../types/navigation';
import type { Team } from '../../types/records';
import { TeamGate } from '../shared/gates';
import { MemberList } from './MemberList';
import { NotUploaded } from './NotUploaded';
import { OwnMembership } from './OwnMembership';

export function MembersScreen({ navigation, route }: ScreenProps<'Members'>): ReactElement {
  const { teamId } = route.params;
  const user = useUser();
  const isUploaded = useIsTeamUploaded(teamId);
  const toast = useToast();

  // Leaving is held above the gate, since sync may drop the team before the call returns.
  const leave = useCall('removeMember');
  const handleLeave = ({ name }: Team): void => {
    const onSuccess = (): void => {
      toast({ message: t('members.leave.done', { team: name }) });
      navigation.popTo('Tabs', { screen: 'Teams' });
    };
    leave.mutate({ teamId, userId: user.id }, { onSuccess });
  };

  if (leave.isPending || leave.isSuccess) {
    return (
      <Screen title={t('members.title')}>
        <Spinner />
      </Screen>
    );
  }
  return (
    <TeamGate teamId={teamId}>
      {(view) => {
        if (view.role !== 'owner') {
          return <OwnMembership view={view} error={leave.error} onLeave={() => handleLeave(view.team)} />;
        }
        return isUploaded ? <MemberList view={view} /> : <NotUploaded title={t('members.title')} />;
      }}
    </TeamGate>
  );
}
