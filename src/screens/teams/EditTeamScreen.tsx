import type { ReactElement } from 'react';
import { TeamForm } from '../../components/teams/TeamForm';
import { useSaveTeam } from '../../hooks/useTeams';
import { t } from '../../i18n';
import type { ScreenProps } from '../../types/navigation';
import { TeamGate } from '../shared/gates';

export function EditTeamScreen({ navigation, route }: ScreenProps<'EditTeam'>): ReactElement {
  const saveTeam = useSaveTeam();
  return (
    <TeamGate teamId={route.params.teamId} needs="owner">
      {({ team }) => (
        <TeamForm
          title={t('teams.editTitle')}
          submitLabel={t('common.save')}
          initial={team}
          onSubmit={(details) => {
            saveTeam(details, team.id);
            navigation.goBack();
          }}
        />
      )}
    </TeamGate>
  );
}
