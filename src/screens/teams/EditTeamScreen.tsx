import type { ReactElement } from 'react';
import { TeamForm } from '../../components/teams/TeamForm';
import { useUpdateTeam } from '../../hooks/useTeams';
import { t } from '../../i18n';
import type { ScreenProps } from '../../types/navigation';
import { TeamGate } from '../shared/gates';

export function EditTeamScreen({ navigation, route }: ScreenProps<'EditTeam'>): ReactElement {
  const { teamId } = route.params;
  const updateTeam = useUpdateTeam(teamId);
  return (
    <TeamGate teamId={teamId} needs="owner">
      {({ team }) => (
        <TeamForm
          title={t('teams.editTitle')}
          submitLabel={t('common.save')}
          initial={team}
          onSubmit={(_, changes) => {
            updateTeam(changes);
            navigation.goBack();
          }}
        />
      )}
    </TeamGate>
  );
}
